import { utcDateOf } from '../time/civilDate';
import { type Instant, MINUTE } from '../time/instant';
import { getMargin, limitHalfDay } from './method';
import { type DayContext, getNightLength } from './night';
import type { Prayer } from './prayers';
import { calculateTwilight } from './twilight';

/** What set a time, before the user's own adjustment. */
export type Basis = 'method' | 'ramadan' | 'highLatitude' | 'polar';

export interface CalculatedTime {
  at: Instant;
  basis: Basis;
}

export type MethodDay = Record<Prayer, CalculatedTime>;

/** People break their fast on Maghrib, so every method errs a minute late there. */
const MAGHRIB_CAUTION = MINUTE;

/** An interval or a summer rule can exceed a very short night, so Fajr stops at its middle. */
function calculateFajr(day: DayContext): CalculatedTime {
  const fajr = calculateTwilight('fajr', day);
  const middleOfNight = day.sun.sunrise - getNightLength(day) / 2;
  return fajr.at < middleOfNight ? { at: middleOfNight, basis: 'highLatitude' } : fajr;
}

function applyHalfDayLimit(
  prayer: 'sunrise' | 'maghrib',
  time: Instant,
  { method, sun }: DayContext,
): CalculatedTime {
  const at = limitHalfDay(method, prayer, time, sun.noon);
  return { at, basis: at === time ? 'method' : 'highLatitude' };
}

function calculateDhuhr({ method, sun }: DayContext): CalculatedTime {
  if (!method.summerDhuhr) return { at: sun.noon, basis: 'method' };
  const { from, to, minutes } = method.summerDhuhr;
  const monthAndDay = utcDateOf(sun.midnight).slice(5);
  const delay = monthAndDay >= from && monthAndDay <= to ? minutes * MINUTE : 0;
  return { at: sun.noon + delay, basis: 'method' };
}

function calculateAsr({ sun }: DayContext): CalculatedTime {
  if (sun.asr === null) return { at: (sun.noon + sun.sunset) / 2, basis: 'polar' };
  return { at: sun.asr, basis: 'method' };
}

/** Falls back to sunset where the sun does not reach a method's Maghrib angle before `isha`. */
function calculateMaghrib(day: DayContext, isha: Instant): CalculatedTime {
  const { sunset, maghrib } = day.sun;
  if (day.method.maghribAngle === undefined) return applyHalfDayLimit('maghrib', sunset, day);
  if (maghrib === null || maghrib >= isha) return { at: sunset, basis: 'highLatitude' };
  return { at: maghrib, basis: 'method' };
}

/** The sun's times as the method's publisher prints them: with margins, in whole minutes. */
export function calculateMethodDay(day: DayContext): MethodDay {
  const { method, sun } = day;
  const round = method.roundsUp ? Math.ceil : Math.round;
  function applyMargin(prayer: Prayer, { at, basis }: CalculatedTime): CalculatedTime {
    const margin = getMargin(method, prayer) + (prayer === 'maghrib' ? MAGHRIB_CAUTION : 0);
    return { at: round(at / MINUTE) * MINUTE + margin, basis: sun.polar ? 'polar' : basis };
  }
  const isha = calculateTwilight('isha', day);
  return {
    fajr: applyMargin('fajr', calculateFajr(day)),
    sunrise: applyMargin('sunrise', applyHalfDayLimit('sunrise', sun.sunrise, day)),
    dhuhr: applyMargin('dhuhr', calculateDhuhr(day)),
    asr: applyMargin('asr', calculateAsr(day)),
    maghrib: applyMargin('maghrib', calculateMaghrib(day, isha.at)),
    isha: applyMargin('isha', isha),
  };
}
