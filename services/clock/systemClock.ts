import { SECOND } from '@/domain/time/instant';
import type { Clock } from './Clock';

const CHECK_EVERY = 5 * SECOND;
const SMALLEST_JUMP = 2 * SECOND;

export const systemClock: Clock = {
  now: () => Date.now(),

  // No event tells of a change of the clock, so it is held against the monotonic one.
  onJump(listener) {
    const gap = (): number => Date.now() - performance.now();
    let known = gap();
    const timer = setInterval(() => {
      const jumped = Math.abs(gap() - known) >= SMALLEST_JUMP;
      known = gap();
      if (jumped) listener();
    }, CHECK_EVERY);
    return () => clearInterval(timer);
  },
};
