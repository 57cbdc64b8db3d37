import { addDays, type CivilDate } from '../time/civilDate';
import { hijriOf } from './hijri';

const RAMADAN = 9;
const MEAN_MONTH_DAYS = 29.53;

export interface Ramadan {
  year: number;
  start: CivilDate;
  days: 29 | 30;
}

export function isRamadan(date: CivilDate, offset: number): boolean {
  return hijriOf(date, offset)?.month === RAMADAN;
}

/** The Ramadan that `date` lies in, or else the coming one. */
export function ramadanFrom(date: CivilDate, offset: number): Ramadan | null {
  const today = hijriOf(date, offset);
  if (!today) return null;
  const monthsAway = (RAMADAN - today.month + 12) % 12;
  const midMonth = addDays(date, Math.round(monthsAway * MEAN_MONTH_DAYS) + 15 - today.day);
  const then = hijriOf(midMonth, offset);
  if (!then) return null;
  const start = addDays(midMonth, 1 - then.day);
  return { year: then.year, start, days: isRamadan(addDays(start, 29), offset) ? 30 : 29 };
}

export function isUmmAlQuraRamadan(date: CivilDate): boolean {
  return isRamadan(date, 0);
}
