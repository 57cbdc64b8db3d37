import { HOUR, MINUTE } from '@/domain/time/instant';
import { markAwake } from '../actions/alerts';
import { trackDeviceZone } from '../actions/travel';
import type { AppServices } from '../appServices';
import type { Unsubscribe } from '../listeners';
import { ALERT_RECORD_NAMES, getAlertRecords } from './alertRecords';

/** Longer than a held stepper's repeat interval, so that its changes cause one run. */
export const DEBOUNCE_MS = 200;

/** Syncs at startup, and again whenever the plan may have changed while the app runs. */
export function keepInSync(services: AppServices): Unsubscribe {
  const { store, sync, device, clock } = services;
  let debounceTimer: ReturnType<typeof setTimeout> | undefined;
  let startupTimer: ReturnType<typeof setTimeout> | undefined;
  let lastRun = { at: 0, zone: '' };

  function runSync(): void {
    void trackDeviceZone(services);
    clearTimeout(debounceTimer);
    debounceTimer = undefined;
    lastRun = { at: clock.now(), zone: device.locale().zone };
    void sync.run();
  }

  function handleAppOpen(): void {
    if (device.isForeground() && getAlertRecords(store)) void markAwake(store, clock.now());
    runSync();
  }

  // Neither a change of zone nor the passing of days sends an event.
  const pollTimer = setInterval(() => {
    const isStale = clock.now() - lastRun.at >= HOUR || device.locale().zone !== lastRun.zone;
    if (device.isForeground() && (isStale || sync.getResult()?.failure)) runSync();
  }, MINUTE);

  const subscriptions = [
    store.subscribe((changedNames) => {
      if (!changedNames.some((name) => ALERT_RECORD_NAMES.includes(name))) return;
      // Timers do not run in the background, and a mute may come just before an alarm.
      if (!device.isForeground() || changedNames.includes('mute')) return runSync();
      clearTimeout(debounceTimer);
      debounceTimer = setTimeout(runSync, DEBOUNCE_MS);
    }),
    device.onForegroundChange((isForeground) => {
      if (isForeground) {
        void store.retry();
        handleAppOpen();
      } else if (debounceTimer) runSync();
    }),
    clock.onJump(() => device.isForeground() && runSync()),
  ];

  // The first run follows the first frame, so that it does not delay Home.
  const firstFrame = requestAnimationFrame(() => {
    startupTimer = setTimeout(handleAppOpen);
  });
  return () => {
    cancelAnimationFrame(firstFrame);
    clearTimeout(startupTimer);
    clearTimeout(debounceTimer);
    clearInterval(pollTimer);
    subscriptions.forEach((unsubscribe) => unsubscribe());
  };
}
