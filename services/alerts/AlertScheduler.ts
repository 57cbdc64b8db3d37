import type { AlarmKind, Destination, ScheduledAlarm } from '@/domain/alerts/alarm';
import type { Instant } from '@/domain/time/instant';
import type { BundledSound } from '../audio/SoundPlayer';

export type AlertSound =
  | { type: 'none' }
  /** The phone's own notification tone. */
  | { type: 'tone' }
  | ({ type: 'athan' | 'chime' } & BundledSound);

/** An alarm with its translated text, ready for the system. */
export interface Alert {
  id: string;
  kind: AlarmKind;
  fireAt: Instant;
  title: string;
  body: string;
  sound: AlertSound;
  channelId: string;
  /** Whether it rings as an alarm on Android and has the "I'm awake" button. */
  isWakeAlarm: boolean;
  /** How long Android shows it. Absent for no limit. */
  timeoutMs?: number;
  opens: Destination;
}

export interface AlertScheduler {
  /** The largest number of alarms that may be pending. */
  readonly capacity: number;
  /** Replaces any pending alarm with the same id. Queues nothing without permission. */
  schedule(alarm: Alert): Promise<ScheduledAlarm | 'denied'>;
  cancel(id: string): Promise<void>;
  cancelAll(): Promise<void>;
  listPending(): Promise<ScheduledAlarm[]>;
}
