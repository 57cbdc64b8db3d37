import * as v from 'valibot';
import {
  DEFAULT_RAMADAN_ALARM,
  type RamadanAlarm,
  SUHOOR_MINUTES,
} from '@/domain/alerts/preferences';
import { MONTH_LENGTHS } from '@/domain/calendar/hijri';
import type { RamadanAnnouncement } from '@/domain/calendar/hijriCalendar';
import { addFields, type RecordDefinitions } from '../recordDefinition';
import {
  civilDateSchema,
  createIntegerSchema,
  createListSchema,
  createObjectSchema,
} from '../schemas';

export interface CalendarRecords {
  ramadanAlarm: RamadanAlarm;
  ramadanAnnouncements: RamadanAnnouncement[];
}

const announcementSchema = v.object({
  year: v.pipe(v.number(), v.integer()),
  start: civilDateSchema,
  dayCount: v.nullable(v.picklist(MONTH_LENGTHS)),
});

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
  ramadanAnnouncements: {
    migrations: [],
    schema: createListSchema(announcementSchema),
    getDefault: () => [],
  },
};
