import { addDays, type CivilDate } from '../time/civilDate';
import { MONTH_LENGTHS, RAMADAN, SHABAN } from './hijri';
import type { HijriCalendar, RamadanAnnouncement } from './hijriCalendar';

const SIGHTING_DAY = 29;

export interface SightingQuestion {
  /** Whether it asks for the first day of Ramadan or the day of Eid. */
  kind: 'ramadan' | 'eid';
  answers: RamadanAnnouncement[];
}

/** Returns the unanswered question for the evening of `date`: 29 Sha'ban or 29 Ramadan. */
export function getSightingQuestion(
  calendar: HijriCalendar,
  date: CivilDate,
): SightingQuestion | null {
  const hijriDate = calendar.getHijriDate(date);
  if (hijriDate?.day !== SIGHTING_DAY) return null;
  const { year, month } = hijriDate;
  const announcement = calendar.getAnnouncement(year);
  const monthStart = addDays(date, 1 - SIGHTING_DAY);

  if (month === SHABAN && !announcement) {
    const starts = MONTH_LENGTHS.map((dayCount) => addDays(monthStart, dayCount));
    return { kind: 'ramadan', answers: starts.map((start) => ({ year, start, dayCount: null })) };
  }
  if (month === RAMADAN && !announcement?.dayCount) {
    const answers = MONTH_LENGTHS.map((dayCount) => ({ year, start: monthStart, dayCount }));
    return { kind: 'eid', answers };
  }
  return null;
}
