import { addDays } from '../time/civilDate';
import type { Instant } from '../time/instant';
import { dateAt } from '../time/zone';
import { FIVE_PRAYERS, type Prayer } from './prayers';
import type { PrayerTime, Timetable } from './timetable';

export interface AdjacentPrayers {
  previous: PrayerTime;
  next: PrayerTime;
}

/**
 * Returns the times on either side of `now`. It includes yesterday, because Maghrib and Isha can
 * fall after midnight at high latitudes, and assumes no order, because adjustments can swap times.
 */
export function getAdjacentPrayers(
  timetable: Timetable,
  now: Instant,
  prayers: readonly Prayer[] = FIVE_PRAYERS,
): AdjacentPrayers {
  const today = dateAt(now, timetable.zone);
  let previous: PrayerTime | undefined;
  let next: PrayerTime | undefined;
  for (const dayOffsets of [
    [-1, 0, 1],
    [-3, -2, 2, 3],
  ]) {
    for (const dayOffset of dayOffsets) {
      const day = timetable.day(addDays(today, dayOffset));
      for (const prayer of prayers) {
        const time = day[prayer];
        if (time.at <= now && (!previous || time.at >= previous.at)) previous = time;
        if (time.at > now && (!next || time.at < next.at)) next = time;
      }
    }
    if (previous && next) return { previous, next };
  }
  throw new RangeError(`No ${prayers.join(' or ')} time within three days of ${today}`);
}
