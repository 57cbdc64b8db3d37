import { isTooLate, type ScheduledAlarm } from '@/domain/alerts/alarm';
import type { AlertEvent } from '@/domain/alerts/events';
import { listAnnouncements, splitAnnouncements } from '@/domain/alerts/history';
import { type AlertRecords, planAlarms } from '@/domain/alerts/plan';
import { loadLocalization } from '@/locales/localization';
import type { ErrorLogger } from '../errorLog';
import type { Services } from '../Services';
import type { RecordStore } from '../store/recordStore';
import type { Alert } from './AlertScheduler';
import { getAlertSetup } from './channels';
import { composeAlerts } from './compose';
import type { CallGuard } from './nativeCalls';
import type { AlertChannel } from './NotificationPermissions';
import { getPlanSlotCount, reconcileAlarms, retimeDueAlert } from './reconcile';

export interface SyncServices extends Pick<
  Services,
  'scheduler' | 'permissions' | 'notifications' | 'clock'
> {
  store: RecordStore;
  logError: ErrorLogger;
}

export interface PendingAlert extends ScheduledAlarm {
  /** Absent for an alarm that is not in the plan. */
  title?: string;
  events: readonly AlertEvent[];
}

export interface QueueState {
  /** Soonest first. Null if the system could not list them. */
  pending: PendingAlert[] | null;
  /** The channels that the planned alarms use. */
  channels: AlertChannel[];
}

/** Returns a record for each of `alerts`, followed by the `pending` alarms with other ids. */
function mergeAlarms(
  pending: readonly ScheduledAlarm[],
  alerts: readonly Alert[],
): ScheduledAlarm[] {
  const alertIds = new Set(alerts.map(({ id }) => id));
  return [
    ...alerts.map(({ id, kind, fireAt }) => ({ id, kind, fireAt, osNotificationId: id })),
    ...pending.filter(({ id }) => !alertIds.has(id)),
  ];
}

/** Android drops new notifications once 50 are showing. The latest alert always stays. */
export async function dismissOldAlerts({ notifications, clock }: SyncServices): Promise<void> {
  const presented = await notifications.listPresented();
  const oldAlerts = presented
    .filter(({ kind }) => kind !== 'travel')
    .sort((a, b) => b.fireAt - a.fireAt)
    .slice(1)
    .filter(({ fireAt }) => isTooLate(fireAt, clock.now()));
  await Promise.all(oldAlerts.map(({ id }) => notifications.dismiss(id)));
}

/** Plans the alarms for `records` and makes the system's queue match. */
export async function schedulePlan(
  services: SyncServices,
  guardCall: CallGuard,
  records: AlertRecords,
): Promise<QueueState> {
  const { scheduler, permissions, clock, store } = services;
  const localization = await loadLocalization(records.settings);
  const listedBefore = await guardCall('scheduler.listPending', scheduler.listPending());
  const now = clock.now();
  const before = listedBefore ?? store.get('scheduledAlarms').filter(({ fireAt }) => fireAt > now);

  const history = {
    ...splitAnnouncements(store.get('announcements'), before, now),
    awakeAt: store.get('awakeAt'),
  };
  const alarms = planAlarms(records, now, getPlanSlotCount(scheduler), history);
  const composedAlerts = composeAlerts(alarms, records, localization);
  const setup = getAlertSetup(composedAlerts, localization);
  // Without its channel an alert still fires, with the default tone.
  await guardCall('permissions.prepare', permissions.prepare(setup));
  const preparedAt = clock.now();
  const alerts = composedAlerts.map((alert) => retimeDueAlert(alert, before, preparedAt));

  function saveQueue(scheduledAlarms: ScheduledAlarm[]): Promise<void> {
    const announcements = [...history.delivered, ...listAnnouncements(alarms, scheduledAlarms)];
    return store.set({ scheduledAlarms, announcements });
  }

  // Saved first in case the process is killed, but not awaited: storage must not delay an alarm.
  const firstSave = saveQueue(mergeAlarms(before, alerts));
  await reconcileAlarms(services, guardCall, before, alerts);
  const after = await guardCall('scheduler.listPending', scheduler.listPending());
  const alertsById = new Map(alerts.map((alert) => [alert.id, alert]));
  const isAsPlanned = ({ id, fireAt }: ScheduledAlarm): boolean =>
    alertsById.get(id)?.fireAt === fireAt;
  await (after && !after.every(isAsPlanned) ? saveQueue(after) : firstSave);

  const events = new Map(alarms.map((alarm) => [alarm.id, alarm.events]));
  const pending = after?.map((alarm) => ({
    ...alarm,
    title: alertsById.get(alarm.id)?.title,
    events: events.get(alarm.id) ?? [],
  }));
  return {
    pending: pending?.sort((a, b) => a.fireAt - b.fireAt) ?? null,
    channels: setup.channels.filter(({ id }) => alerts.some(({ channelId }) => channelId === id)),
  };
}
