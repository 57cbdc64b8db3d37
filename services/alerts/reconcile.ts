import { LATE_LIMIT, type ScheduledAlarm } from '@/domain/alerts/alarm';
import { MAX_PENDING } from '@/domain/alerts/plan';
import { type Instant, SECOND } from '@/domain/time/instant';
import { within } from '../async';
import type { Clock } from '../clock/Clock';
import type { Alert, AlertScheduler } from './AlertScheduler';

/** A call that hangs must not hold up every later sync. */
export const CALL_TIMEOUT = 10 * SECOND;

/** The systems drop or refuse a time that is closer than this. */
const MIN_LEAD = 2 * SECOND;

/** Still pending after its time: a dozing Android phone will yet show it. */
export function isOverdue({ fireAt }: ScheduledAlarm, now: Instant): boolean {
  return fireAt <= now && now - fireAt <= LATE_LIMIT;
}

/**
 * Makes the system's queue hold `alerts`, which were planned at `plannedAt`. Tells whether every
 * call succeeded.
 */
export async function reconcile(
  { scheduler, clock }: { scheduler: AlertScheduler; clock: Clock },
  pending: readonly ScheduledAlarm[],
  alerts: readonly Alert[],
  plannedAt: Instant,
): Promise<boolean> {
  const wanted = new Set(alerts.map(({ id }) => id));
  const stays = (alarm: ScheduledAlarm): boolean =>
    wanted.has(alarm.id) ||
    isOverdue(alarm, plannedAt) ||
    (alarm.kind === 'test' && alarm.fireAt > plannedAt);

  const cancels = pending
    .filter((alarm) => !stays(alarm))
    .map(
      ({ id }) =>
        () =>
          scheduler.cancel(id),
    );
  // Listed alarms are scheduled again too, since Android still lists them after a force-stop.
  const schedules = alerts.map((alert) => async () => {
    if (alert.fireAt - clock.now() < MIN_LEAD) return;
    const denied = (await scheduler.schedule(alert)) === 'denied';
    // If permission comes back while the app is closed, an old time must not ring.
    const stale =
      denied && pending.some(({ id, fireAt }) => id === alert.id && fireAt !== alert.fireAt);
    if (stale) await scheduler.cancel(alert.id);
  });

  // One new alarm goes in before the old ones go, so that a killed sync never leaves none.
  const makeRoom = cancels.splice(0, pending.length < MAX_PENDING ? 0 : 1);
  const steps = [...makeRoom, ...schedules.splice(0, 1), ...cancels, ...schedules];

  let complete = true;
  for (const step of steps) {
    await within(CALL_TIMEOUT, step()).catch(() => (complete = false));
  }
  return complete;
}
