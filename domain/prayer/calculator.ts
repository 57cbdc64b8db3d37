import { isUmmAlQuraRamadan } from '../calendar/ramadan';
import { memoize } from '../memoize';
import { type CivilDate, utcDateOf, utcMidnight } from '../time/civilDate';
import { DAY, type Instant } from '../time/instant';
import { offsetAt } from '../time/zone';
import {
  AUTOMATIC,
  type CalculationSettings,
  getAutomaticAsrSchool,
  getAutomaticMethod,
} from './conventions';
import { calculateMethodDay, type MethodDay } from './methodDay';
import { getMethod, type MethodId } from './methods';
import { enforcePrayerOrder } from './ordering';
import type { Site } from './site';
import { calculateSunDay, type Convention } from './sun';

export type { Site };

/** A method's times at one site, before the user's corrections. */
export interface Calculator extends Convention {
  methodId: MethodId;
  calculateDay(date: CivilDate): MethodDay;
}

export function createCalculator(site: Site, settings: CalculationSettings): Calculator {
  const methodId = settings.method === AUTOMATIC ? getAutomaticMethod(site) : settings.method;
  const convention: Convention = {
    method: getMethod(methodId, site, settings),
    asrSchool: settings.asrSchool === AUTOMATIC ? getAutomaticAsrSchool(site) : settings.asrSchool,
    highLatRule: settings.highLatRule,
  };
  // adhan treats 180° W as 180° E.
  const position = { lat: site.lat, lng: site.lng === -180 ? 180 : site.lng };
  const elevation = Math.max(0, site.elevation);

  // Days are keyed by their UTC midnight, so that a neighbour is one addition away.
  const getSunDay = memoize((midnight: Instant) => {
    // Samoa and Kiribati keep the date of the other side of the date line.
    const offset = offsetAt(midnight + DAY / 2, site.timezone);
    const daysAhead = Math.round(offset / DAY - position.lng / 360);
    return calculateSunDay(midnight - daysAhead * DAY, position, elevation, convention);
  });
  const getMethodDay = memoize((midnight: Instant) =>
    calculateMethodDay({
      ...convention,
      sun: getSunDay(midnight),
      nextSun: getSunDay(midnight + DAY),
      // The publisher's Ramadan is Umm al-Qura's, whatever the user's Hijri offset.
      isRamadan: () => isUmmAlQuraRamadan(utcDateOf(midnight)),
    }),
  );
  const calculateDay = (date: CivilDate): MethodDay =>
    enforcePrayerOrder(utcMidnight(date), getMethodDay);

  return { ...convention, methodId, calculateDay };
}
