import { byPrayer, type Prayer } from '../prayer/prayers';

const ALERT_MODES = ['silent', 'notify', 'athan'] as const;
export type AlertMode = (typeof ALERT_MODES)[number];

export const ATHAN_LENGTHS = ['full', 'short'] as const;
export type AthanLength = (typeof ATHAN_LENGTHS)[number];

export const PRE_MINUTES = { min: 0, max: 60 } as const;
export const SUHOOR_MINUTES = { min: 0, max: 120, step: 5 } as const;

export interface PrayerAlert {
  mode: AlertMode;
  /** An id that names no bundled voice means the first voice. */
  voiceId: string;
  athanLength: AthanLength;
  preMinutes: number;
  /** Whether the alert repeats until the user responds. Applies only to Fajr. */
  wakeMe: boolean;
}

export type PrayerAlerts = Record<Prayer, PrayerAlert>;

export interface RamadanAlarm {
  suhoorEnabled: boolean;
  suhoorMinutesBefore: number;
  /** Whether the Suhoor alarm repeats until the user responds. */
  suhoorWakeMe: boolean;
  iftarEnabled: boolean;
}

export function hasRamadanAlarm({ suhoorEnabled, iftarEnabled }: RamadanAlarm): boolean {
  return suhoorEnabled || iftarEnabled;
}

/** No athan is called at sunrise. */
export function modesFor(prayer: Prayer): readonly AlertMode[] {
  return ALERT_MODES.filter((mode) => prayer !== 'sunrise' || mode !== 'athan');
}

export const DEFAULT_PRAYER_ALERTS: PrayerAlerts = byPrayer((prayer) => ({
  mode: prayer === 'sunrise' ? 'silent' : 'athan',
  voiceId: '',
  athanLength: 'full',
  preMinutes: 0,
  wakeMe: false,
}));

export const DEFAULT_RAMADAN_ALARM: RamadanAlarm = {
  suhoorEnabled: false,
  suhoorMinutesBefore: 30,
  suhoorWakeMe: true,
  iftarEnabled: false,
};
