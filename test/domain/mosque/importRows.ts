import { analyzeTimetable } from '@/domain/mosque/import/analyze';
import { buildPreview } from '@/domain/mosque/import/preview';
import { createMosque } from '@/domain/mosque/mosque';
import { createTimetable } from '@/domain/prayer/timetable';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import { wallTimeOf } from '@/domain/time/timeOfDay';
import { formatRow } from '@/scripts/mosque/sampleTables';
import { LONDON } from '@/test/support/localities';

const DEFAULT_OPTIONS = { site: LONDON, asrSchool: 'Shafi', today: '2027-01-08' };

export function analyzeSheets(sheets, options = {}) {
  return analyzeTimetable(sheets, { ...DEFAULT_OPTIONS, ...options });
}

export function analyzeRows(rows, options = {}) {
  return analyzeSheets([{ name: '', rows }], options);
}

/** Returns the preview, and the timetable that saving it gives. */
export function importSheets(sheets, { overrides = {}, ...options } = {}) {
  const { site, today } = { ...DEFAULT_OPTIONS, ...options };
  const result = analyzeSheets(sheets, options);
  if (result.status !== 'analyzed') throw new Error(`Not imported: ${JSON.stringify(result)}`);
  const preview = buildPreview(result, overrides, today);
  const place = { ...site, mosque: createMosque(preview.table) };
  return {
    ...preview,
    timetable: createTimetable(place, { ...DEFAULT_SETTINGS, method: 'Egypt' }),
  };
}

export function importRows(rows, options = {}) {
  return importSheets([{ name: '', rows }], options);
}

/** Asserts that `timetable` gives each of `expectedRows`, which come from `buildRows`. */
export function expectRows({ timetable }, expectedRows) {
  const actual = expectedRows.map(([date]) => formatRow(timetable, date).join());
  expect(actual).toEqual(expectedRows.map((row) => row.join()));
}

export function addMinutes(time, minutes) {
  return new Date(Date.parse(`2027-01-01T${time}Z`) + minutes * 60_000).toISOString().slice(11, 16);
}

/** Returns the first quarter hour that is at least 5 minutes after `time`. */
export function getNextQuarterHour(time) {
  const earliest = addMinutes(time, 5);
  return addMinutes(earliest, (60 - wallTimeOf(earliest).minute) % 15);
}

export function formatTwelveHour(time) {
  return `${wallTimeOf(time).hour % 12 || 12}${time.slice(2)}`;
}
