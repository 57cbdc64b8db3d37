import type { Language } from './language';
import { AUTOMATIC, type CalculationSettings } from './prayer/conventions';
import type { TimeOfDay } from './time/timeOfDay';

export const THEMES = ['system', 'light', 'dark'] as const;

export interface Settings extends CalculationSettings {
  language: Language;
  hijriOffset: number;
  clock24: boolean;
  theme: (typeof THEMES)[number];
  morningReminder: TimeOfDay | null;
  eveningReminder: TimeOfDay | null;
  onboarded: boolean;
}

/** A fresh install takes `language` and `clock24` from the phone. */
export const DEFAULT_SETTINGS: Settings = {
  language: 'en',
  method: AUTOMATIC,
  asrSchool: AUTOMATIC,
  highLatRule: 'TwilightAngle',
  customFajrAngle: 18,
  customIshaAngle: 17,
  hijriOffset: 0,
  clock24: true,
  theme: 'system',
  morningReminder: null,
  eveningReminder: null,
  onboarded: false,
};
