import type { ReactNode } from 'react';
import { usePlace } from '@/contexts/PlaceContext';
import { useLocalization } from '@/contexts/LocalizationContext';
import { PRAYERS } from '@/domain/prayer/prayers';
import type { CivilDate } from '@/domain/time/civilDate';
import { Figures } from '../ui/Figures';

export function DayTimes({ date }: { date: CivilDate }): ReactNode {
  const { t, prayerTime } = useLocalization();
  const { timetable } = usePlace();
  const figures = PRAYERS.map((prayer) => ({
    label: t(`prayers.${prayer}`),
    value: prayerTime(timetable.day(date)[prayer], timetable.zone),
  }));
  return <Figures figures={figures} />;
}
