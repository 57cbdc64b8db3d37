import { clamp } from '../range';
import { addDays, type CivilDate, daysBetween } from '../time/civilDate';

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
