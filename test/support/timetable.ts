import { createTimetable } from '@/domain/prayer/timetable';
import { buildAlertRecords } from './records';

/** Builds the timetable of `place` with default records, merged with the given overrides. */
export function buildTimetable(place, settings = {}, adjustments = {}) {
  const records = buildAlertRecords({ place, settings, adjustments });
  return createTimetable(records.place, records.settings);
}
