import { DAY, type Instant, MINUTE, SECOND } from '../time/instant';
import type { Method } from './methods';
import { byPrayer, type Prayer } from './prayers';
import type { SunDay } from './sun';

/** What set a time, before the user's own adjustment. */
export type Basis = 'method' | 'ramadan' | 'highLatitude' | 'polar';

export interface Reckoning {
  at: Instant;
  basis: Basis;
}

export type MethodDay = Record<Prayer, Reckoning>;

/** People break their fast on Maghrib, so every method errs a minute late there. */
const MAGHRIB_CAUTION = MINUTE;

/** adhan cuts its times to whole seconds. */
const ADHAN_PRECISION = 2 * SECOND;

/** The sun's times as the method's publisher prints them: with margins, in whole minutes. */
export function calculateMethodDay(
  sun: SunDay,
  tomorrow: SunDay,
  method: Method,
  isRamadan: () => boolean,
): MethodDay {
  // Must equal the night length that the high-latitude rule was applied to.
  const night = (tomorrow.rawSunrise || sun.sunrise + DAY) - sun.sunset;
  const isAtNightLimit = (twilight: number, share: number): boolean =>
    Math.abs(twilight - night * share) < ADHAN_PRECISION;
  const ramadanMinutes =
    'minutes' in method.isha && method.isha.inRamadan && isRamadan()
      ? method.isha.inRamadan - method.isha.minutes
      : 0;

  const extra: Partial<Record<Prayer, number>> = {
    maghrib: MAGHRIB_CAUTION,
    isha: ramadanMinutes * MINUTE,
  };
  const shortened: Partial<Record<Prayer, boolean>> = {
    fajr: isAtNightLimit(sun.sunrise - sun.fajr, sun.nightShare.fajr),
    maghrib: method.maghribAngle !== undefined && sun.maghrib === sun.sunset,
    isha: 'angle' in method.isha && isAtNightLimit(sun.isha - sun.sunset, sun.nightShare.isha),
  };

  function getBasis(prayer: Prayer): Basis {
    if (sun.polar) return 'polar';
    if (shortened[prayer]) return 'highLatitude';
    return prayer === 'isha' && ramadanMinutes > 0 ? 'ramadan' : 'method';
  }

  const round = method.roundsUp ? Math.ceil : Math.round;
  return byPrayer((prayer, index) => {
    const minutes = round((sun[prayer] + (extra[prayer] ?? 0)) / MINUTE);
    return { at: (minutes + (method.margins?.[index] ?? 0)) * MINUTE, basis: getBasis(prayer) };
  });
}
