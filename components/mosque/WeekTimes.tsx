import { memo, type ReactNode } from 'react';
import { useLocalization } from '@/contexts/LocalizationContext';
import { FIVE_PRAYERS } from '@/domain/prayer/prayers';
import type { Timetable } from '@/domain/prayer/timetable';
import { type CivilDate, daysFrom } from '@/domain/time/civilDate';
import { Section } from '../ui/Section';
import { TimesTable } from './TimesTable';

interface Props {
  timetable: Timetable;
  firstDate: CivilDate;
  note?: string;
}

export const WeekTimes = memo(function WeekTimes({ timetable, firstDate, note }: Props): ReactNode {
  const { t, shortDate } = useLocalization();
  return (
    <Section title={t('mosque.match.week')} note={note}>
      <TimesTable
        zone={timetable.zone}
        headers={FIVE_PRAYERS.map((prayer) => t(`prayers.${prayer}`))}
        rows={daysFrom(firstDate, 7).map((date) => ({
          label: shortDate(date),
          cells: FIVE_PRAYERS.map((prayer) => timetable.day(date)[prayer]),
        }))}
      />
    </Section>
  );
});
