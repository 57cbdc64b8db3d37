import type { Range } from '../../range';
import { DAY, HOUR, MINUTE } from '../../time/instant';

/** A time in Central European Summer Time, as milliseconds from 0h UT. */
export function convertSummerClock(hour: number, minute: number): number {
  return (hour - 2) * HOUR + minute * MINUTE;
}

/**
 * Milliseconds to add to a national clock time at `lng`. It is 0 within the country's `longitudes`.
 * For a method chosen abroad, it follows the sun in steps of the country's width.
 */
export function getClockShift(lng: number, longitudes: Range): number {
  const width = longitudes.max - longitudes.min;
  const stepCount = Math.floor((lng - longitudes.min) / width);
  return -((stepCount * width) / 360) * DAY;
}
