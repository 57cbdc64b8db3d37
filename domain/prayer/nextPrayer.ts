import { addDays, daysFrom } from '../time/civilDate';
import type { Instant } from '../time/instant';
import { dateAt } from '../time/zone';
import { FIVE_PRAYERS, type Prayer } from './prayers';
import type { PrayerTime, Timetable } from './timetable';

export interface Interval {
  previous: PrayerTime;
  next: PrayerTime;
}

/**
 * The times on either side of `now`. Yesterday counts too: far north, Maghrib and Isha can fall
 * after midnight. Times are sorted, since adjustments can make two of them change places.
 */
export function intervalAt(
  timetable: Timetable,
  now: Instant,
  prayers: readonly Prayer[] = FIVE_PRAYERS,
): Interval {
  const today = dateAt(now, timetable.zone);
  for (const reach of [1, 3]) {
    const times = daysFrom(addDays(today, -reach), 2 * reach + 1)
      .flatMap((date) => prayers.map((prayer) => timetable.day(date)[prayer]))
      .sort((a, b) => a.at - b.at);
    const index = times.findIndex((time) => time.at > now);
    const [previous, next] = [times[index - 1], times[index]];
    if (previous && next) return { previous, next };
  }
  throw new RangeError('The timetable has a gap of days');
}
