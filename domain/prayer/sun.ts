import { CalculationParameters, Madhab } from 'adhan';
import { RADIANS } from '../places/geometry';
import type { Position } from '../places/place';
import { DAY, type Instant } from '../time/instant';
import type { AsrSchool, HighLatRule } from './conventions';
import { calculateAdhanDay, getEphemeris, HORIZON } from './ephemeris';
import { getTwilightAngle, type Method } from './method';
import {
  createFixedSunPath,
  createMovingSunPath,
  EVENING,
  getHighestAltitude,
  getLowestAltitude,
  MORNING,
  type SunPath,
} from './sunPath';

export interface Convention {
  method: Method;
  asrSchool: AsrSchool;
  highLatRule: HighLatRule;
}

/** The sun's altitude at each event, in degrees. */
type Altitudes = Record<'fajr' | 'horizon' | 'maghrib' | 'isha', number>;

/** Unrounded times with no margins. Null where the sun does not reach the altitude. */
interface SunTimes {
  fajr: Instant | null;
  sunrise: Instant | null;
  noon: Instant;
  asr: Instant | null;
  sunset: Instant | null;
  maghrib: Instant | null;
  isha: Instant | null;
}

export interface SunDay extends SunTimes {
  sunrise: Instant;
  sunset: Instant;
  /** 0h UT of the date by local solar time. */
  midnight: Instant;
  /** Where the times were calculated. */
  position: Position;
  /** The sun does not rise or does not set, so `position` is at `POLAR_FALLBACK_LATITUDE`. */
  polar: boolean;
}

/** The sun rises and sets here on every day of the year. */
export const POLAR_FALLBACK_LATITUDE = 64;

/** The sun grazes an altitude unless it sinks this many degrees below it. */
const GRAZING_DEGREES = 4;

/** The test for grazing needs only a rough declination, so days share one sample. */
const GRAZING_SAMPLE_INTERVAL = 4 * DAY;

/** A sun that rises no higher than this grazes the altitude of Asr. */
const GRAZING_NOON_ALTITUDE = 12;

/** Nearer the equator than this, the sun grazes no altitude that a method can ask for. */
const MIN_GRAZING_LATITUDE = 41;

/** Below this noon altitude a shadow is 29 times its object's height, and cannot time Asr. */
const MIN_SHADOW_ALTITUDE = 2;

const SHADOW_LENGTHS = { Shafi: 1, Hanafi: 2 } as const;

function getAltitudes(method: Method, elevation: number): Altitudes {
  const horizon = HORIZON - (method.horizonDip ?? 0) * Math.sqrt(elevation);
  const twilightDip = (method.twilightDip ?? 0) * Math.sqrt(elevation);
  return {
    fajr: -getTwilightAngle(method.fajr) - twilightDip,
    horizon,
    maghrib: method.maghribAngle === undefined ? horizon : -method.maghribAngle,
    isha: -getTwilightAngle(method.isha) - twilightDip,
  };
}

/** adhan corrects each time with a single Newton step, which diverges at a grazed altitude. */
function isGrazingDay(midnight: Instant, lat: number, altitudes: Altitudes): boolean {
  if (Math.abs(lat) < MIN_GRAZING_LATITUDE) return false;
  const sampleDay = Math.round(midnight / GRAZING_SAMPLE_INTERVAL) * GRAZING_SAMPLE_INTERVAL;
  const { declination } = getEphemeris(sampleDay);
  const deepest = Math.min(...Object.values(altitudes));
  return (
    getLowestAltitude(lat, declination) > deepest - GRAZING_DEGREES ||
    getHighestAltitude(lat, declination) < GRAZING_NOON_ALTITUDE
  );
}

function getAdhanTimes(
  midnight: Instant,
  position: Position,
  { fajr, horizon, maghrib, isha }: Altitudes,
  asrSchool: AsrSchool,
): SunTimes {
  const parameters = new CalculationParameters('Other', -fajr, -isha, 0, -maghrib);
  parameters.madhab = Madhab[asrSchool];
  const day = calculateAdhanDay(midnight, position, parameters);
  const times = {
    fajr: day.fajr.getTime(),
    sunrise: day.sunrise.getTime(),
    noon: day.dhuhr.getTime(),
    asr: day.asr.getTime(),
    sunset: day.sunset.getTime(),
    maghrib: day.maghrib.getTime(),
    isha: day.isha.getTime(),
  };
  if (horizon === HORIZON) return times;
  // adhan's horizon is a constant, so a lower one is requested as a twilight angle.
  const horizonParameters = new CalculationParameters('Other', -horizon, -horizon);
  const lowered = calculateAdhanDay(midnight, position, horizonParameters);
  return { ...times, sunrise: lowered.fajr.getTime(), sunset: lowered.isha.getTime() };
}

function findAsr(path: SunPath, asrSchool: AsrSchool): Instant | null {
  if (path.noonAltitude < MIN_SHADOW_ALTITUDE) return null;
  const shadowLength = SHADOW_LENGTHS[asrSchool] + 1 / Math.tan(path.noonAltitude * RADIANS);
  return path.findCrossing(Math.atan(1 / shadowLength) / RADIANS, EVENING);
}

function getPathTimes(path: SunPath, altitudes: Altitudes, asrSchool: AsrSchool): SunTimes {
  return {
    fajr: path.findCrossing(altitudes.fajr, MORNING),
    sunrise: path.findCrossing(altitudes.horizon, MORNING),
    noon: path.noon,
    asr: findAsr(path, asrSchool),
    sunset: path.findCrossing(altitudes.horizon, EVENING),
    maghrib: path.findCrossing(altitudes.maghrib, EVENING),
    isha: path.findCrossing(altitudes.isha, EVENING),
  };
}

function calculateSunTimes(
  midnight: Instant,
  position: Position,
  elevation: number,
  { method, asrSchool }: Convention,
): SunTimes {
  const altitudes = getAltitudes(method, elevation);
  if (method.fixedSun) {
    return getPathTimes(createFixedSunPath(midnight, position), altitudes, asrSchool);
  }
  if (isGrazingDay(midnight, position.lat, altitudes)) {
    return getPathTimes(createMovingSunPath(midnight, position), altitudes, asrSchool);
  }
  return getAdhanTimes(midnight, position, altitudes, asrSchool);
}

/** `midnight` is 0h UT of the date by local solar time, and `elevation` is in metres. */
export function calculateSunDay(
  midnight: Instant,
  position: Position,
  elevation: number,
  convention: Convention,
): SunDay {
  const times = calculateSunTimes(midnight, position, elevation, convention);
  const { sunrise, sunset } = times;
  if (sunrise !== null && sunset !== null) {
    return { ...times, sunrise, sunset, midnight, position, polar: false };
  }
  const fallback = { lat: Math.sign(position.lat) * POLAR_FALLBACK_LATITUDE, lng: position.lng };
  return { ...calculateSunDay(midnight, fallback, 0, convention), polar: true };
}
