import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS } from '@/constants/layout';
import { useLocalization } from '@/contexts/LocalizationContext';
import { usePlace } from '@/contexts/PlaceContext';
import { usePalette } from '@/contexts/ThemeContext';
import { getFastTime, listFastTimeNames } from '@/domain/calendar/fast';
import type { CivilDate } from '@/domain/time/civilDate';
import { TimetableRow } from './TimetableRow';

interface Props {
  date: CivilDate;
  dayNumber: number;
  isToday: boolean;
  /** Whether it is the 30th day of a month that is expected to have 29. */
  isConditional: boolean;
  isLast: boolean;
}

export const TimetableDay = memo(function TimetableDay({
  date,
  dayNumber,
  isToday,
  isConditional,
  isLast,
}: Props): ReactNode {
  const { t, shortDate, prayerTime, list } = useLocalization();
  const { primary, onPrimary } = usePalette();
  const { place, timetable } = usePlace();
  const times = listFastTimeNames(place.country).map((name) => {
    const time = getFastTime(timetable.day(date), name);
    return { name, basis: time.basis, text: prayerTime(time, timetable.zone) };
  });
  const lacksMosqueTime =
    place.mosque?.times.kind === 'table' && times.some(({ basis }) => basis !== 'mosque');

  const title = t('ramadan.dayNumber', { day: dayNumber });
  const subtitle = list([isToday && t('common.today'), shortDate(date)]);
  const spokenTimes = times.map(({ name, text }) => `${t(`ramadan.${name}`)} ${text}`);
  const notes = [
    isConditional && t('ramadan.thirtieth'),
    lacksMosqueTime && t('ramadan.calculated'),
  ];
  return (
    <TimetableRow
      accessible
      role="group"
      aria-label={list([title, subtitle, ...spokenTimes, ...notes])}
      title={title}
      subtitle={subtitle}
      cells={times.map(({ text }) => text)}
      note={notes.filter(Boolean).join('\n')}
      maxFontScale={2}
      isBold={isToday}
      color={isToday ? onPrimary : undefined}
      style={[isToday && { backgroundColor: primary }, isLast && styles.last]}
    />
  );
});

const styles = StyleSheet.create({
  last: { borderBottomLeftRadius: RADIUS.md, borderBottomRightRadius: RADIUS.md },
});
