import {
  CalculationParameters,
  Coordinates,
  HighLatitudeRule,
  Madhab,
  PrayerTimes,
  Rounding,
} from 'adhan';
import type { Position } from '../places/place';
import { type CivilDate, partsOf } from '../time/civilDate';
import { DAY, type Instant } from '../time/instant';
import type { AsrSchool, HighLatRule } from './conventions';
import type { Method } from './methods';
import type { Prayer } from './prayers';

export interface Convention {
  method: Method;
  asrSchool: AsrSchool;
  highLatRule: HighLatRule;
}

/** Unrounded times with no margins. Asr can be NaN or out of order when the sun barely rises. */
export interface SunDay extends Record<Prayer | 'sunset', Instant> {
  /** The sun does not rise or does not set, so the times are those of the polar stand-in. */
  polar: boolean;
  /** adhan's sunrise at the true latitude, even if `polar` is true. NaN if adhan finds none. */
  rawSunrise: Instant;
  /** The largest share of the night that the high-latitude rule gives to each twilight. */
  nightShare: { fajr: number; isha: number };
}

/** The sun rises and sets here on every day of the year. */
const POLAR_STAND_IN_LATITUDE = 64;

const RULES = {
  TwilightAngle: HighLatitudeRule.TwilightAngle,
  SeventhOfNight: HighLatitudeRule.SeventhOfTheNight,
  MiddleOfNight: HighLatitudeRule.MiddleOfTheNight,
} as const;

function parametersFor({ method, asrSchool, highLatRule }: Convention): CalculationParameters {
  const parameters = new CalculationParameters(
    method.seasonal ? 'MoonsightingCommittee' : 'Other',
    method.fajrAngle,
    'angle' in method.isha ? method.isha.angle : 0,
    'minutes' in method.isha ? method.isha.minutes : 0,
    method.maghribAngle,
  );
  parameters.madhab = Madhab[asrSchool];
  parameters.highLatitudeRule = RULES[method.seasonal ? 'SeventhOfNight' : highLatRule];
  parameters.rounding = Rounding.None;
  return parameters;
}

/** When the sun only grazes the horizon, adhan's answer can land on the wrong side of noon. */
function risesAndSets({ sunrise, dhuhr, sunset }: PrayerTimes): boolean {
  return [+dhuhr - +sunrise, +sunset - +dhuhr].every((span) => span > 0 && span < DAY / 2);
}

/** The app's only use of adhan. `date` is the day by local solar time. */
export function calculateSunDay(
  date: CivilDate,
  { lat, lng }: Position,
  convention: Convention,
): SunDay {
  const { year, month, day } = partsOf(date);
  // adhan reads the day through the device's local getters.
  const localNoon = new Date(year, month - 1, day, 12);
  const parameters = parametersFor(convention);
  const at = (latitude: number): PrayerTimes =>
    new PrayerTimes(new Coordinates(latitude, lng), localNoon, parameters);

  const real = at(lat);
  const polar = !risesAndSets(real);
  const times = polar ? at(Math.sign(lat) * POLAR_STAND_IN_LATITUDE) : real;

  const sunrise = times.sunrise.getTime();
  const sunset = times.sunset.getTime();
  const nightShare = parameters.nightPortions();
  // On the eve of the midnight sun adhan has no next sunrise to measure the night by.
  const night = DAY - (sunset - sunrise);
  return {
    fajr: times.fajr.getTime() || sunrise - night * nightShare.fajr,
    sunrise,
    dhuhr: times.dhuhr.getTime(),
    asr: times.asr.getTime(),
    sunset,
    maghrib: times.maghrib.getTime(),
    isha: times.isha.getTime() || sunset + night * nightShare.isha,
    polar,
    rawSunrise: real.sunrise.getTime(),
    nightShare,
  };
}
