import type { Instant } from '@/domain/time/instant';
import type { ErrorLogger } from '../errorLog';
import { createListeners, type Unsubscribe } from '../listeners';
import type { Services } from '../Services';
import type { Playback } from './SoundPlayer';

export interface PlaybackRequest extends Omit<Playback, 'onEnd' | 'onError'> {
  /** The alert whose athan this is. */
  alertId?: string;
}

export interface CurrentPlayback extends PlaybackRequest {
  startedAt: Instant;
}

/** Holds the app's one playback outside React, so that navigation does not interrupt it. */
export interface PlaybackController {
  play(request: PlaybackRequest): void;
  stop(): void;
  getCurrent(): CurrentPlayback | null;
  subscribe(listener: () => void): Unsubscribe;
}

export function createPlaybackController(
  { player, clock }: Services,
  logError: ErrorLogger,
): PlaybackController {
  const listeners = createListeners();
  let current: CurrentPlayback | null = null;
  let stopPlayer: (() => void) | undefined;

  function setCurrent(playback: CurrentPlayback | null): void {
    current = playback;
    listeners.notify();
  }

  return {
    play(request) {
      stopPlayer?.();
      setCurrent({ ...request, startedAt: clock.now() });
      stopPlayer = player.play({
        ...request,
        onEnd: () => setCurrent(null),
        onError: (error) => logError('audio.play', error),
      });
    },
    stop: () => stopPlayer?.(),
    getCurrent: () => current,
    subscribe: listeners.add,
  };
}
