import { DAY, type Instant, MINUTE } from '../time/instant';
import { isTooLate } from './alarm';
import type { AlertEvent } from './events';

/** One event as it was handed to the system. */
export interface Announcement {
  eventId: string;
  /** The event's own time. `fireAt` is later if the event had already passed. */
  eventAt: Instant;
  alarmId: string;
  fireAt: Instant;
}

export interface AlertHistory {
  /** Already shown to the user, oldest first. */
  delivered: readonly Announcement[];
  /** Scheduled by the last sync and not shown yet. */
  outstanding: readonly Announcement[];
  /** When the user last opened the app or answered an alarm. */
  awakeAt: Instant | null;
}

interface AlarmTime {
  id: string;
  fireAt: Instant;
}

export const EMPTY_HISTORY: AlertHistory = { delivered: [], outstanding: [], awakeAt: null };

/** A delivered prayer is announced again only if it moves at least this much later. */
const MIN_REANNOUNCE_DELAY = 30 * MINUTE;

/**
 * An announcement is outstanding if it is after `now` or among the `pending` alarms. Setting the
 * clock back therefore undoes the deliveries after the new time.
 */
export function splitAnnouncements(
  announcements: readonly Announcement[],
  pending: readonly AlarmTime[],
  now: Instant,
): Omit<AlertHistory, 'awakeAt'> {
  const overdueAlarms = pending.filter(({ fireAt }) => fireAt <= now);
  const isOutstanding = ({ alarmId, fireAt }: Announcement): boolean =>
    fireAt > now || overdueAlarms.some((alarm) => alarm.id === alarmId && alarm.fireAt === fireAt);
  return {
    outstanding: announcements.filter(isOutstanding),
    delivered: announcements.filter((entry) => !isOutstanding(entry) && now - entry.fireAt < DAY),
  };
}

/** Returns the announcements of `alarms`, each at the time that `queue` holds for it. */
export function listAnnouncements(
  alarms: readonly (AlarmTime & { events: readonly AlertEvent[] })[],
  queue: readonly AlarmTime[],
): Announcement[] {
  const queuedTimes = new Map(queue.map(({ id, fireAt }) => [id, fireAt]));
  return alarms.flatMap((alarm) => {
    const fireAt = queuedTimes.get(alarm.id) ?? alarm.fireAt;
    // After a failed replacement the queue can hold an earlier time, and that is what is announced.
    return alarm.events.map((event) => ({
      eventId: event.id,
      eventAt: Math.min(event.fireAt, fireAt),
      alarmId: alarm.id,
      fireAt,
    }));
  });
}

/** Returns the `events` that are still to be announced. Those before `now` are due at once. */
export function filterDueEvents(
  events: readonly AlertEvent[],
  { delivered, outstanding, awakeAt }: AlertHistory,
  now: Instant,
): AlertEvent[] {
  const deliveredTimes = new Map(delivered.map(({ eventId, eventAt }) => [eventId, eventAt]));
  const outstandingTimes = new Map(outstanding.map(({ eventId, eventAt }) => [eventId, eventAt]));

  function isPrayerDue({ id, fireAt }: AlertEvent): boolean {
    const deliveredAt = deliveredTimes.get(id);
    if (deliveredAt !== undefined && fireAt - deliveredAt < MIN_REANNOUNCE_DELAY) return false;
    return fireAt > now || outstandingTimes.has(id) || deliveredAt !== undefined;
  }

  function isRepeatDue(repeatId: string, source: AlertEvent): boolean {
    if (source.fireAt > now) return isDue(source);
    const isAnswered = awakeAt !== null && awakeAt >= source.fireAt && awakeAt <= now;
    return !isAnswered && outstandingTimes.has(repeatId);
  }

  function isDue(event: AlertEvent): boolean {
    if (isTooLate(event.fireAt, now)) return false;
    if (event.kind === 'prayer' || event.kind === 'iftar') return isPrayerDue(event);
    if (event.kind === 'repeat' && !isRepeatDue(event.id, event.source)) return false;
    return event.fireAt > now || outstandingTimes.get(event.id) === event.fireAt;
  }

  return events.filter(isDue);
}
