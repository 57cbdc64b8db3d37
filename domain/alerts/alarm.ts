import type { DhikrCategory } from '../adhkar/dhikr';
import type { Prayer } from '../prayer/prayers';
import { type Instant, MINUTE } from '../time/instant';

/**
 * When alarms share an instant, the kind listed first leads. `renew` is the last notice, which asks
 * the user to open the app.
 */
export const ALARM_KINDS = ['prayer', 'suhoor', 'iftar', 'pre', 'dhikr', 'renew', 'test'] as const;
export type AlarmKind = (typeof ALARM_KINDS)[number];

/** The screen that a tap on the alert opens. */
export type Destination =
  | { screen: 'athan'; prayer: Prayer }
  | { screen: 'adhkar'; category: DhikrCategory }
  | { screen: 'ramadan' }
  | { screen: 'home' };

export interface ScheduledAlarm {
  id: string;
  kind: AlarmKind;
  fireAt: Instant;
  osNotificationId: string;
}

/** An athan later than this is shown but not played. */
const LATE_LIMIT = 20 * MINUTE;

export function isTooLate(fireAt: Instant, now: Instant): boolean {
  return now - fireAt > LATE_LIMIT;
}
