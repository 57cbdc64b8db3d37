import { getAdjacentPrayers } from '../prayer/nextPrayer';
import type { PrayerDay, PrayerTime, Timetable } from '../prayer/timetable';
import { type Instant, MINUTE } from '../time/instant';
import type { HijriCalendar } from './hijriCalendar';

/** `suhoor` and `fajr` are the same time: next to Imsak, Fajr goes by its own name. */
export type FastTimeName = 'imsak' | 'fajr' | 'suhoor' | 'iftar';

const IMSAK_COUNTRIES = ['BN', 'ID', 'MY', 'SG'];
const IMSAK_LEAD_MS = 10 * MINUTE;

export function hasImsak(country: string | null): boolean {
  return country !== null && IMSAK_COUNTRIES.includes(country);
}

/** Returns the times that Ramadan timetables print in `country`, in order. */
export function listFastTimeNames(country: string | null): FastTimeName[] {
  return hasImsak(country) ? ['imsak', 'fajr', 'iftar'] : ['suhoor', 'iftar'];
}

export function getFastTime({ fajr, maghrib }: PrayerDay, name: FastTimeName): PrayerTime {
  if (name === 'iftar') return maghrib;
  return name === 'imsak' ? { ...fajr, at: fajr.at - IMSAK_LEAD_MS } : fajr;
}

/** Returns the next Fajr or Maghrib, or null unless its day is in Ramadan. */
export function getNextFastTime(
  timetable: Timetable,
  calendar: HijriCalendar,
  now: Instant,
): PrayerTime | null {
  const { next } = getAdjacentPrayers(timetable, now, ['fajr', 'maghrib']);
  return calendar.isRamadan(next.date) ? next : null;
}
