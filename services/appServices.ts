import { preferredLanguage } from '@/domain/language';
import { memoize } from '@/domain/memoize';
import { type AlarmSync, createAlarmSync } from './alerts/alarmSync';
import { createPlaybackController, type PlaybackController } from './audio/playbackController';
import { appendError, type ErrorLogger } from './errorLog';
import { createPositionTracker, type PositionTracker } from './location/positionTracker';
import type { Services } from './Services';
import { createRecordStore, type RecordStore } from './store/recordStore';

export interface AppServices extends Services {
  store: RecordStore;
  sync: AlarmSync;
  playback: PlaybackController;
  positionTracker: PositionTracker;
  logError: ErrorLogger;
}

/** Memoized, so that the screens and the background tasks share one store and one sync. */
export const getAppServices = memoize((services: Services): AppServices => {
  const { storage, device, clock } = services;
  const { languageTags, clock24, zone } = device.locale();
  const environment = { language: preferredLanguage(languageTags), clock24, zone, now: clock.now };
  const store = createRecordStore(storage, environment, logError);

  function logError(operation: string, error: unknown): void {
    void appendError(store, clock.now(), operation, error);
  }

  return {
    ...services,
    store,
    logError,
    positionTracker: createPositionTracker(services.location),
    sync: createAlarmSync({ ...services, store, logError }),
    playback: createPlaybackController(services, logError),
  };
});
