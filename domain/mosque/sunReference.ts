import { memoize } from '../memoize';
import { createCalculator, type Site } from '../prayer/calculator';
import { interpolate } from '../prayer/interpolate';
import type { CalculatedTime } from '../prayer/methodDay';
import type { Prayer } from '../prayer/prayers';
import { POLAR_FALLBACK_LATITUDE } from '../prayer/sun';
import { DAY, MINUTE } from '../time/instant';
import { offsetAt } from '../time/zone';
import { resolveHalfDay } from './clockTime';
import { type EpochDay, toCivilDate } from './epochDay';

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
  /** So far north or south, in this season, that mosques may keep another latitude's times. */
  isExtreme: boolean;
  /** How far the zone's clocks are ahead of UTC at noon, in minutes. */
  utcOffset: number;
}

export type SunReference = (day: EpochDay) => SunTimes;

/** Interpolation over this span is within a minute of the sun up to 60°. */
const SAMPLE_INTERVAL_DAYS = 8;
const REFERENCE_SETTINGS = {
  method: 'Custom',
  customFajrAngle: 20,
  customIshaAngle: 20,
  highLatRule: 'MiddleOfNight',
} as const;
/** What the Custom method adds to noon and sunset. */
const REFERENCE_MARGIN_MINUTES = 1;
/** Publishers depart from the sun when the day is shorter or longer. */
const ORDINARY_DAYLIGHT_MINUTES = { min: 5 * 60, max: 18.5 * 60 };

export function createSunReference(site: Site): SunReference {
  const shafi = createCalculator(site, { ...REFERENCE_SETTINGS, asrSchool: 'Shafi' });
  const hanafi = createCalculator(site, { ...REFERENCE_SETTINGS, asrSchool: 'Hanafi' });

  function getUtcOffset(day: EpochDay, minutes: number): number {
    return offsetAt(day * DAY + minutes * MINUTE, site.timezone) / MINUTE;
  }

  const getSample = memoize((day: EpochDay): SunTimes => {
    const date = toCivilDate(day);
    const times = shafi.calculateDay(date);
    const toMinutes = ({ at }: CalculatedTime): number => (at - day * DAY) / MINUTE;
    const daylight = toMinutes(times.maghrib) - toMinutes(times.sunrise);
    const { min, max } = ORDINARY_DAYLIGHT_MINUTES;
    return {
      dawn: toMinutes(times.fajr),
      dusk: toMinutes(times.isha),
      sunrise: toMinutes(times.sunrise),
      noon: toMinutes(times.dhuhr) - REFERENCE_MARGIN_MINUTES,
      shafiAsr: toMinutes(times.asr),
      hanafiAsr: toMinutes(hanafi.calculateDay(date).asr),
      sunset: toMinutes(times.maghrib) - REFERENCE_MARGIN_MINUTES,
      isExtreme: Math.abs(site.lat) > POLAR_FALLBACK_LATITUDE || daylight < min || daylight > max,
      utcOffset: getUtcOffset(day, toMinutes(times.dhuhr)),
    };
  });

  return memoize((day) => {
    const sampleDay = Math.floor(day / SAMPLE_INTERVAL_DAYS) * SAMPLE_INTERVAL_DAYS;
    const before = getSample(sampleDay);
    const after = getSample(sampleDay + SAMPLE_INTERVAL_DAYS);
    const fraction = (day - sampleDay) / SAMPLE_INTERVAL_DAYS;
    const noon = interpolate(before.noon, after.noon, fraction);
    return {
      dawn: Math.min(before.dawn, after.dawn),
      dusk: Math.max(before.dusk, after.dusk),
      sunrise: interpolate(before.sunrise, after.sunrise, fraction),
      noon,
      shafiAsr: interpolate(before.shafiAsr, after.shafiAsr, fraction),
      hanafiAsr: interpolate(before.hanafiAsr, after.hanafiAsr, fraction),
      sunset: interpolate(before.sunset, after.sunset, fraction),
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
