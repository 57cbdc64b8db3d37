import { clamp } from '../../range';
import { DAY, type Instant, MINUTE } from '../../time/instant';
import { HORIZON } from '../ephemeris';
import { interpolate } from '../interpolate';
import { getTwilightAngle } from '../method';
import { type DayContext, getNightShareLimit, type TwilightPrayer } from '../night';
import { POLAR_FALLBACK_LATITUDE } from '../sun';
import { createFixedSunPath, EVENING, getMeanMidnight } from '../sunPath';
import { convertSummerClock, getClockShift } from './clock';
import { findZeroDay, getSeason } from './season';

/** South of Norway the nights are too long for the rule's clock times. */
const MIN_LATITUDE = 57.9;

const MIN_DAWN = 61 * MINUTE;
const MIN_DUSK = 45 * MINUTE;

/** Oslo and Bergen lie south of `min`, and Trondheim at `max`. */
const FITTED_LATITUDES = { min: 60.4, max: 63.4 };

/** Fajr's frozen time at those two latitudes, in minutes of mean solar time. */
const FROZEN_FAJR = { spring: [140, 171], autumn: [120, 138] } as const;

/** Isha leaves its angle at this clock time in the whole country. */
const ISHA_RAMP_START = convertSummerClock(22, 0);

const NORWAY_LONGITUDES = { min: 3, max: 33 };

function getEarliestFajr({ sun }: DayContext): Instant {
  const { midnight, position } = sun;
  const [south, north] = FROZEN_FAJR[midnight < getSeason(midnight).solstice ? 'spring' : 'autumn'];
  const { min, max } = FITTED_LATITUDES;
  const fraction = (clamp(position.lat, FITTED_LATITUDES) - min) / (max - min);
  const frozen =
    getMeanMidnight(midnight, position.lng) + interpolate(south, north, fraction) * MINUTE;
  return clamp(sun.sunrise - MIN_DAWN, { min: sun.noon - DAY / 2, max: frozen });
}

function getLatestIsha({ sun, method }: DayContext): Instant | null {
  const { midnight, position } = sun;
  const startClock = ISHA_RAMP_START + getClockShift(position.lng, NORWAY_LONGITUDES);
  function getExcess(date: Instant): number {
    const path = createFixedSunPath(date, position);
    const isha = path.findCrossing(-getTwilightAngle(method.isha), EVENING);
    return isha === null ? Infinity : isha - date - startClock;
  }
  if (getExcess(midnight) <= 0) return null;

  const { solstice, step } = getSeason(midnight);
  const lat = Math.min(position.lat, POLAR_FALLBACK_LATITUDE);
  const solsticePath = createFixedSunPath(solstice, { ...position, lat });
  const solsticeSunset = solsticePath.findCrossing(HORIZON, EVENING);
  if (solsticeSunset === null) return null;
  const solsticeClock = solsticeSunset + MIN_DUSK - solstice;
  const fraction = (midnight - solstice) / (findZeroDay(solstice, step, getExcess) - solstice);
  return Math.max(
    midnight + interpolate(solsticeClock, startClock, fraction),
    sun.sunset + MIN_DUSK,
  );
}

/**
 * Islamic Council of Norway. Fajr freezes at a clock time, and stays an hour before sunrise. Isha's
 * clock time moves linearly to 40 minutes after Maghrib at the solstice, and back.
 */
export function getNorwegianLimit(prayer: TwilightPrayer, day: DayContext): Instant | null {
  if (day.sun.position.lat < MIN_LATITUDE) return getNightShareLimit(prayer, day);
  return prayer === 'fajr' ? getEarliestFajr(day) : getLatestIsha(day);
}
