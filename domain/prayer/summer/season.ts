import { DAY, type Instant } from '../../time/instant';

/** No summer rule reaches further than this from the day that it is measured from. */
const MAX_DAY_COUNT = 128;

/** The half of the year that a day lies in. Days are given as 0h UT. */
export interface Season {
  /** 21 June. */
  solstice: Instant;
  /** One day away from the solstice: negative in spring, positive in autumn. */
  step: number;
}

export function getSeason(midnight: Instant): Season {
  const solstice = Date.UTC(new Date(midnight).getUTCFullYear(), 5, 21);
  return { solstice, step: midnight < solstice ? -DAY : DAY };
}

/**
 * Binary search for the last day, going from `start` by `step`, on which `predicate` holds. Returns
 * `start` if it holds on no later day.
 */
export function findLastDay(
  start: Instant,
  step: number,
  predicate: (midnight: Instant) => boolean,
): Instant {
  let lastDay = start;
  for (let dayCount = MAX_DAY_COUNT / 2; dayCount >= 1; dayCount /= 2) {
    if (predicate(lastDay + dayCount * step)) lastDay += dayCount * step;
  }
  return lastDay;
}

/**
 * The fractional day, going from `start` by `step`, on which `getExcess` falls to zero. It returns
 * Infinity for a day whose twilight lasts all night.
 */
export function findZeroDay(
  start: Instant,
  step: number,
  getExcess: (midnight: Instant) => number,
): Instant {
  const lastDay = findLastDay(start, step, (midnight) => getExcess(midnight) > 0);
  const nextExcess = getExcess(lastDay + step);
  const overshoot = nextExcess / (nextExcess - getExcess(lastDay));
  return lastDay + step * (1 - overshoot);
}
