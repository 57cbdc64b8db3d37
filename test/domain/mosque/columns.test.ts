import { buildRows, formatClockTime } from '@/scripts/mosque/sampleTables';
import { LONDON, PARIS, TROMSO } from '@/test/support/localities';
import {
  addMinutes,
  analyzeRows,
  expectRows,
  formatTwelveHour,
  getNextQuarterHour,
  importRows,
} from './importRows';

const MARCH = buildRows(LONDON, '2027-03-01', 31);
const HANAFI_MARCH = buildRows(LONDON, '2027-03-01', 31, { asrSchool: 'Hanafi' });

/** Inserts a column before `columnIndex` of each row of MARCH. */
function insertColumn(columnIndex, getCell) {
  return MARCH.map((row, rowIndex) => row.toSpliced(columnIndex, 0, getCell(row, rowIndex)));
}

describe('two Asr columns', () => {
  const rows = insertColumn(5, (_, index) => HANAFI_MARCH[index][4]);

  test.each([
    ['Shafi', MARCH],
    ['Hanafi', HANAFI_MARCH],
  ])('the %s school takes its own', (asrSchool, expectedRows) => {
    expectRows(importRows(rows, { asrSchool }), expectedRows);
  });

  test('the later one is not taken for a congregation', () => {
    expect(importRows(rows).columns.congregation.asr).toBeNull();
  });

  test('the user can choose the other', () => {
    expectRows(importRows(rows, { overrides: { 'start.asr': 5 } }), HANAFI_MARCH);
  });
});

test.each([
  ['Imsak', 1, (row) => addMinutes(row[1], -10)],
  ['Duha', 3, (row) => addMinutes(row[2], 20)],
  ['the zenith', 3, (row) => addMinutes(row[3], -3)],
  ['sunset', 5, (row) => addMinutes(row[5], -3)],
])('a column for %s is not taken for a start', (_, columnIndex, getCell) => {
  expectRows(importRows(insertColumn(columnIndex, getCell)), MARCH);
});

describe('two dawn columns 20 minutes apart', () => {
  const rows = insertColumn(2, (row) => addMinutes(row[1], 20));

  test('raise a question', () => {
    expect(importRows(rows).questions).toMatchObject([
      { prayer: 'fajr', column: { index: 1 }, alternative: { index: 2 } },
    ]);
  });

  test('the column chosen as the start is not also its congregation', () => {
    const { questions, columns } = importRows(rows, { overrides: { 'start.fajr': 2 } });
    expect(questions).toEqual([]);
    expect(columns.congregation.fajr).toBeNull();
  });

  test('a header that says iqamah settles it', () => {
    const { questions, columns } = importRows([['', 'الفجر', 'الإقامة'], ...rows]);
    expect(questions).toEqual([]);
    expect(columns.congregation.fajr.index).toBe(2);
  });
});

test('a prayer with only a congregation column is calculated, with a warning', () => {
  const rows = MARCH.map((row) => row.with(6, getNextQuarterHour(row[6])));
  const { timetable, warnings } = importRows(rows);
  const { basis, congregationAt } = timetable.day('2027-03-01').isha;
  expect([basis, formatClockTime(congregationAt, LONDON.timezone)]).toEqual(['method', rows[0][6]]);
  expect(warnings).toEqual([{ kind: 'missingPrayer', prayer: 'isha' }]);
});

test('an iqamah that happens to fall at the Hanafi Asr is not taken for it', () => {
  const january = buildRows(LONDON, '2027-01-01', 31);
  const rows = january.map((row) => [...row, addMinutes(row[4], 30), addMinutes(row[6], 30)]);
  expectRows(importRows(rows, { asrSchool: 'Hanafi' }), january);
});

test('columns for midnight and the last third of the night are ignored', () => {
  const rows = MARCH.map((row) => [...row, addMinutes(row[3], 722), addMinutes(row[3], 840)]);
  expectRows(importRows(rows), MARCH);
});

describe('columns in alphabetical order, in a week when Fajr and Asr are 12 hours apart', () => {
  const week = buildRows(LONDON, '2027-04-01', 7);
  const rows = week.map((row) => [0, 4, 3, 1, 6, 5, 2].map((index) => row[index]));

  test('are read on a 24-hour clock', () => {
    expectRows(importRows(rows), week);
  });

  test('raise a question on a 12-hour clock', () => {
    const { questions } = importRows(
      rows.map(([date, ...times]) => [date, ...times.map(formatTwelveHour)]),
    );
    expect(questions).toContainEqual(expect.objectContaining({ prayer: 'fajr' }));
  });
});

test('a Friday column is not taken for the daily Dhuhr congregation', () => {
  const rows = insertColumn(4, (_, index) => (index % 7 === 4 ? '13:30' : ''));
  expect(importRows(rows).columns.congregation.dhuhr).toBeNull();
});

test('an Arctic table that keeps the times of 64° N is read', () => {
  const rows = buildRows({ ...TROMSO, lat: 64 }, '2027-01-01', 365);
  expectRows(importRows(rows, { site: TROMSO }), rows);
});

describe('a table that does not fit the Place', () => {
  test.each([
    ['Paris', PARIS],
    ['Bristol', { ...LONDON, lat: 51.45, lng: -2.59 }],
    ['Hull', { ...LONDON, lat: 53.74, lng: -0.33 }],
  ])('a year for %s is refused in London', (_, site) => {
    expect(analyzeRows(buildRows(site, '2027-01-01', 365)).reason).toMatch(/^other/);
  });

  test('a year for a town 60 km east gets a warning', () => {
    const rows = buildRows({ ...LONDON, lng: 0.8 }, '2027-01-01', 365);
    expect(importRows(rows).warnings).toEqual([{ kind: 'nearbyPlace' }]);
  });

  test('a table an hour off the clock is refused', () => {
    const rows = buildRows({ ...LONDON, timezone: 'UTC' }, '2027-07-01', 31);
    expect(analyzeRows(rows).reason).toBe('otherClock');
  });

  test('a table of congregation times alone is refused', () => {
    const rows = MARCH.map(([date, ...times]) => [date, ...times.map(getNextQuarterHour)]);
    expect(analyzeRows(rows).reason).toBe('otherPlace');
  });
});
