import { createCoalescedJob, createQueue } from '../async';
import { createListeners, type Unsubscribe } from '../listeners';
import { ALERT_RECORD_NAMES, canPlanFrom, getAlertRecords } from './alertRecords';
import { createCallGuard } from './nativeCalls';
import type { AlertPermission } from './NotificationPermissions';
import { dismissOldAlerts, type QueueState, schedulePlan, type SyncServices } from './schedulePlan';

export interface SyncResult extends QueueState {
  /** Null if it could not be read. */
  permission: AlertPermission | null;
  /** `storage` means that the records to plan from could not be read. */
  failure: 'storage' | 'scheduler' | null;
}

export interface AlarmSync {
  /** Calls made before a queued run starts share that run. Never rejects. */
  run(): Promise<SyncResult>;
  /** Null until the first run has ended or failed. */
  getResult(): SyncResult | null;
  subscribe(listener: () => void): Unsubscribe;
}

const UNKNOWN_QUEUE: QueueState = { pending: null, channels: [] };

export function createAlarmSync(services: SyncServices): AlarmSync {
  const { scheduler, permissions, store, logError } = services;
  const listeners = createListeners();
  const run = createCoalescedJob(createQueue(), syncAlarms);
  // A call that settles after its timeout may have changed the queue since a later run.
  const guardCall = createCallGuard(reportFailure, run);
  const guardOptionalCall = createCallGuard(logError);
  let result: SyncResult | null = null;
  let failure: SyncResult['failure'] = null;

  function publishResult(changes: Partial<SyncResult>): SyncResult {
    result = { ...UNKNOWN_QUEUE, permission: null, ...result, ...changes, failure };
    listeners.notify();
    return result;
  }

  /** Publishes at once, because a run in which every call times out lasts for minutes. */
  function reportFailure(operation: string, error: unknown): void {
    logError(operation, error);
    failure = 'scheduler';
    publishResult({});
  }

  /** Also finishes a Clear all that was killed before its alarms were cancelled. */
  async function cancelAllAlarms(): Promise<void> {
    await guardCall('scheduler.cancelAll', scheduler.cancelAll());
    if (store.get('scheduledAlarms').length > 0) {
      await store.set({ scheduledAlarms: [], announcements: [] });
    }
  }

  async function updateQueue(): Promise<QueueState> {
    if (!canPlanFrom(store)) {
      failure = 'storage';
      return UNKNOWN_QUEUE;
    }
    const records = getAlertRecords(store);
    if (records) return schedulePlan(services, guardCall, records);
    if (store.getReadState('places') === 'intact') await cancelAllAlarms();
    return UNKNOWN_QUEUE;
  }

  async function syncAlarms(): Promise<SyncResult> {
    failure = null;
    await store.load([...ALERT_RECORD_NAMES, 'scheduledAlarms', 'announcements']);
    const permission = await guardCall('permissions.read', permissions.read());
    const queueState = await updateQueue().catch((error: unknown) => {
      reportFailure('alarms.plan', error);
      return UNKNOWN_QUEUE;
    });
    const syncResult = publishResult({ permission, ...queueState });
    await guardOptionalCall('notifications.dismiss', dismissOldAlerts(services));
    return syncResult;
  }

  return { run, getResult: () => result, subscribe: listeners.add };
}
