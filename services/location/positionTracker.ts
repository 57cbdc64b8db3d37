import type { LocationFailure, Position } from '@/domain/places/place';
import { createListeners, type Unsubscribe } from '../listeners';
import type { LocationSource } from './LocationSource';

/** The device's latest position. It is held in memory and never stored. */
export interface PositionTracker {
  getPosition(): Position | null;
  subscribe(listener: (position: Position | null) => void): Unsubscribe;
  /** Requests a fix without any prompt. */
  refreshPosition(): Promise<void>;
  /** Requests a fix, with the system's prompts. */
  requestPosition(): Promise<Position | LocationFailure>;
  /** Discards the position and any fix in progress. */
  clearPosition(): void;
}

export function createPositionTracker(source: LocationSource): PositionTracker {
  const listeners = createListeners<Position | null>();
  let position: Position | null = null;
  /** Incremented by every update, so that a slow quiet fix cannot replace a newer result. */
  let version = 0;

  function setPosition(newPosition: Position | null): void {
    version++;
    position = newPosition;
    listeners.notify(position);
  }

  return {
    getPosition: () => position,
    subscribe: listeners.add,
    async refreshPosition() {
      version++;
      const requestVersion = version;
      const fix = await source.locateQuietly();
      if (version === requestVersion) setPosition(fix);
    },
    async requestPosition() {
      const result = await source.locate();
      if (typeof result !== 'string') setPosition(result);
      return result;
    },
    clearPosition: () => setPosition(null),
  };
}
