import * as v from 'valibot';
import {
  DEFAULT_RAMADAN_ALARM,
  type RamadanAlarm,
  SUHOOR_MINUTES,
} from '@/domain/alerts/preferences';
import { addFields, type RecordDefinitions } from '../recordDefinition';
import { createIntegerSchema, createObjectSchema } from '../schemas';

export interface CalendarRecords {
  ramadanAlarm: RamadanAlarm;
}

export const CALENDAR_DEFINITIONS: RecordDefinitions<CalendarRecords> = {
  ramadanAlarm: {
    migrations: [(data) => addFields(data, { suhoorWakeMe: true })],
    schema: createObjectSchema(DEFAULT_RAMADAN_ALARM, {
      suhoorEnabled: v.boolean(),
      suhoorMinutesBefore: createIntegerSchema(SUHOOR_MINUTES),
      suhoorWakeMe: v.boolean(),
      iftarEnabled: v.boolean(),
    }),
    getDefault: () => DEFAULT_RAMADAN_ALARM,
  },
};
