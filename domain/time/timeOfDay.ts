import { wrap } from '../range';
import { twoDigits } from './civilDate';
import { SECOND } from './instant';
import type { WallTime } from './zone';

/** Written HH:mm. */
export type TimeOfDay = string;

export interface ClockFace {
  digits: string;
  period: 'am' | 'pm' | null;
}

export function clockFace({ hour, minute }: WallTime, clock24: boolean): ClockFace {
  return clock24
    ? { digits: `${twoDigits(hour)}:${twoDigits(minute)}`, period: null }
    : { digits: `${hour % 12 || 12}:${twoDigits(minute)}`, period: hour < 12 ? 'am' : 'pm' };
}

export function wallTimeOf(time: TimeOfDay): WallTime {
  return { hour: +time.slice(0, 2), minute: +time.slice(3) };
}

export function addMinutes(time: TimeOfDay, minutes: number): TimeOfDay {
  const { hour, minute } = wallTimeOf(time);
  const total = wrap(hour * 60 + minute + minutes, 24 * 60);
  return clockFace({ hour: Math.floor(total / 60), minute: total % 60 }, true).digits;
}

/** `1:22:55`, or `46:42` under an hour. Rounds up, so that zero shows only when the time has come. */
export function countdownDigits(remaining: number): string {
  const seconds = Math.max(0, Math.ceil(remaining / SECOND));
  const hours = Math.floor(seconds / 3600);
  const rest = `${twoDigits(Math.floor(seconds / 60) % 60)}:${twoDigits(seconds % 60)}`;
  return hours > 0 ? `${hours}:${rest}` : rest;
}
