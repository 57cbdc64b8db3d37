import type { AlertEvent } from '@/domain/alerts/events';
import { DAY, type Instant } from '@/domain/time/instant';
import type { SyncResult } from './alarmSync';
import type { AlertChannel } from './NotificationPermissions';
import type { PendingAlert } from './schedulePlan';

export type AlertIssue =
  | { kind: 'permission'; canAsk: boolean }
  | { kind: 'storage' | 'scheduler' | 'sounds' | 'exactAlarms' | 'doNotDisturb' }
  | { kind: 'channel'; channel: AlertChannel }
  | { kind: 'muted'; until: Instant };

const ALERT_TYPES = ['prayer', 'suhoor', 'iftar', 'repeat', 'pre', 'sunrise', 'dhikr'] as const;
type AlertType = (typeof ALERT_TYPES)[number];

/** The daily types that iOS's cap can end before the prayers. */
const REMINDER_TYPES: readonly AlertType[] = ['pre', 'sunrise', 'dhikr'];

export interface Coverage {
  type: AlertType;
  lastAt: Instant;
}

/** The single source of everything that screens say about alerts. */
export interface AlertStatus {
  /** Everything known to stop, delay or silence an alert, worst first. */
  issues: AlertIssue[];
  /** Null until the system has listed them. */
  pending: PendingAlert[] | null;
  coverage: Coverage[];
  /** The last alert that the user asked for. */
  lastAlertAt: Instant | null;
  /** The last reminder, if reminders end over a day before `lastAlertAt`. */
  lastReminderAt: Instant | null;
}

function listIssues({ permission, channels, failure }: SyncResult): AlertIssue[] {
  if (permission?.granted === false) return [{ kind: 'permission', canAsk: permission.canAsk }];
  const issues: AlertIssue[] = [];
  if (failure) issues.push({ kind: failure });
  if (permission?.soundsOn === false) issues.push({ kind: 'sounds' });
  for (const channel of channels) {
    const isBlocked =
      channel.sound.type !== 'none' && permission?.blockedChannelIds?.includes(channel.id);
    if (isBlocked) issues.push({ kind: 'channel', channel });
  }
  if (permission?.exactAlarmsOn === false) issues.push({ kind: 'exactAlarms' });
  if (permission?.doNotDisturbOn) issues.push({ kind: 'doNotDisturb' });
  return issues;
}

function getAlertType(event: AlertEvent): string {
  return event.kind === 'prayer' && event.time.prayer === 'sunrise' ? 'sunrise' : event.kind;
}

function listCoverage(pending: readonly PendingAlert[]): Coverage[] {
  const events = pending.flatMap((alert) => alert.events);
  const lastTimes = new Map(events.map((event) => [getAlertType(event), event.fireAt]));
  return ALERT_TYPES.flatMap((type) => {
    const lastAt = lastTimes.get(type);
    return lastAt === undefined ? [] : { type, lastAt };
  });
}

function getLastTime(coverage: readonly Coverage[]): Instant | null {
  return coverage.length > 0 ? Math.max(...coverage.map(({ lastAt }) => lastAt)) : null;
}

/** `muteEnd` is null unless a mute is in effect. */
export function getAlertStatus(result: SyncResult | null, muteEnd: Instant | null): AlertStatus {
  const issues = result ? listIssues(result) : [];
  if (muteEnd !== null) issues.push({ kind: 'muted', until: muteEnd });

  const pending = result?.pending ?? null;
  const coverage = listCoverage(pending ?? []);
  const lastAlertAt = getLastTime(coverage);
  const reminderEnd = getLastTime(coverage.filter(({ type }) => REMINDER_TYPES.includes(type)));
  const endsEarly = lastAlertAt !== null && reminderEnd !== null && lastAlertAt - reminderEnd > DAY;
  return { issues, pending, coverage, lastAlertAt, lastReminderAt: endsEarly ? reminderEnd : null };
}
