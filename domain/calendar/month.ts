import { type CivilDate, daysBetween, daysFrom, monthStart } from '../time/civilDate';
import type { HijriDate } from './hijri';
import type { HijriCalendar } from './hijriCalendar';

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

export type Eid = Extract<Occasion, 'fitr' | 'adha'>;

export interface CalendarDay {
  date: CivilDate;
  hijri: HijriDate | null;
  occasion: Occasion | undefined;
}

export function getCalendarDay(calendar: HijriCalendar, date: CivilDate): CalendarDay {
  const hijri = calendar.getHijriDate(date);
  const occasion = OCCASIONS.find(({ month, day }) => month === hijri?.month && day === hijri.day);
  return { date, hijri, occasion: occasion?.id };
}

export function getEid(calendar: HijriCalendar, date: CivilDate): Eid | null {
  const { occasion } = getCalendarDay(calendar, date);
  return occasion === 'fitr' || occasion === 'adha' ? occasion : null;
}

/** Lists the days of the Gregorian month that contains `date`. */
export function listMonthDays(calendar: HijriCalendar, date: CivilDate): CalendarDay[] {
  const firstDate = monthStart(date);
  const dayCount = daysBetween(firstDate, monthStart(date, 1));
  return daysFrom(firstDate, dayCount).map((day) => getCalendarDay(calendar, day));
}

/** Returns one date from each Hijri month that `days` overlap, which can be three. */
export function listHijriMonths(days: readonly CalendarDay[]): HijriDate[] {
  return days.flatMap(({ hijri }, index) =>
    hijri && (index === 0 || hijri.day === 1) ? hijri : [],
  );
}
