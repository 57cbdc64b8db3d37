import type { Position } from '../../places/place';
import { DAY, type Instant, MINUTE } from '../../time/instant';
import { getEphemeris, HORIZON } from '../ephemeris';
import { interpolate } from '../interpolate';
import { getMargin, getTwilightAngle, limitHalfDay, type Method } from '../method';
import { type DayContext, TWILIGHT_SIDES, type TwilightPrayer } from '../night';
import { createFixedSunPath, EVENING, getLowestAltitude, MORNING } from '../sunPath';
import { findLastDay, findZeroDay, getSeason } from './season';

/** The transition starts when the true time is this far from the estimate. */
const TRANSITION_OFFSET = 20 * MINUTE;

/** Sunrise and Maghrib as Diyanet prints them, unrounded. */
function getDaylight(
  midnight: Instant,
  position: Position,
  method: Method,
): { sunrise: Instant; maghrib: Instant; nightLength: number } {
  const { noon, findCrossing } = createFixedSunPath(midnight, position);
  const trueSunrise = findCrossing(HORIZON, MORNING) ?? noon - DAY / 2;
  const trueSunset = findCrossing(HORIZON, EVENING) ?? noon + DAY / 2;
  const sunrise = limitHalfDay(method, 'sunrise', trueSunrise, noon) + getMargin(method, 'sunrise');
  const maghrib = limitHalfDay(method, 'maghrib', trueSunset, noon) + getMargin(method, 'maghrib');
  return { sunrise, maghrib, nightLength: DAY - (maghrib - sunrise) };
}

/**
 * Diyanet's rule from 44.5° N, after the reconstruction in MelikhanKundakci/prayer-times-research.
 * The gap is the run of days with no true Fajr. Within it, both twilights take a fixed share of the
 * night. On either side, the clock time moves linearly between that estimate and the true time.
 */
export function getDiyanetLimit(prayer: TwilightPrayer, day: DayContext): Instant | null {
  const { method } = day;
  const { midnight, position } = day.sun;
  const { solstice, step } = getSeason(midnight);
  const side = TWILIGHT_SIDES[prayer];

  const findTrueTime = (twilight: TwilightPrayer, date: Instant): Instant | null =>
    createFixedSunPath(date, position).findCrossing(
      -getTwilightAngle(method[twilight]),
      TWILIGHT_SIDES[twilight],
    );
  const isInGap = (date: Instant): boolean =>
    getLowestAltitude(position.lat, getEphemeris(date).declination) >=
    -getTwilightAngle(method.fajr);

  // Isha takes a third of the time from Maghrib to Fajr on the last day before the gap.
  const anchorDay = isInGap(solstice) ? findLastDay(solstice, -DAY, isInGap) - DAY : solstice;
  const anchorFajr = findTrueTime('fajr', anchorDay);
  if (anchorFajr === null) return null;
  const anchor = getDaylight(anchorDay, position, method);
  const ishaShare = (anchorFajr + DAY - anchor.maghrib) / 3 / anchor.nightLength;
  const share = (ishaShare * getTwilightAngle(method[prayer])) / getTwilightAngle(method.isha);

  function estimateTime(date: Instant): Instant {
    const { sunrise, maghrib, nightLength } = getDaylight(date, position, method);
    return prayer === 'fajr' ? sunrise - share * nightLength : maghrib + share * nightLength;
  }
  if (isInGap(midnight)) return estimateTime(midnight);

  const edgeDay = findLastDay(solstice, step, isInGap);
  const edgeClock = estimateTime(edgeDay) - edgeDay;
  const outerClock = edgeClock - side * TRANSITION_OFFSET;
  function getExcess(date: Instant): number {
    const time = findTrueTime(prayer, date);
    return time === null ? Infinity : side * (time - date - outerClock);
  }
  if (getExcess(midnight) <= 0) return null;
  const outerDay = findZeroDay(edgeDay, step, getExcess);
  return midnight + interpolate(edgeClock, outerClock, (midnight - edgeDay) / (outerDay - edgeDay));
}
