import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/constants/layout';
import { BOARD } from '@/constants/palette';
import { useLocalization } from '@/contexts/LocalizationContext';
import { usePlace } from '@/contexts/PlaceContext';
import { useWindowMetrics } from '@/contexts/WindowContext';
import { getFastTime, getNextFastTime, listFastTimeNames } from '@/domain/calendar/fast';
import type { Ramadan } from '@/domain/calendar/hijriCalendar';
import { isEstimated } from '@/domain/prayer/timetable';
import { type CivilDate, daysBetween } from '@/domain/time/civilDate';
import { useHijriCalendar } from '@/hooks/useHijriCalendar';
import { useNow } from '@/hooks/useNow';
import { TimesSource } from '../calendar/TimesSource';
import { LedTime } from '../clock/LedTime';
import { Text } from '../ui/Text';
import { Board } from './Board';
import { FastCountdown } from './FastCountdown';
import { formatRelativeDate } from './formatRelativeDate';

const TIME_SIZE = 22;
/** The largest size at which an estimated 12-hour time fits a 320 pt screen. */
const MAX_TIME_SIZE = 46;

export function FastBoard({ ramadan, today }: { ramadan: Ramadan; today: CivilDate }): ReactNode {
  const localization = useLocalization();
  const { t, fullDate } = localization;
  const { fontScale } = useWindowMetrics();
  const { place, timetable } = usePlace();
  const calendar = useHijriCalendar();
  const next = getNextFastTime(timetable, calendar, useNow());
  const date = next?.date ?? today;

  const daysUntilStart = daysBetween(today, ramadan.start);
  const startKey = calendar.getAnnouncement(ramadan.year) ? 'startsAnnounced' : 'starts';
  const heading =
    daysUntilStart > 0
      ? {
          title: t('ramadan.until', { count: daysUntilStart }),
          subtitle: t(`ramadan.${startKey}`, { date: fullDate(ramadan.start) }),
        }
      : { title: t('ramadan.day', { day: 1 - daysUntilStart }), subtitle: fullDate(today) };
  const times = listFastTimeNames(place.country).map((name) => ({
    name,
    ...getFastTime(timetable.day(date), name),
  }));
  const timeSize = Math.min(TIME_SIZE * fontScale, MAX_TIME_SIZE);

  return (
    <Board {...heading}>
      {next && <FastCountdown target={next} />}
      <Text kind="caption" centred color={BOARD.secondary} style={styles.date}>
        {formatRelativeDate(localization, date, today)}
      </Text>
      <View style={styles.times}>
        {times.map((time) => (
          <View key={time.name} style={styles.column}>
            <Text kind="label" centred color={BOARD.text}>
              {t(`ramadan.${time.name}`)}
            </Text>
            <View style={styles.time}>
              {isEstimated(time) && <Text color={BOARD.prayer}>≈</Text>}
              <LedTime at={time.at} size={timeSize} color={BOARD.prayer} />
            </View>
          </View>
        ))}
      </View>
      {times.some(isEstimated) && (
        <Text kind="caption" centred color={BOARD.secondary}>
          {`≈ ${t('home.estimated')}`}
        </Text>
      )}
      <TimesSource date={date} color={BOARD.secondary} />
    </Board>
  );
}

const styles = StyleSheet.create({
  date: { marginTop: SPACE.sm, paddingTop: SPACE.md, borderTopWidth: 1, borderColor: BOARD.rule },
  times: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-around',
    gap: SPACE.md,
    paddingBottom: SPACE.sm,
  },
  column: { alignItems: 'center', gap: SPACE.xs, maxWidth: '100%' },
  time: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
});
