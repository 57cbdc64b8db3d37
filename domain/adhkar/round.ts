import { getAdjacentPrayers } from '../prayer/nextPrayer';
import type { PrayerTime, Timetable } from '../prayer/timetable';
import type { CivilDate } from '../time/civilDate';
import { DAY, type Instant } from '../time/instant';
import { dateAt } from '../time/zone';
import type { DhikrCategory, DhikrItem } from './dhikr';

const HALF_DAY = DAY / 2;

/** One recitation of a category. */
export interface Round {
  /** Unique within the category. See `getRoundId`. */
  id: string;
  /** The date on which the round was opened. */
  date: CivilDate;
  adhkar: readonly DhikrItem[];
}

export interface RoundRequest {
  category: DhikrCategory;
  /** Selects the round at this prayer's time instead of the current round. */
  athan?: Pick<PrayerTime, 'prayer' | 'at'>;
}

/** Identifies a prayer (`dhuhr.2027-01-07`), a night (`night.2027-01-07`) or a day (`2027-01-07`). */
export function getRoundId(
  { category, athan }: RoundRequest,
  timetable: Timetable,
  now: Instant,
): string {
  if (category === 'afterPrayer') {
    // The nearest time of `athan.prayer`, because an adjustment can have moved it since the alert.
    const { previous } = athan
      ? getAdjacentPrayers(timetable, athan.at + HALF_DAY, [athan.prayer])
      : getAdjacentPrayers(timetable, now);
    return `${previous.prayer}.${previous.date}`;
  }
  // Bedtime falls on either side of midnight, so a night runs from noon to noon.
  if (category === 'sleep') return `night.${dateAt(now - HALF_DAY, timetable.zone)}`;
  return dateAt(now, timetable.zone);
}
