import type { ScheduledAlarm } from '@/domain/alerts/alarm';
import { type AlertRecords, PLAN_SLOTS, planAlarms } from '@/domain/alerts/plan';
import { loadLocalization } from '@/locales/localization';
import { createQueue, withTimeout } from '../async';
import { createListeners, type Unsubscribe } from '../listeners';
import type { Services } from '../Services';
import type { RecordStore } from '../store/recordStore';
import type { AlertChannel, AlertPermission } from './AlertAccess';
import { ALERT_RECORD_NAMES, alertRecordsIn, canPlanFrom } from './alertRecords';
import type { Alert } from './AlertScheduler';
import { setupFor } from './channels';
import { composeAlert } from './compose';
import { CALL_TIMEOUT, isOverdue, reconcileAlarms } from './reconcile';

/** What the last sync found. Null stands for whatever it could not read. */
export interface AlertStatus {
  permission: AlertPermission | null;
  /** Soonest first, as the system lists them. */
  pending: (ScheduledAlarm & { title?: string })[] | null;
  /** The channels that the planned alarms use. */
  channels: AlertChannel[];
  failed: boolean;
}

export interface AlarmSync {
  /** Requests made while one waits its turn share that run. Never rejects. */
  run(): Promise<AlertStatus>;
  /** Null until the first sync ends. */
  status(): AlertStatus | null;
  subscribe(listener: () => void): Unsubscribe;
  /** Cancels every alarm and deletes every record, with no sync in between. */
  clearAll(): Promise<void>;
}

function orNull<T>(call: Promise<T>): Promise<T | null> {
  return withTimeout(CALL_TIMEOUT, call).catch(() => null);
}

/** Returns `pending` followed by a record for each of `alerts` whose id it lacks. */
function mergeAlarms(
  pending: readonly ScheduledAlarm[],
  alerts: readonly Alert[],
): ScheduledAlarm[] {
  const pendingIds = new Set(pending.map(({ id }) => id));
  const added = alerts
    .filter(({ id }) => !pendingIds.has(id))
    .map(({ id, kind, fireAt }) => ({ id, kind, fireAt, osNotificationId: id }));
  return [...pending, ...added];
}

export function createAlarmSync(
  services: Pick<Services, 'scheduler' | 'access' | 'clock'>,
  store: RecordStore,
): AlarmSync {
  const { scheduler, access, clock } = services;
  const listeners = createListeners();
  const inTurn = createQueue();
  let status: AlertStatus | null = null;
  let waiting: Promise<AlertStatus> | null = null;

  async function scheduleAlarms(records: AlertRecords): Promise<Omit<AlertStatus, 'permission'>> {
    const words = await loadLocalization(records.settings);
    const before = (await orNull(scheduler.listPending())) ?? store.get('scheduledAlarms');
    const now = clock.now();
    const slots = PLAN_SLOTS - before.filter((alarm) => isOverdue(alarm, now)).length;
    const alerts = planAlarms(records, now, slots).map((alarm) =>
      composeAlert(alarm, records, words),
    );

    const setup = setupFor(alerts, words.t);
    // Without its channel an alert still comes, with the default tone.
    const prepared = (await orNull(access.prepare(setup))) !== null;
    // Saved first, so that a later sync can cancel these alarms even if listPending fails.
    await store.set({ scheduledAlarms: mergeAlarms(before, alerts) });
    const complete = await reconcileAlarms(services, before, alerts, now);

    const after = await orNull(scheduler.listPending());
    if (after) await store.set({ scheduledAlarms: after });
    const titles = new Map(alerts.map(({ id, title }) => [id, title]));
    const titled = after?.map((alarm) => ({ ...alarm, title: titles.get(alarm.id) }));
    return {
      pending: titled?.sort((a, b) => a.fireAt - b.fireAt) ?? null,
      channels: setup.channels.filter(({ id }) => alerts.some(({ channelId }) => channelId === id)),
      failed: !(prepared && complete && after),
    };
  }

  async function sync(): Promise<AlertStatus> {
    await store.load([...ALERT_RECORD_NAMES, 'scheduledAlarms']);
    const permission = await orNull(access.read());
    const untouched: AlertStatus = { permission, pending: null, channels: [], failed: false };
    if (!canPlanFrom(store)) return { ...untouched, failed: true };
    const records = alertRecordsIn(store);
    if (!records) return untouched;
    return { ...untouched, ...(await scheduleAlarms(records).catch(() => ({ failed: true }))) };
  }

  return {
    run() {
      waiting ??= inTurn(async () => {
        waiting = null;
        status = await sync();
        listeners.notify();
        return status;
      });
      return waiting;
    },
    status: () => status,
    subscribe: listeners.add,
    clearAll: () =>
      inTurn(async () => {
        await withTimeout(CALL_TIMEOUT, scheduler.cancelAll());
        await store.clear();
      }),
  };
}
