import type { ScheduledAlarm } from '@/domain/alerts/alarm';
import { handleAlertButton } from '@/services/alerts/alertButtons';
import type { Alert } from '@/services/alerts/AlertScheduler';
import { runBackgroundSync } from '@/services/alerts/backgroundSync';
import type { AlertButton } from '@/services/alerts/NotificationEvents';
import { getAppServices } from '@/services/appServices';
import { getResourceName } from '@/services/audio/voices';
import { ringer } from './ringer';
import { alerts, audibleAlerts, clock, device, location, services } from './standIns';

interface DeliveryReport extends Omit<Alert, 'sound'> {
  /** A bundled sound's name, `default` for the phone's tone, or false for none. */
  sound: string | false;
  /** Whether it passed the silent switch and Do Not Disturb. */
  wasAudible: boolean;
}

function reportDelivery(alert: Alert): DeliveryReport {
  const sound =
    'file' in alert.sound ? getResourceName(alert.sound) : alert.sound.type === 'tone' && 'default';
  return { ...alert, sound, wasAudible: audibleAlerts.has(alert) };
}

/** Offered as `window.dev`: see docs/development.md. */
export const controls = {
  pending: async (): Promise<ScheduledAlarm[]> =>
    alerts.pending().map(({ id, kind, fireAt }) => ({ id, kind, fireAt, osNotificationId: id })),
  setNow: (iso: string): void => clock.set(Date.parse(iso)),
  setForeground: device.setForeground,
  setZone: device.setZone,
  pressBack: device.pressBack,
  setPosition: location.setPosition,
  setHeading: location.setHeading,
  setSilent(isSilent: boolean): void {
    ringer.isSilent = isSilent;
  },
  setDoNotDisturb(isOn: boolean): void {
    alerts.permission.doNotDisturbOn = isOn;
  },
  setAlertsAllowed(isAllowed: boolean): void {
    alerts.permission.granted = isAllowed;
  },
  delivered: (): DeliveryReport[] => alerts.delivered.map(reportDelivery),
  tap(id: string): void {
    device.setForeground(true);
    alerts.tap(id);
  },
  /** As on Android, the app stays in the background. */
  pressButton: (id: string, button: AlertButton): Promise<void> =>
    handleAlertButton(getAppServices(services), button, id),
  async runBackgroundSync(): Promise<void> {
    await runBackgroundSync(getAppServices(services));
  },
};
