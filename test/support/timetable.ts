import { createTimetable } from '@/domain/prayer/timetable';
import { buildAlertRecords } from './records';

/** Builds the timetable of `place` with default records, merged with the given overrides. */
export function buildTimetable(place, settings = {}, prayerAlerts = {}) {
  const records = buildAlertRecords({ settings, prayerAlerts });
  return createTimetable(place, records.settings, records.prayerAlerts);
}
