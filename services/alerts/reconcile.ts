import { isTooLate, isUnplanned, type ScheduledAlarm } from '@/domain/alerts/alarm';
import { type Instant, SECOND } from '@/domain/time/instant';
import type { Clock } from '../clock/Clock';
import type { Alert, AlertScheduler } from './AlertScheduler';
import type { CallGuard } from './nativeCalls';

/** The systems drop or refuse a time that is closer than this. */
const MIN_LEAD = 2 * SECOND;

/** One slot stays free for Test athan or the travel notice. */
export function getPlanSlotCount({ capacity }: AlertScheduler): number {
  return capacity - 1;
}

/** Returns the first whole second that leaves half a second in which to schedule an alarm. */
export function getEarliestFireTime(now: Instant): Instant {
  return Math.round(now / SECOND) * SECOND + MIN_LEAD + SECOND;
}

/**
 * Gives an alert that is too near to schedule the time at which it will fire. A pending alarm that
 * is about to fire with the same sound is left alone, because replacing it could sound it twice.
 */
export function retimeDueAlert(
  alert: Alert,
  pending: readonly ScheduledAlarm[],
  now: Instant,
): Alert {
  if (alert.fireAt - now >= MIN_LEAD) return alert;
  const imminentAlarm = pending.find(
    ({ id, channelId, fireAt }) =>
      id === alert.id && channelId === alert.channelId && fireAt - now < MIN_LEAD,
  );
  return { ...alert, fireAt: imminentAlarm?.fireAt ?? getEarliestFireTime(now) };
}

/**
 * Changes the system queue from `pending` to `alerts`.
 *
 * Obsolete alarms are cancelled one at a time as their slots are needed, and the remainder last.
 * The queue therefore never exceeds its capacity, and is not empty if the process is killed.
 */
export async function reconcileAlarms(
  { scheduler, clock }: { scheduler: AlertScheduler; clock: Clock },
  guardCall: CallGuard,
  pending: readonly ScheduledAlarm[],
  alerts: readonly Alert[],
): Promise<void> {
  const now = clock.now();
  const plannedIds = new Set(alerts.map(({ id }) => id));
  const queuedAlarms = pending.filter(
    (alarm) => !isUnplanned(alarm) || isTooLate(alarm.fireAt, now),
  );
  const queuedIds = new Set(queuedAlarms.map(({ id }) => id));
  const obsoleteIds = queuedAlarms
    .filter(({ id }) => !plannedIds.has(id))
    .sort((a, b) => a.fireAt - b.fireAt)
    .map(({ id }) => id);

  async function cancelAlarm(id: string): Promise<void> {
    if ((await guardCall('scheduler.cancel', scheduler.cancel(id))) !== null) queuedIds.delete(id);
  }

  function hasSlot(id: string): boolean {
    return queuedIds.size + (queuedIds.has(id) ? 0 : 1) <= getPlanSlotCount(scheduler);
  }

  async function scheduleAlert(alert: Alert): Promise<boolean> {
    while (!hasSlot(alert.id)) {
      const obsoleteId = obsoleteIds.shift();
      if (obsoleteId === undefined) return false;
      await cancelAlarm(obsoleteId);
    }
    if (alert.fireAt - clock.now() < MIN_LEAD) return false;
    queuedIds.add(alert.id);
    return (await guardCall('scheduler.schedule', scheduler.schedule(alert))) !== 'denied';
  }

  function hasOutdatedAlarm({ id, fireAt, channelId }: Alert): boolean {
    const alarm = pending.find((candidate) => candidate.id === id);
    return alarm !== undefined && (alarm.fireAt !== fireAt || alarm.channelId !== channelId);
  }

  // Alarms in `pending` are scheduled again, because Android still lists them after a force-stop.
  for (const alert of alerts) {
    const wasSubmitted = await scheduleAlert(alert);
    if (!wasSubmitted && hasOutdatedAlarm(alert)) await cancelAlarm(alert.id);
  }
  for (const id of obsoleteIds) await cancelAlarm(id);
}
