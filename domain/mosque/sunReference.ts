import { memoize } from '../memoize';
import { createCalculator, type Site } from '../prayer/calculator';
import type { Prayer } from '../prayer/prayers';
import { calculateSunDay } from '../prayer/sun';
import { utcDateOf } from '../time/civilDate';
import { DAY, MINUTE } from '../time/instant';
import { offsetAt } from '../time/zone';
import { resolveHalfDay } from './clockTime';

/** Days since 1970-01-01. */
export type EpochDay = number;

/** The sun on one day with no method's margins, in minutes from that day's UTC midnight. */
export interface SunTimes {
  /** The earliest Fajr and the latest Isha that a twilight angle in use gives. */
  dawn: number;
  dusk: number;
  sunrise: number;
  noon: number;
  shafiAsr: number;
  hanafiAsr: number;
  sunset: number;
  /** The day or the night is so short that mosques follow another place's times. */
  isExtreme: boolean;
  /** How far the zone's clocks are ahead of UTC at noon, in minutes. */
  utcOffset: number;
}

export type SunReference = (day: EpochDay) => SunTimes;

/** Interpolation over this span is within a minute of the sun up to 60°. */
const SAMPLE_INTERVAL_DAYS = 8;
const DEEPEST_TWILIGHT_ANGLE = 20;
const ORDINARY_DAYLIGHT_MINUTES = { min: 4 * 60, max: 20 * 60 };

export function createSunReference(site: Site): SunReference {
  const convention = createCalculator(site, {
    method: 'Custom',
    customFajrAngle: DEEPEST_TWILIGHT_ANGLE,
    customIshaAngle: DEEPEST_TWILIGHT_ANGLE,
    asrSchool: 'Shafi',
    highLatRule: 'MiddleOfNight',
  });

  function getUtcOffset(day: EpochDay, minutes: number): number {
    return offsetAt(day * DAY + minutes * MINUTE, site.timezone) / MINUTE;
  }

  const getSample = memoize((day: EpochDay): SunTimes => {
    const date = utcDateOf(day * DAY);
    const sun = calculateSunDay(date, site, convention);
    const hanafi = calculateSunDay(date, site, { ...convention, asrSchool: 'Hanafi' });
    const toMinutes = (at: number): number => (at - day * DAY) / MINUTE;
    const daylight = (sun.sunset - sun.sunrise) / MINUTE;
    const { min, max } = ORDINARY_DAYLIGHT_MINUTES;
    return {
      dawn: toMinutes(sun.fajr),
      dusk: toMinutes(sun.isha),
      sunrise: toMinutes(sun.sunrise),
      noon: toMinutes(sun.dhuhr),
      shafiAsr: toMinutes(sun.asr),
      hanafiAsr: toMinutes(hanafi.asr),
      sunset: toMinutes(sun.sunset),
      isExtreme: sun.polar || daylight < min || daylight > max,
      utcOffset: getUtcOffset(day, toMinutes(sun.dhuhr)),
    };
  });

  return memoize((day) => {
    const sampleDay = Math.floor(day / SAMPLE_INTERVAL_DAYS) * SAMPLE_INTERVAL_DAYS;
    const before = getSample(sampleDay);
    const after = getSample(sampleDay + SAMPLE_INTERVAL_DAYS);
    const fraction = (day - sampleDay) / SAMPLE_INTERVAL_DAYS;
    const interpolate = (from: number, to: number): number => from + (to - from) * fraction;
    const noon = interpolate(before.noon, after.noon);
    return {
      dawn: Math.min(before.dawn, after.dawn),
      dusk: Math.max(before.dusk, after.dusk),
      sunrise: interpolate(before.sunrise, after.sunrise),
      noon,
      shafiAsr: interpolate(before.shafiAsr, after.shafiAsr),
      hanafiAsr: interpolate(before.hanafiAsr, after.hanafiAsr),
      sunset: interpolate(before.sunset, after.sunset),
      isExtreme: before.isExtreme || after.isExtreme,
      utcOffset: before.utcOffset === after.utcOffset ? before.utcOffset : getUtcOffset(day, noon),
    };
  });
}

const SOLAR_EVENTS = {
  fajr: 'sunrise',
  sunrise: 'sunrise',
  dhuhr: 'noon',
  asr: 'shafiAsr',
  maghrib: 'sunset',
  isha: 'sunset',
} as const;

/** Returns the time of the solar event that `prayer` moves with. */
export function getSolarEvent(prayer: Prayer, sun: SunTimes): number {
  return sun[SOLAR_EVENTS[prayer]];
}

/** Converts a 12-hour or 24-hour clock reading of `prayer` to minutes from UTC midnight. */
export function toUtcMinutes(clockMinutes: number, prayer: Prayer, sun: SunTimes): number {
  return resolveHalfDay(clockMinutes - sun.utcOffset, getSolarEvent(prayer, sun));
}

function isBetween(value: number, min: number, max: number): boolean {
  return value >= min && value <= max;
}

/** The ranges span the margins, fixed intervals and Shia Maghrib that publishers use. */
const START_TESTS: Record<Prayer, (minutes: number, sun: SunTimes) => boolean> = {
  fajr: (minutes, { dawn, sunrise }) =>
    isBetween(minutes, Math.min(dawn, sunrise - 90) - 15, sunrise - 40),
  sunrise: (minutes, { sunrise }) => isBetween(minutes - sunrise, -18, 5),
  dhuhr: (minutes, { noon }) => isBetween(minutes - noon, -5, 20),
  asr: (minutes, { shafiAsr, hanafiAsr }) =>
    isBetween(minutes - shafiAsr, -10, 20) || isBetween(minutes - hanafiAsr, -10, 20),
  maghrib: (minutes, { sunset }) => isBetween(minutes - sunset, -5, 35),
  isha: (minutes, { sunset, dusk }) =>
    isBetween(minutes, sunset + 40, Math.max(dusk, sunset + 120) + 15),
};

/** Whether a publisher could give `utcMinutes` as the start of `prayer`. */
export function isPlausibleStart(utcMinutes: number, prayer: Prayer, sun: SunTimes): boolean {
  return (sun.isExtreme && prayer !== 'dhuhr') || START_TESTS[prayer](utcMinutes, sun);
}

const CONGREGATION_TESTS: typeof START_TESTS = {
  fajr: (minutes, { dawn, sunrise }) => isBetween(minutes, dawn - 15, sunrise),
  sunrise: () => false,
  dhuhr: (minutes, { noon, hanafiAsr }) =>
    isBetween(minutes, noon - 5, Math.min(hanafiAsr, noon + 180)),
  asr: (minutes, { shafiAsr, sunset }) => isBetween(minutes, shafiAsr - 10, sunset - 10),
  maghrib: (minutes, { sunset }) => isBetween(minutes - sunset, -5, 45),
  isha: (minutes, { sunset }) => minutes > sunset + 40,
};

/** Whether `utcMinutes` lies in the part of the day in which mosques pray `prayer`. */
export function isPlausibleCongregation(
  utcMinutes: number,
  prayer: Prayer,
  sun: SunTimes,
): boolean {
  return CONGREGATION_TESTS[prayer](utcMinutes, sun);
}
