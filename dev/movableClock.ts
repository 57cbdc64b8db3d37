import type { Instant } from '@/domain/time/instant';
import type { Clock } from '@/services/clock/Clock';
import { createListeners } from '@/services/listeners';

export interface MovableClock extends Clock {
  set(now: Instant): void;
}

export function createMovableClock(): MovableClock {
  const jumps = createListeners();
  let ahead = 0;
  return {
    now: () => Date.now() + ahead,
    onJump: jumps.add,
    set(now) {
      if (Number.isNaN(now)) throw new RangeError('Give the time like 2027-02-07T18:00:00Z');
      ahead = now - Date.now();
      jumps.notify();
    },
  };
}
