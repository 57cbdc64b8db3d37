import type { Prayer } from '../prayer/prayers';
import type { SunTimes } from './sunReference';

/** Returns the minutes by which a time lies outside its prayer's range: 0 or less if inside. */
type ExcessFunctions = Record<Prayer, (utcMinutes: number, sun: SunTimes) => number>;

/** How far the times of a lower latitude can be from the sun's. */
const EXTREME_TOLERANCE_MINUTES = 150;

function getExcess(value: number, min: number, max: number): number {
  return Math.max(min - value, value - max);
}

/** The ranges span the margins, fixed intervals and Shia Maghrib that publishers use. */
const START_EXCESS: ExcessFunctions = {
  fajr: (minutes, { dawn, sunrise }) =>
    getExcess(minutes, Math.min(dawn, sunrise - 90) - 15, sunrise - 40),
  sunrise: (minutes, { sunrise }) => getExcess(minutes - sunrise, -18, 5),
  dhuhr: (minutes, { noon }) => getExcess(minutes - noon, -5, 20),
  asr: (minutes, { shafiAsr, hanafiAsr }) =>
    Math.min(getExcess(minutes - shafiAsr, -10, 20), getExcess(minutes - hanafiAsr, -10, 20)),
  maghrib: (minutes, { sunset }) => getExcess(minutes - sunset, -5, 35),
  isha: (minutes, { sunset, dusk }) =>
    getExcess(minutes, sunset + 40, Math.max(dusk, sunset + 120) + 15),
};

const CONGREGATION_EXCESS: ExcessFunctions = {
  ...START_EXCESS,
  fajr: (minutes, { dawn, sunrise }) => getExcess(minutes, dawn - 15, sunrise),
  dhuhr: (minutes, { noon, hanafiAsr }) =>
    getExcess(minutes, noon - 5, Math.min(hanafiAsr, noon + 180)),
  asr: (minutes, { shafiAsr, sunset }) => getExcess(minutes, shafiAsr - 10, sunset - 10),
  isha: (minutes, { sunset }) => getExcess(minutes, sunset + 40, Infinity),
};

/** Whether a publisher could give `utcMinutes` as the start of `prayer`. */
export function isPlausibleStart(utcMinutes: number, prayer: Prayer, sun: SunTimes): boolean {
  const tolerance = sun.isExtreme && prayer !== 'dhuhr' ? EXTREME_TOLERANCE_MINUTES : 0;
  return START_EXCESS[prayer](utcMinutes, sun) <= tolerance;
}

/** Like `isPlausibleStart`, but with no allowance for another latitude's times. */
export function followsSun(utcMinutes: number, prayer: Prayer, sun: SunTimes): boolean {
  return START_EXCESS[prayer](utcMinutes, sun) <= 0;
}

/** Whether `utcMinutes` lies in the part of the day in which mosques pray `prayer`. */
export function isPlausibleCongregation(
  utcMinutes: number,
  prayer: Prayer,
  sun: SunTimes,
): boolean {
  return CONGREGATION_EXCESS[prayer](utcMinutes, sun) <= 0;
}
