import type { Prayer } from '../prayer/prayers';
import { type Instant, MINUTE } from '../time/instant';
import type { RemindedCategory } from './events';

/**
 * When events share an instant, the kind listed first gives the alarm its id. `repeat` rings again
 * for Wake me, `sighting` asks about the new moon, and `renew` asks the user to open the app.
 */
export const ALARM_KINDS = [
  'prayer',
  'suhoor',
  'iftar',
  'repeat',
  'pre',
  'dhikr',
  'sighting',
  'renew',
  'travel',
  'test',
] as const;
export type AlarmKind = (typeof ALARM_KINDS)[number];

/** What a tap on the alert opens. `category` is set if the alert includes an adhkar reminder. */
export type Destination = { category?: RemindedCategory } & (
  { screen: 'athan'; prayer: Prayer } | { screen: 'home' | 'adhkar' | 'ramadan' }
);

export interface ScheduledAlarm {
  id: string;
  kind: AlarmKind;
  fireAt: Instant;
  osNotificationId: string;
  /** Identifies the alarm's sound. Absent if only the stored record knows of the alarm. */
  channelId?: string;
}

/** An athan later than this is shown but not played. */
export const LATE_LIMIT = 20 * MINUTE;

export function isTooLate(fireAt: Instant, now: Instant): boolean {
  return now - fireAt > LATE_LIMIT;
}

/** Whether an alarm is sent on demand, outside the plan. */
export function isUnplanned({ kind }: { kind: AlarmKind }): boolean {
  return kind === 'test' || kind === 'travel';
}
