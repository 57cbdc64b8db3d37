import { FIVE_PRAYERS } from '../../prayer/prayers';
import { MAX_FIELD_LENGTH, plainText } from '../../text/typed';
import { expandCompactTime, parseClockTime } from '../clockTime';

export type MatchedPrayer = (typeof FIVE_PRAYERS)[number];

/** Reads 6:15, 6.15, 615, 6h15 or 6:15 pm, in any digits, as whole minutes from midnight. */
export function parseTypedTime(typed: string): number | null {
  if (typed.length > MAX_FIELD_LENGTH) return null;
  const text = expandCompactTime(plainText(typed));
  // 6:1 could be 6:01 or 6:10.
  const minutes = /^\d+\D\d(?!\d)/.test(text) ? null : parseClockTime(text);
  return minutes === null || minutes >= 25 * 60 ? null : Math.round(minutes);
}

/** Reads five times in `FIVE_PRAYERS` order. Returns null if any is invalid. */
export function parseTypedDay(texts: readonly string[]): Record<MatchedPrayer, number> | null {
  const times = texts.map(parseTypedTime);
  if (times.length !== FIVE_PRAYERS.length || times.includes(null)) return null;
  const entries = FIVE_PRAYERS.map((prayer, index) => [prayer, times[index]]);
  return Object.fromEntries(entries) as Record<MatchedPrayer, number>;
}
