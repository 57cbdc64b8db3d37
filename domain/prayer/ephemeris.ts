import { CalculationParameters, Coordinates, PrayerTimes, Rounding } from 'adhan';
import { memoize } from '../memoize';
import { RADIANS } from '../places/geometry';
import type { Position } from '../places/place';
import { DAY, type Instant } from '../time/instant';
import { interpolate } from './interpolate';

/** The altitude of the sun's centre at sunrise and sunset, in degrees, as adhan defines it. */
export const HORIZON = -50 / 60;

/** Noon falls at 0h UT here, and the length of the day is sensitive to the declination. */
const REFERENCE_POSITION: Position = { lat: 60, lng: 180 };

export interface Ephemeris {
  /** Degrees north of the equator. */
  declination: number;
  /** Milliseconds from mean noon to true noon. */
  noonOffset: number;
}

/** adhan's unrounded times. `midnight` is 0h UT of the date by local solar time. */
export function calculateAdhanDay(
  midnight: Instant,
  { lat, lng }: Position,
  parameters: CalculationParameters,
): PrayerTimes {
  const date = new Date(midnight);
  // adhan reads the day through the device's local getters.
  const localNoon = new Date(date.getUTCFullYear(), date.getUTCMonth(), date.getUTCDate(), 12);
  parameters.rounding = Rounding.None;
  return new PrayerTimes(new Coordinates(lat, lng), localNoon, parameters);
}

/** The sun at 0h UT. adhan exports no declination, so it is recovered from adhan's day length. */
export const getEphemeris = memoize((midnight: Instant): Ephemeris => {
  const day = calculateAdhanDay(midnight, REFERENCE_POSITION, new CalculationParameters('Other'));
  const hourAngle = (Math.PI * (day.sunset.getTime() - day.sunrise.getTime())) / DAY;
  // Solves sin(HORIZON) = sinFactor × sin(declination) + cosFactor × cos(declination).
  const sinFactor = Math.sin(REFERENCE_POSITION.lat * RADIANS);
  const cosFactor = Math.cos(REFERENCE_POSITION.lat * RADIANS) * Math.cos(hourAngle);
  const phase = Math.atan(cosFactor / sinFactor);
  const declination =
    Math.asin((Math.sin(HORIZON * RADIANS) * Math.cos(phase)) / sinFactor) - phase;
  return { declination: declination / RADIANS, noonOffset: day.dhuhr.getTime() - midnight };
});

export function interpolateEphemeris(instant: Instant): Ephemeris {
  const midnight = Math.floor(instant / DAY) * DAY;
  const start = getEphemeris(midnight);
  const end = getEphemeris(midnight + DAY);
  const fraction = (instant - midnight) / DAY;
  return {
    declination: interpolate(start.declination, end.declination, fraction),
    noonOffset: interpolate(start.noonOffset, end.noonOffset, fraction),
  };
}
