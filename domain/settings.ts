import type { Language } from './language';
import { AUTOMATIC, type CalculationSettings } from './prayer/conventions';
import type { TimeOfDay } from './time/timeOfDay';

export const THEMES = ['system', 'light', 'dark'] as const;
export const HIJRI_CALENDARS = [AUTOMATIC, 'UmmAlQura'] as const;

export interface Settings extends CalculationSettings {
  language: Language;
  hijriCalendar: (typeof HIJRI_CALENDARS)[number];
  hijriOffset: number;
  clock24: boolean;
  /** Whether numbers use the system font and the language's own digits, in place of LEDs and 0-9. */
  plainNumerals: boolean;
  theme: (typeof THEMES)[number];
  morningReminder: TimeOfDay | null;
  eveningReminder: TimeOfDay | null;
  /** The times that the reminders take when they are enabled. */
  lastMorningReminder: TimeOfDay;
  lastEveningReminder: TimeOfDay;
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
  hijriCalendar: AUTOMATIC,
  hijriOffset: 0,
  clock24: true,
  plainNumerals: false,
  theme: 'system',
  morningReminder: null,
  eveningReminder: null,
  lastMorningReminder: '07:00',
  lastEveningReminder: '17:00',
  onboarded: false,
};
