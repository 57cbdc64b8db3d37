import { type CivilDate, daysBetween, daysFrom, monthStart } from '../time/civilDate';
import { type HijriDate, hijriOf } from './hijri';

const OCCASIONS = [
  { id: 'newYear', month: 1, day: 1 },
  { id: 'ashura', month: 1, day: 10 },
  { id: 'mawlid', month: 3, day: 12 },
  { id: 'ramadan', month: 9, day: 1 },
  { id: 'qadr', month: 9, day: 27 },
  { id: 'fitr', month: 10, day: 1 },
  { id: 'arafah', month: 12, day: 9 },
  { id: 'adha', month: 12, day: 10 },
] as const;

export type Occasion = (typeof OCCASIONS)[number]['id'];

export interface CalendarDay {
  date: CivilDate;
  hijri: HijriDate | null;
  occasion: Occasion | undefined;
}

export function calendarDay(date: CivilDate, hijriOffset: number): CalendarDay {
  const hijri = hijriOf(date, hijriOffset);
  const occasion = OCCASIONS.find(({ month, day }) => month === hijri?.month && day === hijri.day);
  return { date, hijri, occasion: occasion?.id };
}

/** The days of the Gregorian month that `date` lies in. */
export function calendarMonth(date: CivilDate, hijriOffset: number): CalendarDay[] {
  const first = monthStart(date);
  const length = daysBetween(first, monthStart(date, 1));
  return daysFrom(first, length).map((day) => calendarDay(day, hijriOffset));
}

/** One date from each Hijri month that the days touch. There can be three. */
export function hijriMonthsIn(days: readonly CalendarDay[]): HijriDate[] {
  return days.flatMap(({ hijri }, index) =>
    hijri && (index === 0 || hijri.day === 1) ? hijri : [],
  );
}
