import type { RecordDefinitions } from '../recordDefinition';
import { ADHKAR_DEFINITIONS, type AdhkarRecords } from './adhkar';
import { ALERT_DEFINITIONS, type StoredAlertRecords } from './alerts';
import { CALENDAR_DEFINITIONS, type CalendarRecords } from './calendar';
import { ERROR_LOG_DEFINITIONS, type ErrorLogRecords } from './errorLog';
import { KHATMA_DEFINITIONS, type KhatmaRecords } from './khatma';
import { PLACE_DEFINITIONS, type PlaceRecords } from './places';
import { SETTINGS_DEFINITIONS, type SettingsRecords } from './settings';

export interface Records
  extends
    SettingsRecords,
    PlaceRecords,
    StoredAlertRecords,
    CalendarRecords,
    AdhkarRecords,
    KhatmaRecords,
    ErrorLogRecords {}

export type RecordName = keyof Records;

export const RECORD_DEFINITIONS: RecordDefinitions<Records> = {
  ...SETTINGS_DEFINITIONS,
  ...PLACE_DEFINITIONS,
  ...ALERT_DEFINITIONS,
  ...CALENDAR_DEFINITIONS,
  ...ADHKAR_DEFINITIONS,
  ...KHATMA_DEFINITIONS,
  ...ERROR_LOG_DEFINITIONS,
};

export const RECORD_NAMES = Object.keys(RECORD_DEFINITIONS) as readonly RecordName[];
