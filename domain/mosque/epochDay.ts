import { type CivilDate, utcDateOf, utcMidnight } from '../time/civilDate';
import { DAY } from '../time/instant';

/** Days since 1970-01-01. An import does too much date arithmetic to do it on strings. */
export type EpochDay = number;

export function toEpochDay(date: CivilDate): EpochDay {
  return utcMidnight(date) / DAY;
}

export function toCivilDate(day: EpochDay): CivilDate {
  return utcDateOf(day * DAY);
}
