import * as v from 'valibot';
import { HIJRI_OFFSET } from '@/domain/calendar/hijri';
import { LANGUAGES } from '@/domain/language';
import { ASR_SCHOOLS, AUTOMATIC, HIGH_LAT_RULES } from '@/domain/prayer/conventions';
import { CUSTOM_ANGLE, METHOD_IDS } from '@/domain/prayer/methods';
import { DEFAULT_SETTINGS, HIJRI_CALENDARS, type Settings, THEMES } from '@/domain/settings';
import { isJsonObject } from '../json';
import { addFields, type RecordDefinitions } from '../recordDefinition';
import {
  createIntegerSchema,
  createListSchema,
  createNumberSchema,
  createObjectSchema,
  timeOfDaySchema,
} from '../schemas';

export interface SettingsRecords {
  settings: Settings;
  /** The ids of Home's one-time offers that the user has answered. */
  dismissedOffers: string[];
}

function migrateSettingsToV2(data: unknown): unknown {
  if (!isJsonObject(data)) return data;
  return addFields(data, {
    // An offset already corrects Umm al-Qura, so a country's calendar would shift dates twice.
    hijriCalendar: data.hijriOffset ? 'UmmAlQura' : AUTOMATIC,
    plainNumerals: false,
    lastMorningReminder: DEFAULT_SETTINGS.lastMorningReminder,
    lastEveningReminder: DEFAULT_SETTINGS.lastEveningReminder,
  });
}

export const SETTINGS_DEFINITIONS: RecordDefinitions<SettingsRecords> = {
  settings: {
    migrations: [migrateSettingsToV2],
    schema: createObjectSchema(DEFAULT_SETTINGS, {
      language: v.picklist(LANGUAGES),
      method: v.picklist([AUTOMATIC, ...METHOD_IDS]),
      asrSchool: v.picklist([AUTOMATIC, ...ASR_SCHOOLS]),
      highLatRule: v.picklist(HIGH_LAT_RULES),
      customFajrAngle: createNumberSchema(CUSTOM_ANGLE),
      customIshaAngle: createNumberSchema(CUSTOM_ANGLE),
      hijriCalendar: v.picklist(HIJRI_CALENDARS),
      hijriOffset: createIntegerSchema(HIJRI_OFFSET),
      clock24: v.boolean(),
      plainNumerals: v.boolean(),
      theme: v.picklist(THEMES),
      morningReminder: v.nullable(timeOfDaySchema),
      eveningReminder: v.nullable(timeOfDaySchema),
      lastMorningReminder: timeOfDaySchema,
      lastEveningReminder: timeOfDaySchema,
      onboarded: v.boolean(),
    }),
    getDefault: ({ language, clock24 }) => ({ ...DEFAULT_SETTINGS, language, clock24 }),
  },
  dismissedOffers: { migrations: [], schema: createListSchema(v.string()), getDefault: () => [] },
};
