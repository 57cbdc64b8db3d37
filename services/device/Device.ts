import type { Language } from '@/domain/language';
import type { Zone } from '@/domain/time/zone';
import type { Unsubscribe } from '../listeners';

export interface DeviceLocale {
  /** BCP 47 tags, most preferred first. */
  languageTags: string[];
  clock24: boolean;
  /** 0 is Sunday. */
  firstWeekday: number;
  zone: Zone;
}

export interface Device {
  /** Read afresh on each call, since the user can change it while the app runs. */
  locale(): DeviceLocale;
  isForeground(): boolean;
  onForegroundChange(listener: (foreground: boolean) => void): Unsubscribe;
  /** Replaces the default action of Android's Back button with `listener`. */
  interceptBack(listener: () => void): Unsubscribe;
  /** Opens this app's page in the system settings. */
  openSettings(): Promise<void>;
  /** Tells the system which way its own views run. Ours mirror at once, with no reload. */
  setLanguage(language: Language): void;
  /** One light haptic tick. */
  tick(): void;
}
