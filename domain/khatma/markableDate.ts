import type { Timetable } from '../prayer/timetable';
import { addDays, type CivilDate } from '../time/civilDate';
import type { Instant } from '../time/instant';
import { dateAt } from '../time/zone';

/** Returns yesterday until Fajr, because a portion read at night is often marked after midnight. */
export function getEarliestMarkableDate(timetable: Timetable, now: Instant): CivilDate {
  const today = dateAt(now, timetable.zone);
  return now < timetable.day(today).fajr.at ? addDays(today, -1) : today;
}
