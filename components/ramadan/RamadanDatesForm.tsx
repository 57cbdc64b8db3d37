import type { ReactNode } from 'react';
import { useLocalization } from '@/contexts/LocalizationContext';
import { useServices } from '@/contexts/ServicesContext';
import { MONTH_LENGTHS, type MonthLength } from '@/domain/calendar/hijri';
import { type EditableRamadan, START_SHIFT } from '@/domain/calendar/ramadan';
import { addDays, daysBetween } from '@/domain/time/civilDate';
import { useHijriCalendar } from '@/hooks/useHijriCalendar';
import { removeRamadanAnnouncement, setRamadanAnnouncement } from '@/services/actions/calendar';
import { Button } from '../ui/Button';
import { Section } from '../ui/Section';
import { Segmented } from '../ui/Segmented';
import { StepperRow } from '../ui/StepperRow';

export function RamadanDatesForm({ ramadan }: { ramadan: EditableRamadan }): ReactNode {
  const { t, shortDate, fullDate } = useLocalization();
  const { store } = useServices();
  const { year, start, ummAlQuraStart } = ramadan;
  const announcement = useHijriCalendar().getAnnouncement(year);
  const announcedDayCount = announcement?.dayCount ?? null;

  function setStartShift(shift: number): void {
    const newStart = addDays(ummAlQuraStart, shift);
    void setRamadanAnnouncement(store, { year, start: newStart, dayCount: announcedDayCount });
  }

  function setDayCount(dayCount: MonthLength | null): void {
    if (dayCount === announcedDayCount) return;
    void setRamadanAnnouncement(store, { year, start, dayCount });
  }

  return (
    <>
      <Section title={t('ramadan.year', { year })}>
        <StepperRow
          title={t('ramadan.firstDay')}
          subtitle={`${fullDate(start)}\n${t(announcement ? 'ramadan.ownDates' : 'ramadan.expected')}`}
          value={daysBetween(ummAlQuraStart, start)}
          range={START_SHIFT}
          format={() => shortDate(start)}
          onChange={setStartShift}
        />
      </Section>
      <Segmented
        title={t('ramadan.monthLength')}
        note={t('ramadan.eidDate', { date: fullDate(addDays(start, ramadan.dayCount)) })}
        options={[
          { value: null, label: t('ramadan.expected') },
          ...MONTH_LENGTHS.map((value) => ({ value, label: t(`ramadan.days${value}`) })),
        ]}
        value={announcedDayCount}
        onChange={setDayCount}
      />
      <Button
        look="outlined"
        label={t('ramadan.resetDates')}
        disabled={!announcement}
        onPress={() => void removeRamadanAnnouncement(store, year)}
      />
    </>
  );
}
