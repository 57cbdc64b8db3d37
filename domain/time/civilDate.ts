import { DAY, type Instant } from './instant';

/** A Gregorian day, written YYYY-MM-DD, so that dates compare as strings. */
export type CivilDate = string;

export interface DateParts {
  year: number;
  /** 1 to 12. */
  month: number;
  day: number;
}

export function twoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

export function utcMidnight(date: CivilDate): Instant {
  return Date.parse(date);
}

export function utcDateOf(instant: Instant): CivilDate {
  return new Date(instant).toISOString().slice(0, 10);
}

export function partsOf(date: CivilDate): DateParts {
  return { year: +date.slice(0, 4), month: +date.slice(5, 7), day: +date.slice(8, 10) };
}

export function addDays(date: CivilDate, days: number): CivilDate {
  return utcDateOf(utcMidnight(date) + days * DAY);
}

export function daysBetween(from: CivilDate, to: CivilDate): number {
  return (utcMidnight(to) - utcMidnight(from)) / DAY;
}

export function daysFrom(first: CivilDate, count: number): CivilDate[] {
  return Array.from({ length: count }, (_, days) => addDays(first, days));
}

/** The first day of the month that lies `months` after the date's own. */
export function monthStart(date: CivilDate, months = 0): CivilDate {
  const { year, month } = partsOf(date);
  return utcDateOf(Date.UTC(year, month - 1 + months, 1));
}

/** 0 is Sunday. */
export function weekdayOf(date: CivilDate): number {
  return new Date(utcMidnight(date)).getUTCDay();
}
