import { intervalAt } from '../prayer/nextPrayer';
import type { Timetable } from '../prayer/timetable';
import { HOUR, type Instant } from '../time/instant';

export const MUTE_SPANS = ['oneHour', 'threeHours', 'untilFajr'] as const;
export type MuteSpan = (typeof MUTE_SPANS)[number];

/** The end is not stored, so that "until Fajr" follows Fajr when the place or method changes. */
export interface Mute {
  from: Instant;
  span: MuteSpan;
}

const LENGTHS = { oneHour: HOUR, threeHours: 3 * HOUR } as const;

/** An alert at this very instant sounds. */
export function muteEnd({ from, span }: Mute, timetable: Timetable): Instant {
  return span === 'untilFajr'
    ? intervalAt(timetable, from, ['fajr']).next.at
    : from + LENGTHS[span];
}
