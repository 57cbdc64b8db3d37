import type { AlarmKind, Destination, ScheduledAlarm } from '@/domain/alerts/alarm';
import type { Instant } from '@/domain/time/instant';

export type AlertSound =
  | { type: 'none' }
  /** The phone's own notification tone. */
  | { type: 'tone' }
  /** A bundled sound, named without folder or extension. The chime wakes for Suhoor. */
  | { type: 'athan' | 'chime'; file: string };

/** An alarm with its translated text, ready for the system. */
export interface Alert {
  id: string;
  kind: AlarmKind;
  fireAt: Instant;
  title: string;
  body: string;
  sound: AlertSound;
  channelId: string;
  opens: Destination;
}

export interface AlertScheduler {
  /** Replaces any pending alarm with the same id. Queues nothing without permission. */
  schedule(alarm: Alert): Promise<ScheduledAlarm | 'denied'>;
  cancel(id: string): Promise<void>;
  cancelAll(): Promise<void>;
  listPending(): Promise<ScheduledAlarm[]>;
}
