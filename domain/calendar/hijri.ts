import { clamp } from '../range';
import { addDays, type CivilDate, daysBetween, utcMidnight } from '../time/civilDate';
import { DAY } from '../time/instant';
import { numbersIn } from '../time/zone';

export interface HijriDate {
  year: number;
  /** 1 to 12. */
  month: number;
  day: number;
}

export const HIJRI_OFFSET = { min: -2, max: 2 } as const;

export const SHABAN = 8;
export const RAMADAN = 9;
export const SHAWWAL = 10;

export const MONTH_LENGTHS = [29, 30] as const;
export type MonthLength = (typeof MONTH_LENGTHS)[number];

/** The number of Hijri months since Muharram of year 0. */
export type MonthIndex = number;

export interface MonthStart {
  monthIndex: MonthIndex;
  start: CivilDate;
}

export function getMonthIndex(year: number, month: number): MonthIndex {
  return year * 12 + month - 1;
}

/** Returns the date nearest to `month.start` that leaves 29 or 30 days in each month up to `fixed`. */
export function constrainStart(month: MonthStart, fixed: MonthStart): CivilDate {
  const limits = MONTH_LENGTHS.map((length) => length * (month.monthIndex - fixed.monthIndex));
  const range = { min: Math.min(...limits), max: Math.max(...limits) };
  return addDays(fixed.start, clamp(daysBetween(fixed.start, month.start), range));
}

// Hermes on Android rejects the `calendar` option, but takes the calendar in the locale.
const ummAlQura = new Intl.DateTimeFormat('en-US-u-ca-islamic-umalqura', {
  timeZone: 'UTC',
  year: 'numeric',
  month: 'numeric',
  day: 'numeric',
});

/** Null where the phone ignored the calendar and answered with a Gregorian year. */
export function hijriOf(date: CivilDate, offset: number): HijriDate | null {
  const [month, day, year] = numbersIn(ummAlQura.format(utcMidnight(date) + (offset + 0.5) * DAY));
  return month && day && year && year >= 1300 && year <= 1600 ? { year, month, day } : null;
}
