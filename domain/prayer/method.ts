import { clamp, type Range } from '../range';
import { type Instant, MINUTE } from '../time/instant';
import { type Prayer, PRAYERS } from './prayers';

/** How a method defines Fajr before sunrise, or Isha after sunset. Angles are below the horizon. */
export type Twilight =
  | { angle: number }
  /** The shorter of this angle and the Moonsighting Committee's seasonal curve. */
  | { seasonalAngle: number }
  | { minutes: number; inRamadan?: number }
  /** Minutes on the 1st and the 16th of each month, from January. */
  | { minutesByHalfMonth: readonly number[] };

export type SummerRuleId =
  'diyanet' | 'dutch' | 'belgian' | 'french' | 'norwegian' | 'moscow' | 'tatar';

/** Minutes added to Fajr, sunrise, Dhuhr, Asr, Maghrib and Isha. */
type Margins = readonly [number, number, number, number, number, number];

export interface Method {
  fajr: Twilight;
  isha: Twilight;
  maghribAngle?: number;
  margins?: Margins;
  /** Minutes added to Dhuhr's margin between two dates, written MM-DD and both included. */
  summerDhuhr?: { from: string; to: string; minutes: number };
  roundsUp?: boolean;
  /** Degrees by which the horizon is lowered, per square root of the elevation in metres. */
  horizonDip?: number;
  /** The same for the Fajr and Isha angles. */
  twilightDip?: number;
  /** All six times use the sun's position at 0h UT. */
  fixedSun?: boolean;
  /** Minutes from Dhuhr within which sunrise and Maghrib are kept, margins included. */
  halfDayMinutes?: Range;
  /** The publisher's own high-latitude rule. It takes the place of `TwilightAngle`. */
  summerRule?: SummerRuleId;
}

/** 0 for a twilight that is given in minutes. */
export function getTwilightAngle(twilight: Twilight): number {
  if ('angle' in twilight) return twilight.angle;
  return 'seasonalAngle' in twilight ? twilight.seasonalAngle : 0;
}

/** High-latitude rules limit only a twilight that is a plain angle. */
export function usesHighLatRule({ fajr, isha }: Method): boolean {
  return 'angle' in fajr || 'angle' in isha;
}

/** In milliseconds. */
export function getMargin(method: Method, prayer: Prayer): number {
  return (method.margins?.[PRAYERS.indexOf(prayer)] ?? 0) * MINUTE;
}

/** Applies `halfDayMinutes` to `time`. `time`, `noon` and the result exclude the margins. */
export function limitHalfDay(
  method: Method,
  prayer: 'sunrise' | 'maghrib',
  time: Instant,
  noon: Instant,
): Instant {
  if (!method.halfDayMinutes) return time;
  const { min, max } = method.halfDayMinutes;
  const origin = noon + getMargin(method, 'dhuhr') - getMargin(method, prayer);
  return prayer === 'sunrise'
    ? clamp(time, { min: origin - max * MINUTE, max: origin - min * MINUTE })
    : clamp(time, { min: origin + min * MINUTE, max: origin + max * MINUTE });
}
