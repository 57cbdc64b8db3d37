export const MINUTES_PER_HALF_DAY = 720;

/**
 * Hour, separator, minute, seconds and am or pm, with an optional ISO date before them and an
 * optional footnote mark or bracketed remark after them.
 */
const CLOCK_TIME =
  /^(?:\d{4}-\d\d-\d\d[T ])?['*]?(\d{1,2})( ?[:.,;h] ?| +)(\d{1,2})(?::(\d\d)(?:\.\d+)?)? ?(?:([ap])\.? ?m?\.?|([صم]))? ?(?:\*+|\(.*\)|h|uhr)?$/i;
const WHOLE_HOUR = /^(\d{1,2}) ?([ap]\.?m\.?)$/i;
const COMPACT_TIME = /^(\d{1,2})(\d\d)$/;

/**
 * Returns the minutes from midnight that `text` states, or null. `text` has passed `plainText`.
 * A 12-hour time without am or pm is returned as written: see `resolveHalfDay`.
 */
export function parseClockTime(text: string): number | null {
  const match = CLOCK_TIME.exec(text) ?? CLOCK_TIME.exec(text.replace(WHOLE_HOUR, '$1:00$2'));
  if (!match) return null;
  const [, hourText, separator, minuteText = '', secondText, latinPeriod, arabicPeriod] = match;
  const hour = Number(hourText);
  // A spreadsheet stores 8.20 as the number 8.2.
  const isDecimal = separator === '.' || separator === ',';
  const minute = Number(isDecimal ? minuteText.padEnd(2, '0') : minuteText);
  // Almanacs write an Isha after midnight as 24:18.
  if (hour > 25 || minute > 59) return null;

  const minutes = hour * 60 + minute + Number(secondText ?? 0) / 60;
  const period = latinPeriod?.toLowerCase() ?? arabicPeriod;
  if (period === undefined || hour > 12) return minutes;
  const isAfternoon = period === 'p' || period === 'م';
  return (minutes % MINUTES_PER_HALF_DAY) + (isAfternoon ? MINUTES_PER_HALF_DAY : 0);
}

/** Rewrites 615 and 0615 as 6:15 and 06:15. Other text is returned unchanged. */
export function expandCompactTime(text: string): string {
  return text.replace(COMPACT_TIME, '$1:$2');
}

/** Adds the multiple of 12 hours that brings `minutes` nearest to `expectedMinutes`. */
export function resolveHalfDay(minutes: number, expectedMinutes: number): number {
  const halfDays = Math.round((expectedMinutes - minutes) / MINUTES_PER_HALF_DAY);
  return minutes + halfDays * MINUTES_PER_HALF_DAY;
}
