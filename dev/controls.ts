import type { Alert } from '@/services/alerts/AlertScheduler';
import { alerts, clock, device, location } from './standIns';

/** Offered as `window.dev`: see docs/development.md. */
export const controls = {
  pending: alerts.scheduler.listPending,
  setNow: (iso: string): void => clock.set(Date.parse(iso)),
  setForeground: device.setForeground,
  setZone: device.setZone,
  pressBack: device.pressBack,
  setPosition: location.setPosition,
  setHeading: location.setHeading,
  /** `sound` is a bundled sound's name, `default` for the phone's tone, or false for none. */
  delivered: (): (Omit<Alert, 'sound'> & { sound: string | false })[] =>
    alerts.delivered.map(({ sound, ...alert }) => ({
      ...alert,
      sound: 'file' in sound ? sound.file : sound.type === 'tone' && 'default',
    })),
  tap(id: string): void {
    device.setForeground(true);
    alerts.tap(id);
  },
};
