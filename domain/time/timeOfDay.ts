import { twoDigits } from './civilDate';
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
