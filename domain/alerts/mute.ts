import { getAdjacentPrayers } from '../prayer/nextPrayer';
import type { Timetable } from '../prayer/timetable';
import { DAY, HOUR, type Instant } from '../time/instant';

export const MUTE_SPANS = ['oneHour', 'threeHours', 'untilFajr'] as const;
export type MuteSpan = (typeof MUTE_SPANS)[number];

export interface Mute {
  from: Instant;
  span: MuteSpan;
  /** The end as of `from`. Storage format 1 lacks it. */
  until?: Instant;
}

const DURATIONS = { oneHour: HOUR, threeHours: 3 * HOUR } as const;

function getNextFajr(timetable: Timetable, after: Instant): Instant {
  return getAdjacentPrayers(timetable, after, ['fajr']).next.at;
}

/** An alert at this instant sounds. If Fajr moves before `until`, the end moves with it. */
export function getMuteEnd({ from, span, until }: Mute, timetable: Timetable): Instant {
  if (span !== 'untilFajr') return from + DURATIONS[span];
  if (until === undefined) return getNextFajr(timetable, from);
  return Math.min(until, getNextFajr(timetable, until - DAY / 2));
}

export function createMute(span: MuteSpan, from: Instant, timetable: Timetable): Mute {
  return { from, span, until: getMuteEnd({ from, span }, timetable) };
}
