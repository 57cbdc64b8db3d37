import { type Instant, MINUTE } from '../time/instant';
import { getAdjacentPrayers } from './nextPrayer';
import type { Timetable } from './timetable';

export type SkyPhase = 'dawn' | 'day' | 'dusk' | 'night';

export const SKY_FROM = {
  fajr: 'dawn',
  sunrise: 'day',
  dhuhr: 'day',
  asr: 'day',
  maghrib: 'dusk',
  isha: 'night',
} as const;

const SUNSET_GLOW = 30 * MINUTE;

export function skyPhaseAt(timetable: Timetable, now: Instant): SkyPhase {
  const { previous, next } = getAdjacentPrayers(timetable, now, [
    'fajr',
    'sunrise',
    'maghrib',
    'isha',
  ]);
  const glowing = next.prayer === 'maghrib' && next.at - now <= SUNSET_GLOW;
  return glowing ? 'dusk' : SKY_FROM[previous.prayer];
}
