import { CalculationParameters } from 'adhan';
import { memoize } from '../memoize';
import { type Instant, MINUTE } from '../time/instant';
import { calculateAdhanDay } from './ephemeris';
import { interpolate } from './interpolate';
import type { TwilightPrayer } from './night';

/** The curves are linear in latitude, so they are read here, where the sun never grazes the horizon. */
const REFERENCE_LATITUDE = 50;
const EQUATOR_TWILIGHT = 75 * MINUTE;

/** The sun never reaches this angle, so adhan returns its seasonal curves alone. */
const UNREACHABLE_ANGLE = 90;

function readCurves(midnight: Instant, lat: number): Record<TwilightPrayer, number> {
  const parameters = new CalculationParameters(
    'MoonsightingCommittee',
    UNREACHABLE_ANGLE,
    UNREACHABLE_ANGLE,
  );
  const { fajr, sunrise, sunset, isha } = calculateAdhanDay(midnight, { lat, lng: 0 }, parameters);
  return { fajr: sunrise.getTime() - fajr.getTime(), isha: isha.getTime() - sunset.getTime() };
}

const getNorthernCurves = memoize((midnight: Instant) => readCurves(midnight, REFERENCE_LATITUDE));
const getSouthernCurves = memoize((midnight: Instant) => readCurves(midnight, -REFERENCE_LATITUDE));

/** The length of the Moonsighting Committee's dawn or dusk, in milliseconds. */
export function getSeasonalTwilight(
  prayer: TwilightPrayer,
  midnight: Instant,
  lat: number,
): number {
  const curves = lat >= 0 ? getNorthernCurves(midnight) : getSouthernCurves(midnight);
  return interpolate(EQUATOR_TWILIGHT, curves[prayer], Math.abs(lat) / REFERENCE_LATITUDE);
}
