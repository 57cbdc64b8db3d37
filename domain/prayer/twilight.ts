import { type Instant, MINUTE } from '../time/instant';
import { interpolate } from './interpolate';
import type { CalculatedTime } from './methodDay';
import {
  type DayContext,
  getNightLength,
  getNightShareLimit,
  offsetIntoNight,
  type TwilightPrayer,
} from './night';
import { getSeasonalTwilight } from './seasonalTwilight';
import { SUMMER_RULES } from './summer/rules';

/** From this latitude the Moonsighting Committee allows twilight a seventh of the night. */
const MOONSIGHTING_SEVENTH_LATITUDE = 55;

function applyLimit(
  prayer: TwilightPrayer,
  time: Instant | null,
  limit: CalculatedTime,
): CalculatedTime {
  if (time === null) return limit;
  const isWithinLimit = prayer === 'fajr' ? time >= limit.at : time <= limit.at;
  return isWithinLimit ? { at: time, basis: 'method' } : limit;
}

function calculateAngleTwilight(prayer: TwilightPrayer, day: DayContext): CalculatedTime {
  const { summerRule } = day.method;
  const time = day.sun[prayer];
  const usesSummerRule = summerRule && day.highLatRule === 'TwilightAngle';
  const getLimit = usesSummerRule ? SUMMER_RULES[summerRule] : getNightShareLimit;
  const limit = getLimit(prayer, day);
  if (limit === null && time !== null) return { at: time, basis: 'method' };
  const at = limit ?? getNightShareLimit(prayer, day);
  return applyLimit(prayer, time, { at, basis: 'highLatitude' });
}

function calculateMoonsightingTwilight(prayer: TwilightPrayer, day: DayContext): CalculatedTime {
  const { sun } = day;
  const { lat } = sun.position;
  const curve = offsetIntoNight(prayer, sun, getSeasonalTwilight(prayer, sun.midnight, lat));
  const time = applyLimit(prayer, sun[prayer], { at: curve, basis: 'method' });
  if (lat < MOONSIGHTING_SEVENTH_LATITUDE) return time;
  const seventh = offsetIntoNight(prayer, sun, getNightLength(day) / 7);
  return applyLimit(prayer, time.at, { at: seventh, basis: 'highLatitude' });
}

function interpolateHalfMonths(values: readonly number[], midnight: Instant): number {
  const date = new Date(midnight);
  const getStart = (index: number): Instant =>
    Date.UTC(date.getUTCFullYear(), Math.floor(index / 2), index % 2 === 0 ? 1 : 16);
  const index = 2 * date.getUTCMonth() + (date.getUTCDate() < 16 ? 0 : 1);
  const fraction = (midnight - getStart(index)) / (getStart(index + 1) - getStart(index));
  return interpolate(values[index] ?? 0, values[(index + 1) % values.length] ?? 0, fraction);
}

/** Fajr or Isha, unrounded and with no margin. */
export function calculateTwilight(prayer: TwilightPrayer, day: DayContext): CalculatedTime {
  const twilight = day.method[prayer];
  if ('angle' in twilight) return calculateAngleTwilight(prayer, day);
  if ('seasonalAngle' in twilight) return calculateMoonsightingTwilight(prayer, day);

  const offsetBy = (minutes: number): Instant => offsetIntoNight(prayer, day.sun, minutes * MINUTE);
  if ('minutesByHalfMonth' in twilight) {
    const minutes = interpolateHalfMonths(twilight.minutesByHalfMonth, day.sun.midnight);
    return { at: offsetBy(minutes), basis: 'method' };
  }
  return twilight.inRamadan && day.isRamadan()
    ? { at: offsetBy(twilight.inRamadan), basis: 'ramadan' }
    : { at: offsetBy(twilight.minutes), basis: 'method' };
}
