import { isTooLate, type ScheduledAlarm } from '@/domain/alerts/alarm';
import { PLAN_SLOTS } from '@/domain/alerts/plan';
import { type Instant, SECOND } from '@/domain/time/instant';
import { withTimeout } from '../async';
import type { Clock } from '../clock/Clock';
import type { Alert, AlertScheduler } from './AlertScheduler';

/** A call that hangs must not hold up every later sync. */
export const CALL_TIMEOUT = 10 * SECOND;

/** The systems drop or refuse a time that is closer than this. */
const MIN_LEAD = 2 * SECOND;

/** Still pending after its time: a dozing Android phone will yet show it. */
export function isOverdue({ fireAt }: ScheduledAlarm, now: Instant): boolean {
  return fireAt <= now && !isTooLate(fireAt, now);
}

function listObsoleteIds(
  pending: readonly ScheduledAlarm[],
  alerts: readonly Alert[],
  plannedAt: Instant,
): string[] {
  const plannedIds = new Set(alerts.map(({ id }) => id));
  return pending
    .filter((alarm) => !plannedIds.has(alarm.id) && !isOverdue(alarm, plannedAt))
    .filter((alarm) => alarm.kind !== 'test' || alarm.fireAt <= plannedAt)
    .map(({ id }) => id);
}

/**
 * Changes the system queue from `pending` to `alerts`, which were planned at `plannedAt`. Returns
 * false if any scheduler call failed.
 *
 * Obsolete alarms are cancelled one at a time as their slots are needed, and the remainder last.
 * The queue therefore never exceeds PLAN_SLOTS, and is not empty if the process is killed.
 */
export async function reconcileAlarms(
  { scheduler, clock }: { scheduler: AlertScheduler; clock: Clock },
  pending: readonly ScheduledAlarm[],
  alerts: readonly Alert[],
  plannedAt: Instant,
): Promise<boolean> {
  const obsoleteIds = listObsoleteIds(pending, alerts, plannedAt);
  const queuedIds = new Set(pending.filter(({ kind }) => kind !== 'test').map(({ id }) => id));
  let succeeded = true;

  function recordFailure(): void {
    succeeded = false;
  }

  async function cancelAlarm(id: string): Promise<void> {
    await withTimeout(CALL_TIMEOUT, scheduler.cancel(id));
    queuedIds.delete(id);
  }

  async function reserveSlot(id: string): Promise<void> {
    const maxQueuedCount = queuedIds.has(id) ? PLAN_SLOTS : PLAN_SLOTS - 1;
    while (queuedIds.size > maxQueuedCount) {
      const obsoleteId = obsoleteIds.shift();
      if (obsoleteId === undefined) throw new RangeError(`No free slot for alarm ${id}`);
      await cancelAlarm(obsoleteId).catch(recordFailure);
    }
    queuedIds.add(id);
  }

  async function scheduleAlert(alert: Alert): Promise<void> {
    if (alert.fireAt - clock.now() >= MIN_LEAD) {
      await reserveSlot(alert.id);
      if ((await withTimeout(CALL_TIMEOUT, scheduler.schedule(alert))) !== 'denied') return;
    }
    // `alert` was not queued, so a pending alarm with its id and another fireAt must not fire.
    const hasMoved = pending.some(({ id, fireAt }) => id === alert.id && fireAt !== alert.fireAt);
    if (hasMoved) await cancelAlarm(alert.id);
  }

  // Alarms in `pending` are scheduled again, because Android still lists them after a force-stop.
  for (const alert of alerts) await scheduleAlert(alert).catch(recordFailure);
  for (const id of obsoleteIds) await cancelAlarm(id).catch(recordFailure);
  return succeeded;
}
