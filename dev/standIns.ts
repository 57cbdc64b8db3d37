import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Alert } from '@/services/alerts/AlertScheduler';
import { createListeners } from '@/services/listeners';
import type { Services } from '@/services/Services';
import { MemoryAlerts } from '@/test/support/memoryAlerts';
import { createBrowserDevice } from './browserDevice';
import { browserFilePicker } from './browserFilePicker';
import { createFixedLocation, NEW_YORK } from './fixedLocation';
import { createMovableClock } from './movableClock';
import { browserPlayer, isAudible } from './ringer';

const query = new URLSearchParams(window.location.search);

/** The dev panel stands in for the system's settings and its notification shade. */
export const settingsRequests = createListeners();
export const deliveries = createListeners();

export const clock = createMovableClock();
export const device = createBrowserDevice(settingsRequests.notify);
export const location = createFixedLocation(
  query.get('position') ?? NEW_YORK,
  query.get('heading') ?? '20',
);
export const alerts = new MemoryAlerts(Number(query.get('capacity') ?? 64));
export const audibleAlerts = new WeakSet<Alert>();

function fireDue(): void {
  for (const alert of alerts.fireDue(clock.now(), device.isForeground())) {
    if (isAudible(alert, alerts.permission.doNotDisturbOn === true)) audibleAlerts.add(alert);
    deliveries.notify();
  }
}

// An address turns the plus sign of an offset into a space.
const now = query.get('now')?.replace(' ', '+');
if (now) clock.set(Date.parse(now));
alerts.permission.granted = query.get('alerts') !== 'denied';
clock.onJump(fireDue);
setInterval(fireDue, 250);

const { scheduler, permissions, notifications } = alerts;
export const services: Services = {
  scheduler,
  permissions,
  notifications,
  location,
  player: browserPlayer,
  device,
  filePicker: browserFilePicker,
  clock,
  storage: AsyncStorage,
};
