import { HOUR, MINUTE } from '@/domain/time/instant';
import type { AppServices } from '../appServices';
import type { Unsubscribe } from '../listeners';
import { ALERT_RECORD_NAMES } from './alertRecords';

/** Longer than a held stepper's repeat, so that its changes make one run. */
export const SETTLE_MS = 200;

/** Syncs now, and again whenever the plan may have changed while the app runs. */
export function keepInSync({ store, sync, device, clock }: AppServices): Unsubscribe {
  let settling: ReturnType<typeof setTimeout> | undefined;
  let last = { at: 0, zone: '' };

  function run(): void {
    clearTimeout(settling);
    settling = undefined;
    last = { at: clock.now(), zone: device.locale().zone };
    void sync.run();
  }

  // Neither a change of zone nor the passing of days sends an event.
  const watch = setInterval(() => {
    const stale = clock.now() - last.at >= HOUR || device.locale().zone !== last.zone;
    if (device.isForeground() && (stale || sync.status()?.failed)) run();
  }, MINUTE);

  const subscriptions = [
    store.subscribe((changed) => {
      if (!changed.some((name) => ALERT_RECORD_NAMES.includes(name))) return;
      // Timers stand still in the background.
      if (!device.isForeground()) return run();
      clearTimeout(settling);
      settling = setTimeout(run, SETTLE_MS);
    }),
    device.onForegroundChange((foreground) => {
      if (foreground) void store.retry();
      if (foreground || settling) run();
    }),
    clock.onJump(() => device.isForeground() && run()),
  ];

  run();
  return () => {
    clearTimeout(settling);
    clearInterval(watch);
    subscriptions.forEach((unsubscribe) => unsubscribe());
  };
}
