import { DAY, HOUR, type Instant, MINUTE } from '../time/instant';
import type { Basis, CalculatedTime, MethodDay } from './methodDay';

/** A time this close to Dhuhr cannot meet an adjacent day's, which then need not be calculated. */
const ADJACENT_DAY_THRESHOLD = 10.5 * HOUR;

function moveTime(time: CalculatedTime, at: Instant, basis: Basis): CalculatedTime {
  if (at === time.at) return time;
  return { at, basis: time.basis === 'polar' ? 'polar' : basis };
}

/** Leaves a minute for Asr on a day shorter than the method's margins. */
function getOrderedMaghrib({ dhuhr, maghrib }: MethodDay): Instant {
  return Math.max(maghrib.at, dhuhr.at + 2 * MINUTE);
}

/**
 * The times of the day at `midnight` in strict order, with Isha before the next Fajr. Only a time
 * that is out of order moves, and Maghrib never moves earlier.
 */
export function enforcePrayerOrder(
  midnight: Instant,
  getMethodDay: (midnight: Instant) => MethodDay,
): MethodDay {
  /** Leaves a minute for Isha in a night shorter than the method's margins. */
  function getOrderedFajr(date: Instant): Instant {
    const { fajr, sunrise, dhuhr } = getMethodDay(date);
    const time = Math.min(fajr.at, sunrise.at - MINUTE);
    if (dhuhr.at - time < ADJACENT_DAY_THRESHOLD) return time;
    return Math.max(time, getOrderedMaghrib(getMethodDay(date - DAY)) + 2 * MINUTE);
  }

  const today = getMethodDay(midnight);
  const dhuhr = today.dhuhr.at;
  const fajr = getOrderedFajr(midnight);
  const sunrise = Math.min(Math.max(today.sunrise.at, fajr + MINUTE), dhuhr - MINUTE);
  const maghrib = getOrderedMaghrib(today);
  const asr = Math.min(Math.max(today.asr.at, dhuhr + MINUTE), maghrib - MINUTE);
  let isha = Math.max(today.isha.at, maghrib + MINUTE);
  if (isha - dhuhr >= ADJACENT_DAY_THRESHOLD) {
    isha = Math.min(isha, getOrderedFajr(midnight + DAY) - MINUTE);
  }
  return {
    fajr: moveTime(today.fajr, fajr, 'highLatitude'),
    sunrise: moveTime(today.sunrise, sunrise, 'polar'),
    dhuhr: today.dhuhr,
    asr: moveTime(today.asr, asr, 'polar'),
    maghrib: moveTime(today.maghrib, maghrib, 'polar'),
    isha: moveTime(today.isha, isha, 'highLatitude'),
  };
}
