import { intervalAt } from '../prayer/nextPrayer';
import type { PrayerTime, Timetable } from '../prayer/timetable';
import type { Instant } from '../time/instant';
import { isRamadan } from './ramadan';

/** The end of Suhoor or Iftar, whichever is next; null unless its day is fasted. */
export function nextFastTime(
  timetable: Timetable,
  now: Instant,
  hijriOffset: number,
): PrayerTime | null {
  const { next } = intervalAt(timetable, now, ['fajr', 'maghrib']);
  return isRamadan(next.date, hijriOffset) ? next : null;
}
