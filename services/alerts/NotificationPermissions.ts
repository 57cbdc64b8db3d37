import type { AlertSound } from './AlertScheduler';
import type { AlertButton } from './NotificationEvents';

/** From Android 8 a channel owns its sound for good, so each sound and usage has its own. */
export interface AlertChannel {
  id: string;
  name: string;
  sound: AlertSound;
  /** `notification` follows the ringer; `alarm` uses the alarm volume. */
  usage: 'notification' | 'alarm';
}

export interface AlertSetup {
  /** Channels to create or rename. */
  channels: AlertChannel[];
  /** Every id that this release can use. Other channels belong to replaced sounds. */
  validChannelIds: string[];
  buttonLabels: Record<AlertButton, string>;
}

export interface AlertPermission {
  granted: boolean;
  /** Whether the system would still show its prompt. */
  canAsk: boolean;
  /** Null where the system does not tell. */
  soundsOn: boolean | null;
  /** Ids of channels that the user blocked or silenced. Null where the system has no channels. */
  blockedChannelIds: string[] | null;
  /** False if the user has withdrawn exact alarms, which Android 12 allows. */
  exactAlarmsOn: boolean;
  /** Null where the system does not tell. */
  doNotDisturbOn: boolean | null;
}

/** What the system allows, and the ways to change it. */
export interface NotificationPermissions {
  /** Must come before `request` and before scheduling. */
  prepare(setup: AlertSetup): Promise<void>;
  read(): Promise<AlertPermission>;
  /** Shows the system prompt if it can still be shown. */
  request(): Promise<void>;
  openChannelSettings(channelId: string): Promise<void>;
  openExactAlarmSettings(): Promise<void>;
  openDoNotDisturbSettings(): Promise<void>;
}
