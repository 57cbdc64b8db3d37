import type { Instant } from '@/domain/time/instant';
import type { Unsubscribe } from '../listeners';

export interface Clock {
  now(): Instant;
  /** Tells when the clock was set, as opposed to running on. */
  onJump(listener: () => void): Unsubscribe;
}
