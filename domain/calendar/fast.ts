import { type Interval, intervalAt } from '../prayer/nextPrayer';
import type { Timetable } from '../prayer/timetable';
import type { Instant } from '../time/instant';
import { isRamadan } from './ramadan';

/** Runs to the end of Suhoor or to Iftar, whichever is next; null unless that day is fasted. */
export function fastIntervalAt(
  timetable: Timetable,
  now: Instant,
  hijriOffset: number,
): Interval | null {
  const interval = intervalAt(timetable, now, ['fajr', 'maghrib']);
  return isRamadan(interval.next.date, hijriOffset) ? interval : null;
}
