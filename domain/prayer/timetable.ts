import { memoize } from '../memoize';
import { createMosqueDayReader } from '../mosque/mosqueDay';
import type { Corrections } from '../places/place';
import type { CivilDate } from '../time/civilDate';
import { type Instant, MINUTE } from '../time/instant';
import type { Zone } from '../time/zone';
import { createCalculator, type Site } from './calculator';
import type { CalculationSettings } from './conventions';
import type { Basis } from './methodDay';
import type { MethodId } from './methods';
import { byPrayer, type Prayer } from './prayers';
import type { Convention } from './sun';

export interface PrayerTime {
  prayer: Prayer;
  /** The day it belongs to. Far north, Maghrib and Isha can fall after that day's midnight. */
  date: CivilDate;
  at: Instant;
  /** Before the user's adjustment. */
  calculatedAt: Instant;
  /** `mosque` for a time from the Place's imported table or match. */
  basis: Basis | 'mosque';
  /** When the mosque prays it, where its table says so. */
  congregationAt: Instant | null;
}

export type PrayerDay = Record<Prayer, PrayerTime>;

export interface Timetable extends Convention {
  zone: Zone;
  methodId: MethodId;
  day(date: CivilDate): PrayerDay;
}

export function isEstimated({ basis }: PrayerTime): boolean {
  return basis === 'highLatitude' || basis === 'polar';
}

export function createTimetable(
  place: Site & Partial<Corrections>,
  settings: CalculationSettings,
): Timetable {
  const { calculateDay, ...convention } = createCalculator(place, settings);
  const getCalculatedDay = memoize(calculateDay);
  const getMosqueDay = place.mosque && createMosqueDayReader(place.mosque.times, place);
  const day = memoize((date: CivilDate): PrayerDay => {
    const mosqueDay = getMosqueDay?.(date);
    return byPrayer((prayer) => {
      const mosqueStart = mosqueDay?.start[prayer] ?? null;
      const { at, basis } =
        mosqueStart === null
          ? getCalculatedDay(date)[prayer]
          : { at: mosqueStart, basis: 'mosque' as const };
      const adjustment = (place.adjustments?.[prayer] ?? 0) * MINUTE;
      const congregationAt = mosqueDay?.congregation[prayer] ?? null;
      return { prayer, date, at: at + adjustment, calculatedAt: at, basis, congregationAt };
    });
  });
  return { ...convention, zone: place.timezone, day };
}
