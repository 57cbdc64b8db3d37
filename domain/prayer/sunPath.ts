import { RADIANS } from '../places/geometry';
import type { Position } from '../places/place';
import { clamp } from '../range';
import { DAY, type Instant } from '../time/instant';
import { getEphemeris, interpolateEphemeris } from './ephemeris';

/** The side of noon, as the sign of the hour angle. */
export const MORNING = -1;
export const EVENING = 1;
export type Side = typeof MORNING | typeof EVENING;

const COSINE = { min: -1, max: 1 };
const ITERATION_COUNT = 4;

/** The sun's course over one day at one position. Angles are in degrees. */
export interface SunPath {
  noon: Instant;
  noonAltitude: number;
  /** Null if the sun does not cross `altitude` on that side of noon. */
  findCrossing(altitude: number, side: Side): Instant | null;
}

export function getHighestAltitude(lat: number, declination: number): number {
  return 90 - Math.abs(lat - declination);
}

export function getLowestAltitude(lat: number, declination: number): number {
  return Math.abs(lat + declination) - 90;
}

/** Milliseconds between noon and `altitude`, clamped to the range from 0 to 12 hours. */
function getTimeFromNoon(lat: number, declination: number, altitude: number): number {
  const cosHourAngle =
    (Math.sin(altitude * RADIANS) - Math.sin(lat * RADIANS) * Math.sin(declination * RADIANS)) /
    (Math.cos(lat * RADIANS) * Math.cos(declination * RADIANS));
  return (Math.acos(clamp(cosHourAngle, COSINE)) / (2 * Math.PI)) * DAY;
}

/** 00:00 by mean solar time at `lng`, on the date that starts at `midnight` UT. */
export function getMeanMidnight(midnight: Instant, lng: number): Instant {
  return midnight - (lng / 360) * DAY;
}

/** Finds crossings by fixed-point iteration, which stays between noon and solar midnight. */
export function createMovingSunPath(midnight: Instant, { lat, lng }: Position): SunPath {
  const getDeclination = (instant: Instant): number => interpolateEphemeris(instant).declination;
  const meanNoon = getMeanMidnight(midnight, lng) + DAY / 2;
  const noon = meanNoon + interpolateEphemeris(meanNoon).noonOffset;
  const noonAltitude = getHighestAltitude(lat, getDeclination(noon));
  function findCrossing(altitude: number, side: Side): Instant | null {
    const lowestAltitude = getLowestAltitude(lat, getDeclination(noon + (side * DAY) / 2));
    if (altitude <= lowestAltitude || altitude >= noonAltitude) return null;
    let crossing = noon;
    for (let iteration = 0; iteration < ITERATION_COUNT; iteration++) {
      crossing = noon + side * getTimeFromNoon(lat, getDeclination(crossing), altitude);
    }
    return crossing;
  }
  return { noon, noonAltitude, findCrossing };
}

/** Keeps the declination and the equation of time of 0h UT for the whole day, as Diyanet does. */
export function createFixedSunPath(midnight: Instant, { lat, lng }: Position): SunPath {
  const { declination, noonOffset } = getEphemeris(midnight);
  const noon = getMeanMidnight(midnight, lng) + DAY / 2 + noonOffset;
  const noonAltitude = getHighestAltitude(lat, declination);
  function findCrossing(altitude: number, side: Side): Instant | null {
    if (altitude <= getLowestAltitude(lat, declination) || altitude >= noonAltitude) return null;
    return noon + side * getTimeFromNoon(lat, declination, altitude);
  }
  return { noon, noonAltitude, findCrossing };
}
