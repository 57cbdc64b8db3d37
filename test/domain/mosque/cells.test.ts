import { buildRows, formatClockTime } from '@/scripts/mosque/sampleTables';
import { LONDON } from '@/test/support/localities';
import { addMinutes, expectRows, formatTwelveHour, importRows } from './importRows';

const JANUARY = buildRows(LONDON, '2027-01-01', 31);

/** Rewrites each time. `formatCell` also gets the time above it. */
function mapTimes(formatCell) {
  return JANUARY.map((row, rowIndex) =>
    row.map((cell, index) =>
      index === 0 ? cell : formatCell(cell, JANUARY[rowIndex - 1]?.[index]),
    ),
  );
}

test.each([
  [
    'numbers that have lost their zeros',
    (time) => String(Number(formatTwelveHour(time).replace(':', '.'))),
  ],
  ['digits with no separator', (time) => time.replace(':', '')],
  ['ditto marks', (time, above) => (time === above ? '“' : time)],
  [
    'minutes whose hour carries down',
    (time, above) =>
      above?.startsWith(time.slice(0, 2)) ? String(+time.slice(3)) : time.replace(':', '  '),
  ],
])('times written as %s are read', (_, formatCell) => {
  expectRows(importRows(mapTimes(formatCell)), JANUARY);
});

test('the seconds of Maghrib round up', () => {
  const { timetable } = importRows(mapTimes((time) => `${time}:10`));
  expect(formatClockTime(timetable.day('2027-01-01').maghrib.at, LONDON.timezone)).toBe(
    addMinutes(JANUARY[0][5], 1),
  );
});

describe.each([0, 15, 30])('an error in row index %i', (rowIndex) => {
  const row = JANUARY[rowIndex];

  test.each([
    ['unreadable', '6:7x'],
    ['farFromSun', addMinutes(row[6], 180)],
    ['farFromAdjacentDays', addMinutes(row[6], 10)],
  ])('is reported as %s and replaced by the calculated time', (fault, text) => {
    const { doubtfulCells, timetable } = importRows(JANUARY.with(rowIndex, row.with(6, text)));
    expect(doubtfulCells).toMatchObject([{ rowNumber: rowIndex + 1, text, fault }]);
    expect(timetable.day(row[0])).toMatchObject({
      isha: { basis: 'method' },
      maghrib: { basis: 'mosque' },
    });
  });
});

test.each([2, 3])('the same error on %i days running is reported for each', (dayCount) => {
  const isWrong = (index) => index >= 10 && index < 10 + dayCount;
  const rows = JANUARY.map((row, index) =>
    isWrong(index) ? row.with(1, addMinutes(row[1], 20)) : row,
  );
  expect(importRows(rows).doubtfulCells).toHaveLength(dayCount);
});

test('a lasting step, such as a later Isha in Ramadan, is kept', () => {
  const rows = JANUARY.map((row, index) =>
    index < 12 ? row : row.with(6, addMinutes(row[6], 30)),
  );
  expectRows(importRows(rows), rows);
});

test('a row whose cells have slipped a column is dropped whole', () => {
  const slipped = JANUARY[9].toSpliced(1, 0, addMinutes(JANUARY[9][1], -3));
  const day = importRows(JANUARY.with(9, slipped)).timetable.day('2027-01-10');
  expect(Object.values(day).map(({ basis }) => basis)).not.toContain('mosque');
});

describe('a congregation column', () => {
  function readDhuhrCongregation(getCell, date) {
    const header = ['Date', 'Fajr', 'Sunrise', 'Dhuhr', 'Asr', 'Maghrib', 'Isha', 'Jamaat'];
    const { timetable } = importRows([
      header,
      ...JANUARY.map((row, index) => [...row, getCell(index + 1)]),
    ]);
    const { congregationAt } = timetable.day(date).dhuhr;
    return congregationAt && formatClockTime(congregationAt, LONDON.timezone);
  }

  test('that is mostly blank repeats the time above', () => {
    expect(readDhuhrCongregation((day) => (day % 7 === 1 ? '1:00' : ''), '2027-01-05')).toBe(
      '13:00',
    );
  });

  test('that has been blank for weeks repeats nothing', () => {
    expect(readDhuhrCongregation((day) => (day <= 5 ? '1:00' : ''), '2027-01-30')).toBeNull();
  });

  test('that is blank only on Fridays has no time then', () => {
    expect(readDhuhrCongregation((day) => (day % 7 === 1 ? '' : '1:00'), '2027-01-08')).toBeNull();
  });

  test('drops a time before the start', () => {
    expect(readDhuhrCongregation((day) => (day === 5 ? '11:00' : '1:00'), '2027-01-05')).toBeNull();
  });
});
