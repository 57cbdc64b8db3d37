import type { CivilDate } from '../time/civilDate';
import type { DhikrItem } from './dhikr';

export interface DhikrProgress {
  dhikrId: string;
  date: CivilDate;
  count: number;
}

type Progress = readonly DhikrProgress[];

export function countOf(progress: Progress, dhikr: DhikrItem, today: CivilDate): number {
  const entry = progress.find(({ dhikrId, date }) => dhikrId === dhikr.id && date === today);
  return Math.min(entry?.count ?? 0, dhikr.repeat);
}

/** Also drops other days' counts, so that the record never grows. */
export function reset(
  progress: Progress,
  adhkar: readonly DhikrItem[],
  today: CivilDate,
): DhikrProgress[] {
  return progress.filter(
    ({ dhikrId, date }) => date === today && !adhkar.some(({ id }) => id === dhikrId),
  );
}

export function countOnce(progress: Progress, dhikr: DhikrItem, today: CivilDate): DhikrProgress[] {
  const count = Math.min(countOf(progress, dhikr, today) + 1, dhikr.repeat);
  return [...reset(progress, [dhikr], today), { dhikrId: dhikr.id, date: today, count }];
}
