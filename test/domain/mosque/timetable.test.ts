import { createMosque } from '@/domain/mosque/mosque';
import { getMosqueReminder } from '@/domain/mosque/reminder';
import { NO_ADJUSTMENTS } from '@/domain/prayer/adjustments';
import { createTimetable } from '@/domain/prayer/timetable';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import { buildRows } from '@/scripts/mosque/sampleTables';
import { LONDON } from '@/test/support/localities';
import { importRows } from './importRows';

const JANUARY = importRows(buildRows(LONDON, '2027-01-01', 31)).table;
const MATCH = {
  kind: 'match',
  recheckOn: '2027-02-07',
  settings: { ...DEFAULT_SETTINGS, method: 'ISNA', asrSchool: 'Shafi' },
  latitude: null,
  offsets: NO_ADJUSTMENTS,
  ishaFollowsMaghrib: false,
};

function getDay(times, date, adjustments = NO_ADJUSTMENTS) {
  const mosque = times && createMosque(times);
  return createTimetable({ ...LONDON, mosque, adjustments }, DEFAULT_SETTINGS).day(date);
}

function importWithoutYear(firstDate, dayCount) {
  return importRows(
    buildRows(LONDON, firstDate, dayCount).map((row) => row.with(0, row[0].slice(5))),
  ).table;
}

test.each(['2026-12-31', '2027-02-01', '2028-01-15'])(
  '%s, outside the table, is calculated',
  (date) => {
    expect(getDay(JANUARY, date)).toEqual(getDay(null, date));
  },
);

test('a later adjustment is added to the mosque’s time', () => {
  const { isha } = getDay(JANUARY, '2027-01-15', { ...NO_ADJUSTMENTS, isha: 5 });
  expect(isha.at - getDay(JANUARY, '2027-01-15').isha.at).toBe(5 * 60_000);
});

test('a matched Fajr that its offset pushes past sunrise is calculated', () => {
  const match = { ...MATCH, offsets: { ...NO_ADJUSTMENTS, fajr: 100 } };
  expect(getDay(match, '2027-03-15').fajr).toEqual(getDay(null, '2027-03-15').fajr);
});

describe('getMosqueReminder', () => {
  test.each([
    ['2027-01-23', null],
    ['2027-01-24', { kind: 'ending', date: '2027-01-31' }],
    ['2027-01-31', { kind: 'ending', date: '2027-01-31' }],
    ['2027-02-01', { kind: 'ended', date: '2027-01-31' }],
  ])('a January table on %s gives %j', (today, expected) => {
    expect(getMosqueReminder(JANUARY, today)).toEqual(expected);
  });

  test('a whole year that repeats never ends', () => {
    expect(getMosqueReminder(importWithoutYear('2027-01-01', 365), '2027-12-30')).toBeNull();
  });

  test('a repeating December and January end with January', () => {
    const table = importWithoutYear('2026-12-01', 62);
    expect(getMosqueReminder(table, '2029-12-30')).toBeNull();
    expect(getMosqueReminder(table, '2030-01-30')).toEqual({ kind: 'ending', date: '2030-01-31' });
  });

  test('a match is due from its recheck date', () => {
    expect(getMosqueReminder(MATCH, '2027-02-06')).toBeNull();
    expect(getMosqueReminder(MATCH, '2027-02-07').kind).toBe('recheck');
  });
});
