import { SECOND } from '@/domain/time/instant';
import { createListeners } from '../listeners';
import type { Clock } from './Clock';

const POLL_INTERVAL_MS = 5 * SECOND;
const MIN_JUMP_MS = 2 * SECOND;

const jumpListeners = createListeners();
let subscriberCount = 0;
let pollTimer: ReturnType<typeof setInterval> | undefined;

/** Returns wall-clock time minus monotonic time, which changes when the clock is set. */
function getClockOffsetMs(): number {
  return Date.now() - performance.now();
}

/** Neither platform reports a clock change to JavaScript, so the offset is polled. */
function startPolling(): void {
  let previousOffsetMs = getClockOffsetMs();
  pollTimer = setInterval(() => {
    const offsetMs = getClockOffsetMs();
    const hasJumped = Math.abs(offsetMs - previousOffsetMs) >= MIN_JUMP_MS;
    previousOffsetMs = offsetMs;
    if (hasJumped) jumpListeners.notify();
  }, POLL_INTERVAL_MS);
}

export const systemClock: Clock = {
  now: () => Date.now(),
  onJump(listener) {
    const removeListener = jumpListeners.add(listener);
    subscriberCount++;
    if (subscriberCount === 1) startPolling();
    return () => {
      removeListener();
      subscriberCount--;
      if (subscriberCount === 0) clearInterval(pollTimer);
    };
  },
};
