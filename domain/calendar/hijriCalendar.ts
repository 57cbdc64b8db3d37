import { memoize } from '../memoize';
import { clamp } from '../range';
import type { Settings } from '../settings';
import { addDays, type CivilDate, daysBetween } from '../time/civilDate';
import {
  constrainStart,
  getMonthIndex,
  type HijriDate,
  type MonthIndex,
  type MonthLength,
  type MonthStart,
  RAMADAN,
} from './hijri';
import { MONTH_SHIFTS, SHIFTED_MONTHS, ZERO_SHIFT_DIGIT } from './monthShifts';
import { getNearestMonthIndex, getUmmAlQuraStart } from './ummAlQura';

export type HijriSettings = Pick<Settings, 'hijriCalendar' | 'hijriOffset'>;

type SightingCountry = keyof typeof MONTH_SHIFTS;

export interface Ramadan {
  year: number;
  start: CivilDate;
  dayCount: MonthLength;
}

/** The user's own dates for one Ramadan. `start` is absolute, so no setting or Place moves it. */
export interface RamadanAnnouncement extends Omit<Ramadan, 'dayCount'> {
  /** Null until the end of the month is announced. */
  dayCount: MonthLength | null;
}

/** Its getters return null where Intl has no Umm al-Qura calendar. */
export interface HijriCalendar {
  /** The country whose expected months apply; null for Umm al-Qura. */
  country: SightingCountry | null;
  getHijriDate(date: CivilDate): HijriDate | null;
  isRamadan(date: CivilDate): boolean;
  /** Returns the Ramadan that contains `date`, or else the next one. */
  getRamadan(date: CivilDate): Ramadan | null;
  getAnnouncement(year: number): RamadanAnnouncement | undefined;
}

/** Returns `country` if it has expected months of its own, and otherwise null. */
export function getSightingCountry(country: string | null): SightingCountry | null {
  return country !== null && country in MONTH_SHIFTS ? (country as SightingCountry) : null;
}

function getExpectedStart(
  country: SightingCountry | null,
  monthIndex: MonthIndex,
): CivilDate | null {
  const start = getUmmAlQuraStart(monthIndex);
  if (!start || !country) return start;

  const nearestIndex = clamp(monthIndex, SHIFTED_MONTHS);
  if (nearestIndex === monthIndex) {
    const digit = MONTH_SHIFTS[country][monthIndex - SHIFTED_MONTHS.min];
    return addDays(start, Number(digit) - ZERO_SHIFT_DIGIT);
  }
  // Beyond the table, months return to Umm al-Qura as soon as their lengths allow.
  const nearestStart = getExpectedStart(country, nearestIndex);
  return (
    nearestStart &&
    constrainStart({ monthIndex, start }, { monthIndex: nearestIndex, start: nearestStart })
  );
}

function listAnnouncedStarts({ year, start, dayCount }: RamadanAnnouncement): MonthStart[] {
  const monthIndex = getMonthIndex(year, RAMADAN);
  const ramadan = { monthIndex, start };
  if (dayCount === null) return [ramadan];
  return [ramadan, { monthIndex: monthIndex + 1, start: addDays(start, dayCount) }];
}

/**
 * A month starts on its Umm al-Qura day, moved by the country's shift, then by the offset, then by
 * the fewest days that fit `announcements`. Of two announcements that conflict, the last applies.
 */
export function createHijriCalendar(
  placeCountry: string | null,
  { hijriCalendar, hijriOffset }: HijriSettings,
  announcements: readonly RamadanAnnouncement[],
): HijriCalendar {
  const country = hijriCalendar === 'UmmAlQura' ? null : getSightingCountry(placeCountry);
  const announcedStarts = announcements.flatMap(listAnnouncedStarts);

  const getStart = memoize((monthIndex: MonthIndex): CivilDate | null => {
    const expectedStart = getExpectedStart(country, monthIndex);
    if (!expectedStart) return null;
    return announcedStarts.reduce(
      (start, announced) => constrainStart({ monthIndex, start }, announced),
      addDays(expectedStart, -hijriOffset),
    );
  });

  function getHijriDate(date: CivilDate): HijriDate | null {
    const nearestIndex = getNearestMonthIndex(date);
    const nearestStart = getStart(nearestIndex);
    const monthIndex = nearestStart && date < nearestStart ? nearestIndex - 1 : nearestIndex;
    const start = getStart(monthIndex);
    if (!start) return null;
    return {
      year: Math.floor(monthIndex / 12),
      month: (monthIndex % 12) + 1,
      day: daysBetween(start, date) + 1,
    };
  }

  function getRamadan(date: CivilDate): Ramadan | null {
    const hijriDate = getHijriDate(date);
    if (!hijriDate) return null;
    const year = hijriDate.month > RAMADAN ? hijriDate.year + 1 : hijriDate.year;
    const monthIndex = getMonthIndex(year, RAMADAN);
    const start = getStart(monthIndex);
    const end = getStart(monthIndex + 1);
    return start && end ? { year, start, dayCount: daysBetween(start, end) as MonthLength } : null;
  }

  return {
    country,
    getHijriDate,
    isRamadan: (date) => getHijriDate(date)?.month === RAMADAN,
    getRamadan,
    getAnnouncement: (year) => announcements.find((announcement) => announcement.year === year),
  };
}
