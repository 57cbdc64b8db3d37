import type { ReactNode } from 'react';
import { useLocalization } from '@/contexts/LocalizationContext';
import { usePlace } from '@/contexts/PlaceContext';
import type { ImportPreview } from '@/domain/mosque/import/preview';
import { decodeTableDay } from '@/domain/mosque/table';
import { PRAYERS } from '@/domain/prayer/prayers';
import { addDays, daysBetween } from '@/domain/time/civilDate';
import { useToday } from '@/hooks/useToday';
import { Section } from '../ui/Section';
import { TimesTable } from './TimesTable';

/** Shows today if the table has it, or else its first day, then its last day and the one midway. */
export function SampleDays({ preview }: { preview: ImportPreview }): ReactNode {
  const { t, shortDate } = useLocalization();
  const { timezone } = usePlace().place;
  const today = useToday();
  const { firstDate, lastDate } = preview.coverage;
  const fromDate = today > firstDate && daysBetween(today, lastDate) >= 2 ? today : firstDate;
  const middleDate = addDays(fromDate, Math.floor(daysBetween(fromDate, lastDate) / 2));
  const dates = [fromDate, middleDate, lastDate];
  const days = dates.map((date) => decodeTableDay(preview.table, date));
  const hasCongregations = Object.values(preview.columns.congregation).some(Boolean);
  return (
    <Section
      title={t('mosque.import.samples')}
      note={hasCongregations ? t('mosque.import.samplesNote') : undefined}
    >
      <TimesTable
        zone={timezone}
        headers={dates.map(shortDate)}
        rows={PRAYERS.map((prayer) => ({
          label: t(`prayers.${prayer}`),
          cells: days.map((day) => ({
            at: day.start[prayer],
            congregationAt: day.congregation[prayer],
          })),
        }))}
      />
    </Section>
  );
}
