import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/constants/layout';
import { usePlace } from '@/contexts/PlaceContext';
import { usePalette } from '@/contexts/ThemeContext';
import { useLocalization } from '@/contexts/LocalizationContext';
import type { Ramadan } from '@/domain/calendar/ramadan';
import { type CivilDate, daysFrom } from '@/domain/time/civilDate';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';

function Cells({ cells, strong }: { cells: string[]; strong: boolean }): ReactNode {
  const { text } = usePalette();
  return (
    <View style={styles.cells}>
      {cells.map((cell, column) => (
        <Text
          key={column}
          kind="secondary"
          color={text}
          centred={column > 0}
          maxFontSizeMultiplier={1.5}
          style={[column > 0 ? styles.time : styles.day, strong && styles.strong]}
        >
          {cell}
        </Text>
      ))}
    </View>
  );
}

/** Always 30 rows: where the moon is not seen, a 29-day month is completed. */
export const RamadanTimetable = memo(function RamadanTimetable({
  year,
  start,
  days,
  today,
}: Ramadan & { today: CivilDate }): ReactNode {
  const { t, shortDate, prayerTime, list } = useLocalization();
  const { tint } = usePalette();
  const { timetable } = usePlace();
  const heads = [t('ramadan.dayColumn'), t('ramadan.suhoor'), t('ramadan.iftar')];
  return (
    <Section title={t('ramadan.timetable', { year })}>
      <View aria-hidden style={styles.row}>
        <Cells cells={heads} strong />
      </View>
      {daysFrom(start, 30).map((date, index) => {
        const { fajr, maghrib } = timetable.day(date);
        const cells = [
          `${index + 1} · ${shortDate(date)}`,
          prayerTime(fajr, timetable.zone),
          prayerTime(maghrib, timetable.zone),
        ];
        const proviso = index >= days && t('ramadan.thirtieth');
        return (
          <View
            key={date}
            accessible
            role="group"
            aria-label={list([...cells.map((cell, column) => `${heads[column]} ${cell}`), proviso])}
            style={[styles.row, date === today && { backgroundColor: tint }]}
          >
            <Cells cells={cells} strong={date === today} />
            {proviso && <Text kind="caption">{proviso}</Text>}
          </View>
        );
      })}
    </Section>
  );
});

const styles = StyleSheet.create({
  row: { gap: SPACE.xs, padding: SPACE.md },
  cells: { flexDirection: 'row', alignItems: 'center' },
  day: { flex: 1.2 },
  time: { flex: 1, fontVariant: ['tabular-nums'] },
  strong: { fontWeight: '700' },
});
