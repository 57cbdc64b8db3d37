import { markAwake } from '../actions/alerts';
import type { AppServices } from '../appServices';
import { createCallGuard } from './nativeCalls';
import type { AlertButton } from './NotificationEvents';

/** Removes a presented alert, which stops its sound. Never rejects. */
export async function dismissAlert(
  { notifications, logError }: AppServices,
  alertId: string,
): Promise<void> {
  await createCallGuard(logError)('notifications.dismiss', notifications.dismiss(alertId));
}

/** Needs no screen, and is idempotent: Android can report one press to both a task and a listener. */
export async function handleAlertButton(
  services: AppServices,
  button: AlertButton,
  alertId: string,
): Promise<void> {
  const { playback, store, clock, sync } = services;
  if (playback.getCurrent()?.alertId === alertId) playback.stop();
  await dismissAlert(services, alertId);
  if (button === 'awake') {
    await store.load(['awakeAt']);
    await Promise.all([markAwake(store, clock.now()), sync.run()]);
  }
}
