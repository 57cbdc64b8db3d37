import { clamp } from '../../range';
import { DAY, type Instant, MINUTE } from '../../time/instant';
import { HORIZON } from '../ephemeris';
import type { SummerRuleId } from '../method';
import {
  type DayContext,
  getNightLength,
  getNightShareLimit,
  offsetIntoNight,
  type TwilightLimit,
  type TwilightPrayer,
} from '../night';
import { createFixedSunPath, getMeanMidnight, MORNING } from '../sunPath';
import { convertSummerClock, getClockShift } from './clock';
import { getDiyanetLimit } from './diyanet';
import { getNorwegianLimit } from './norwegian';

const DUTCH_LONGITUDES = { min: 3, max: 8 };
const BRUSSELS_LONGITUDE = 4.35;

/** EMB's reference is 45° N. A quarter of a degree more reproduces its June times. */
const BELGIAN_REFERENCE = { position: { lat: 45.25, lng: 0 }, fajr: 18, isha: 17 } as const;

/** VIN: 03:30 and 23:30 in the whole country. */
function getDutchLimit(prayer: TwilightPrayer, { sun }: DayContext): Instant {
  const clock = prayer === 'fajr' ? convertSummerClock(3, 30) : convertSummerClock(23, 30);
  return sun.midnight + clock + getClockShift(sun.position.lng, DUTCH_LONGITUDES);
}

/**
 * EMB: a clock time in Brussels, unless the twilight's share of the night at 45° N reaches further.
 * Other towns are offset from Brussels.
 */
function getBelgianLimit(prayer: TwilightPrayer, day: DayContext): Instant | null {
  const { midnight, position } = day.sun;
  const { noon, findCrossing } = createFixedSunPath(midnight, BELGIAN_REFERENCE.position);
  const sunrise = findCrossing(HORIZON, MORNING);
  const twilight = findCrossing(-BELGIAN_REFERENCE[prayer], MORNING);
  if (sunrise === null || twilight === null) return null;
  const share = (sunrise - twilight) / (DAY - 2 * (noon - sunrise));
  const estimate = offsetIntoNight(prayer, day.sun, share * getNightLength(day));

  const origin = getMeanMidnight(midnight, position.lng - BRUSSELS_LONGITUDE);
  if (prayer === 'fajr') return Math.min(estimate, origin + convertSummerClock(3, 24));
  const isBeforeJuly = new Date(midnight).getUTCMonth() < 6;
  return Math.max(estimate, origin + convertSummerClock(23, isBeforeJuly ? 26 : 33));
}

/** The French 12° timetables keep the true angle all summer. */
function getFrenchLimit(prayer: TwilightPrayer, day: DayContext): Instant {
  return offsetIntoNight(prayer, day.sun, getNightLength(day) / 2);
}

/** DUM RF: Isha is at most 121 minutes after sunset, kept between 0.25 and 0.3 of the night. */
function getMoscowLimit(prayer: TwilightPrayer, day: DayContext): Instant {
  if (prayer === 'fajr') return getNightShareLimit(prayer, day);
  const nightLength = getNightLength(day);
  return day.sun.sunset + clamp(121 * MINUTE, { min: 0.25 * nightLength, max: 0.3 * nightLength });
}

/** DUM RT: fixed intervals in a night with no true Fajr. */
function getTatarLimit(prayer: TwilightPrayer, { sun, nextSun }: DayContext): Instant | null {
  if (prayer === 'fajr') return sun.fajr === null ? sun.sunrise - 120 * MINUTE : null;
  return nextSun.fajr === null ? sun.sunset + 90 * MINUTE : null;
}

export const SUMMER_RULES: Record<SummerRuleId, TwilightLimit> = {
  diyanet: getDiyanetLimit,
  dutch: getDutchLimit,
  belgian: getBelgianLimit,
  french: getFrenchLimit,
  norwegian: getNorwegianLimit,
  moscow: getMoscowLimit,
  tatar: getTatarLimit,
};
