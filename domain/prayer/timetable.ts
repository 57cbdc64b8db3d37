import { isRamadan } from '../calendar/ramadan';
import { memoize } from '../memoize';
import type { Locality } from '../places/place';
import { type CivilDate, utcDateOf, utcMidnight } from '../time/civilDate';
import { DAY, type Instant, MINUTE } from '../time/instant';
import { offsetAt, type Zone } from '../time/zone';
import { asrSchoolIn, type CalculationSettings, methodIn } from './conventions';
import { type Basis, calculateMethodDay } from './methodDay';
import { type MethodId, methodOf } from './methods';
import { inOrder } from './ordering';
import { byPrayer, type Prayer } from './prayers';
import { type Convention, calculateSunDay } from './sun';

export interface PrayerTime {
  prayer: Prayer;
  /** The day it belongs to. Far north, Maghrib and Isha can fall after that day's midnight. */
  date: CivilDate;
  at: Instant;
  /** Before the user's adjustment. */
  calculatedAt: Instant;
  basis: Basis;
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
  place: Pick<Locality, 'lat' | 'lng' | 'timezone' | 'country'>,
  settings: CalculationSettings,
  adjustments?: Record<Prayer, { adjustMinutes: number }>,
): Timetable {
  const methodId = methodIn(place.country, settings.method);
  const convention: Convention = {
    method: methodOf(methodId, settings),
    asrSchool: asrSchoolIn(place.country, settings.asrSchool),
    highLatRule: settings.highLatRule,
  };
  // adhan treats 180° W as 180° E.
  const position = { lat: place.lat, lng: place.lng === -180 ? 180 : place.lng };

  // Days are keyed by their UTC midnight, so that a neighbour is one addition away.
  const sunOn = memoize((midnight: Instant) => {
    // Samoa and Kiribati keep the date of the other side of the date line.
    const offset = offsetAt(midnight + DAY / 2, place.timezone);
    const daysAhead = Math.round(offset / DAY - position.lng / 360);
    return calculateSunDay(utcDateOf(midnight - daysAhead * DAY), position, convention);
  });
  const printedOn = memoize((midnight: Instant) =>
    // The publisher's Ramadan is Umm al-Qura's, whatever the user's Hijri offset.
    calculateMethodDay(sunOn(midnight), sunOn(midnight + DAY), convention.method, () =>
      isRamadan(utcDateOf(midnight), 0),
    ),
  );

  const day = memoize((date: CivilDate): PrayerDay => {
    const midnight = utcMidnight(date);
    const times = inOrder(
      printedOn(midnight - DAY),
      printedOn(midnight),
      printedOn(midnight + DAY),
    );
    return byPrayer((prayer) => {
      const { at, basis } = times[prayer];
      const adjustment = (adjustments?.[prayer].adjustMinutes ?? 0) * MINUTE;
      return { prayer, date, at: at + adjustment, calculatedAt: at, basis };
    });
  });

  return { ...convention, zone: place.timezone, methodId, day };
}
