import { pruneDeclines } from '../actions/travel';
import type { AppServices } from '../appServices';
import type { Unsubscribe } from '../listeners';

/** Refreshes the device's position now and on each return to the foreground. */
export function watchTravel(services: AppServices): Unsubscribe {
  const { positionTracker, device } = services;

  function handleForegroundChange(isForeground: boolean): void {
    positionTracker.clearPosition();
    if (isForeground) void positionTracker.refreshPosition();
  }

  const subscriptions = [
    positionTracker.subscribe((position) => pruneDeclines(services, position)),
    device.onForegroundChange(handleForegroundChange),
  ];
  handleForegroundChange(device.isForeground());
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
