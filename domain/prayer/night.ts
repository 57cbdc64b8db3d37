import { DAY, type Instant } from '../time/instant';
import type { HighLatRule } from './conventions';
import { getTwilightAngle, type Method } from './method';
import type { SunDay } from './sun';
import { EVENING, MORNING } from './sunPath';

export const TWILIGHT_SIDES = { fajr: MORNING, isha: EVENING } as const;
export type TwilightPrayer = keyof typeof TWILIGHT_SIDES;

/** What one day's Fajr and Isha are calculated from. */
export interface DayContext {
  method: Method;
  highLatRule: HighLatRule;
  sun: SunDay;
  nextSun: SunDay;
  isRamadan(): boolean;
}

/** The earliest Fajr or latest Isha that a rule allows, before margins. Null if it sets none. */
export type TwilightLimit = (prayer: TwilightPrayer, day: DayContext) => Instant | null;

/** Milliseconds from sunset to the next sunrise. */
export function getNightLength({ sun, nextSun }: DayContext): number {
  // On the eve of a polar period and on its last day, the two days are at different latitudes.
  const nextSunrise = sun.polar === nextSun.polar ? nextSun.sunrise : sun.sunrise + DAY;
  return nextSunrise - sun.sunset;
}

/** `duration` before sunrise for Fajr, and after sunset for Isha. */
export function offsetIntoNight(prayer: TwilightPrayer, sun: SunDay, duration: number): Instant {
  return prayer === 'fajr' ? sun.sunrise - duration : sun.sunset + duration;
}

/** The three general high-latitude rules, with adhan's shares of the night. */
export function getNightShareLimit(prayer: TwilightPrayer, day: DayContext): Instant {
  const shares = {
    TwilightAngle: getTwilightAngle(day.method[prayer]) / 60,
    SeventhOfNight: 1 / 7,
    MiddleOfNight: 1 / 2,
  };
  return offsetIntoNight(prayer, day.sun, shares[day.highLatRule] * getNightLength(day));
}
