import type { AlertEvent } from '@/domain/alerts/events';
import type { Alarm } from '@/domain/alerts/merge';
import { getActivePlace } from '@/domain/places/place';
import { hasDeviceOffsetChanged } from '@/domain/places/travel';
import type { PrayerTime } from '@/domain/prayer/timetable';
import { SECOND } from '@/domain/time/instant';
import { loadLocalization } from '@/locales/localization';
import type { AppServices } from '../appServices';
import { getAlertRecords } from './alertRecords';
import { getAlertSetup } from './channels';
import { composeAlerts } from './compose';
import { createCallGuard } from './nativeCalls';

export const SEND_DELAY_SECONDS = 5;

export type SendOutcome = 'sent' | 'denied' | 'failed';

function getSendTime({ clock }: AppServices): number {
  return (Math.round(clock.now() / SECOND) + SEND_DELAY_SECONDS) * SECOND;
}

async function sendAlert(
  services: AppServices,
  event: AlertEvent,
  sound: Alarm['sound'],
): Promise<SendOutcome> {
  const { store, permissions, scheduler, logError } = services;
  const records = getAlertRecords(store);
  const localization = await loadLocalization(store.get('settings'));
  const alarm: Alarm = { id: event.id, fireAt: event.fireAt, events: [event], sound };
  const alert = records && composeAlerts([alarm], records, localization)[0];
  if (!alert) return 'failed';

  const guardCall = createCallGuard(logError);
  await guardCall('permissions.prepare', permissions.prepare(getAlertSetup([alert], localization)));
  const result = await guardCall('scheduler.schedule', scheduler.schedule(alert));
  if (result === null) return 'failed';
  return result === 'denied' ? 'denied' : 'sent';
}

/** Sends a real notification, because the app's own player uses none of the same settings. */
export function sendTestAthan(services: AppServices, time: PrayerTime): Promise<SendOutcome> {
  return sendAlert(
    services,
    { id: 'test', kind: 'test', fireAt: getSendTime(services), time },
    'athan',
  );
}

/** Sends one quiet notice for each device zone whose UTC offset no longer fits the Place. */
export async function sendTravelNotice(services: AppServices): Promise<void> {
  const { store, device, clock } = services;
  await store.load(['travelNoticeZone']);
  const place = getActivePlace(store.get('places'));
  const { zone } = device.locale();
  const travelNoticeZone = place && hasDeviceOffsetChanged(place, zone, clock.now()) ? zone : null;
  if (travelNoticeZone === store.get('travelNoticeZone')) return;

  if (travelNoticeZone !== null) {
    const event = { id: 'travel', kind: 'travel', fireAt: getSendTime(services) } as const;
    if ((await sendAlert(services, event, 'none')) !== 'sent') return;
  }
  await store.set({ travelNoticeZone });
}
