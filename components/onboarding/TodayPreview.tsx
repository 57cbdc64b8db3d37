import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/constants/layout';
import { BOARD } from '@/constants/palette';
import { useLocalization } from '@/contexts/LocalizationContext';
import { usePlace } from '@/contexts/PlaceContext';
import { useWindowMetrics } from '@/contexts/WindowContext';
import { PRAYERS } from '@/domain/prayer/prayers';
import { useContentWidth } from '@/hooks/useContentWidth';
import { usePrayerSchedule } from '@/hooks/usePrayerSchedule';
import { useTimesSource } from '@/hooks/useTimesSource';
import { Arch } from '../clock/Arch';
import { LedTime } from '../clock/LedTime';
import { Text } from '../ui/Text';

/** The chosen Place with today's times. */
export function TodayPreview(): ReactNode {
  const { t, fullDate, place: formatPlace } = useLocalization();
  const { place, timetable } = usePlace();
  const { today, next } = usePrayerSchedule();
  const { fontScale } = useWindowMetrics();
  const timesSource = useTimesSource(today);
  const width = useContentWidth();
  const day = timetable.day(today);
  return (
    <View>
      <Arch width={width}>
        <Text
          kind="heading"
          centred
          maxFontSizeMultiplier={1.4}
          color={BOARD.hijri}
          style={styles.place}
        >
          {formatPlace(place)}
        </Text>
        <Text kind="secondary" centred color={BOARD.secondary}>
          {fullDate(today)}
        </Text>
        <View style={styles.times}>
          {PRAYERS.map((prayer) => (
            <View key={prayer} style={styles.time}>
              <Text kind="secondary" centred color={BOARD.text}>
                {t(`prayers.${prayer}`)}
              </Text>
              <LedTime
                at={day[prayer].at}
                size={22 * Math.min(fontScale, 2)}
                color={day[prayer] === next ? BOARD.next : BOARD.prayer}
              />
            </View>
          ))}
        </View>
        <Text kind="caption" centred color={BOARD.secondary}>
          {timesSource}
        </Text>
      </Arch>
    </View>
  );
}

const styles = StyleSheet.create({
  place: { paddingHorizontal: SPACE.xl },
  times: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACE.md, paddingVertical: SPACE.xs },
  time: { flexGrow: 1, minWidth: '50%', gap: 2 },
});
