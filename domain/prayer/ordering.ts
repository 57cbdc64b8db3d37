import { type Instant, MINUTE } from '../time/instant';
import type { Basis, MethodDay, Reckoning } from './methodDay';

function moved(time: Reckoning, at: Instant, basis: Basis): Reckoning {
  if (at === time.at) return time;
  return { at, basis: time.basis === 'polar' ? 'polar' : basis };
}

/** Leaves a minute for Asr on a day shorter than the method's margins. */
function maghribOf({ dhuhr, maghrib }: MethodDay): Instant {
  return Math.max(maghrib.at, dhuhr.at + 2 * MINUTE);
}

/** Leaves a minute for Isha in a night shorter than the method's margins. */
function fajrOf({ fajr, sunrise }: MethodDay, eve: MethodDay): Instant {
  return Math.max(Math.min(fajr.at, sunrise.at - MINUTE), maghribOf(eve) + 2 * MINUTE);
}

/**
 * Today's times in strict order, with Isha before tomorrow's Fajr. Only a time that is out of order
 * moves, and Maghrib never moves earlier.
 */
export function inOrder(yesterday: MethodDay, today: MethodDay, tomorrow: MethodDay): MethodDay {
  const dhuhr = today.dhuhr.at;
  const fajr = fajrOf(today, yesterday);
  const sunrise = Math.min(Math.max(today.sunrise.at, fajr + MINUTE), dhuhr - MINUTE);
  const maghrib = maghribOf(today);
  const midAfternoon = Math.floor((dhuhr + maghrib) / 2 / MINUTE) * MINUTE;
  const asr = today.asr.at > dhuhr && today.asr.at < maghrib ? today.asr.at : midAfternoon;
  const isha = Math.min(
    Math.max(today.isha.at, maghrib + MINUTE),
    fajrOf(tomorrow, today) - MINUTE,
  );
  return {
    fajr: moved(today.fajr, fajr, 'highLatitude'),
    sunrise: moved(today.sunrise, sunrise, 'polar'),
    dhuhr: today.dhuhr,
    asr: moved(today.asr, asr, 'polar'),
    maghrib: moved(today.maghrib, maghrib, 'polar'),
    isha: moved(today.isha, isha, 'highLatitude'),
  };
}
