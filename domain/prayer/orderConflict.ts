import { addDays } from '../time/civilDate';
import { PRAYERS } from './prayers';
import type { PrayerTime, Timetable } from './timetable';

export interface OrderConflict {
  /** Where the time now falls, relative to `other`. */
  relation: 'before' | 'same' | 'after';
  other: PrayerTime;
}

/** Whether the user's corrections have moved `time` onto or past an adjacent time. */
export function findOrderConflict(timetable: Timetable, time: PrayerTime): OrderConflict | null {
  const { date, prayer, at } = time;
  const previousPrayer = PRAYERS[PRAYERS.indexOf(prayer) - 1];
  const nextPrayer = PRAYERS[PRAYERS.indexOf(prayer) + 1];
  const today = timetable.day(date);
  const previous = previousPrayer ? today[previousPrayer] : timetable.day(addDays(date, -1)).isha;
  const next = nextPrayer ? today[nextPrayer] : timetable.day(addDays(date, 1)).fajr;

  if (at >= next.at) return { relation: at === next.at ? 'same' : 'after', other: next };
  if (at <= previous.at)
    return { relation: at === previous.at ? 'same' : 'before', other: previous };
  return null;
}
