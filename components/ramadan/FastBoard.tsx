import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '@/constants/layout';
import { BOARD } from '@/constants/palette';
import { useSetting } from '@/contexts/ServicesContext';
import { usePlace } from '@/contexts/PlaceContext';
import { usePalette } from '@/contexts/ThemeContext';
import { useLocalization } from '@/contexts/LocalizationContext';
import { nextFastTime } from '@/domain/calendar/fast';
import type { Ramadan } from '@/domain/calendar/ramadan';
import { daysBetween } from '@/domain/time/civilDate';
import { usePrayerSchedule } from '@/hooks/usePrayerSchedule';
import { Countdown } from '../clock/Countdown';
import { Led } from '../clock/Led';
import { LedTime } from '../clock/LedTime';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';

const MEALS = [
  ['suhoor', 'fajr'],
  ['iftar', 'maghrib'],
] as const;

export function FastBoard({ ramadan }: { ramadan: Ramadan }): ReactNode {
  const { t, fullDate, duration, list } = useLocalization();
  const { board } = usePalette();
  const { timetable } = usePlace();
  const { now, today } = usePrayerSchedule();
  const next = nextFastTime(timetable, now, useSetting('hijriOffset'));
  const daysAway = daysBetween(today, ramadan.start);
  const date = next?.date ?? today;
  const goal = t(next?.prayer === 'fajr' ? 'ramadan.toSuhoor' : 'ramadan.toIftar');

  return (
    <Card style={[styles.board, { backgroundColor: board }]}>
      <View style={styles.block}>
        <Text kind="heading" centred color={BOARD.hijri}>
          {daysAway > 0
            ? t('ramadan.until', { count: daysAway })
            : t('ramadan.day', { day: 1 - daysAway })}
        </Text>
        <Text kind="secondary" centred color={BOARD.secondary}>
          {daysAway > 0 ? t('ramadan.starts', { date: fullDate(ramadan.start) }) : fullDate(today)}
        </Text>
      </View>
      {next && (
        <View
          accessible
          role="timer"
          aria-label={list([goal, duration(next.at - now)])}
          style={styles.block}
        >
          <Countdown to={next.at}>
            {(digits) => <Led digits={digits} size={42} color={BOARD.next} />}
          </Countdown>
          <Text kind="secondary" centred color={BOARD.next}>
            {goal}
          </Text>
        </View>
      )}
      <View style={styles.meals}>
        {MEALS.map(([meal, prayer]) => (
          <View key={meal} style={styles.block}>
            <Text kind="label" centred color={BOARD.text}>
              {t(`ramadan.${meal}`)}
            </Text>
            <LedTime at={timetable.day(date)[prayer].at} size={24} color={BOARD.prayer} />
            <Text kind="caption" centred color={BOARD.secondary}>
              {t(date > today ? 'common.tomorrow' : 'common.today')}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  board: { gap: SPACE.lg, borderWidth: 2, borderColor: BOARD.gold, borderRadius: RADIUS.lg },
  block: { alignItems: 'center', gap: SPACE.xs, maxWidth: '100%' },
  meals: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-around',
    gap: SPACE.md,
    paddingTop: SPACE.md,
    borderTopWidth: 1,
    borderColor: BOARD.rule,
  },
});
