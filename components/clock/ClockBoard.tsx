import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DARK } from '@/constants/palette';
import { ThemeContext } from '@/contexts/ThemeContext';
import { useContentWidth } from '@/hooks/useContentWidth';
import { usePrayerRows } from '@/hooks/usePrayerRows';
import { usePrayerSchedule } from '@/hooks/usePrayerSchedule';
import { Arch } from './Arch';
import { BoardFooter } from './BoardFooter';
import { Dates } from './Dates';
import { NextPrayer } from './NextPrayer';
import { PrayerRow } from './PrayerRow';
import { WallClock } from './WallClock';

/** `children` are banners. They follow the countdown, so that they never push it out of view. */
export function ClockBoard({ children }: PropsWithChildren): ReactNode {
  const width = useContentWidth();
  const schedule = usePrayerSchedule();
  const rows = usePrayerRows(schedule);
  return (
    <Arch width={width}>
      {/* The board is dark in both themes. */}
      <ThemeContext value={DARK}>
        <WallClock size={Math.round(width * 0.15)} />
        <NextPrayer schedule={schedule} />
        {children}
        <Dates schedule={schedule} />
        <View style={styles.rows}>
          {rows.map((row) => (
            <PrayerRow key={row.prayer} {...row} />
          ))}
        </View>
        <BoardFooter schedule={schedule} />
      </ThemeContext>
    </Arch>
  );
}

const styles = StyleSheet.create({ rows: { flexGrow: 1 } });
