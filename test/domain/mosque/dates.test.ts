import { buildRows } from '@/scripts/mosque/sampleTables';
import { LONDON, READING } from '@/test/support/localities';
import { analyzeRows, expectRows, importRows, importSheets } from './importRows';

const YEAR = buildRows(LONDON, '2027-01-01', 365);
const JANUARY = YEAR.slice(0, 31);
const FEBRUARY = YEAR.slice(31, 59);
const AUGUST = YEAR.filter(([date]) => date.startsWith('2027-08'));

const omitYear = (rows) => rows.map((row) => row.with(0, row[0].slice(5)));
const omitMonth = (rows) => rows.map((row) => row.with(0, row[0].slice(8)));

test.each([
  ['day first', (day) => `0${day}/02/2027`],
  ['month first', (day) => `02/0${day}/2027`],
])('a week whose dates are valid in both orders is read %s', (_, formatDate) => {
  const week = FEBRUARY.slice(0, 7);
  expectRows(importRows(week.map((row, index) => row.with(0, formatDate(index + 1)))), week);
});

test('a distant year in the title does not date the table', () => {
  expectRows(importRows([['Founded in 2005'], ...omitYear(JANUARY)]), JANUARY);
});

test('a month and day written as 1.0 are not taken for times', () => {
  const rows = JANUARY.map((row, index) => ['1.0', ...row.with(0, `${index + 1}.0`)]);
  expectRows(importRows(rows), JANUARY);
});

test('rows may run backwards', () => {
  expectRows(importRows(JANUARY.toReversed()), JANUARY);
});

test('a Hijri column before the date is ignored', () => {
  const rows = FEBRUARY.map((row, index) => [`${index + 1}/2/1448`, ...row]);
  expectRows(importRows(rows), FEBRUARY);
});

describe('a table with day numbers only', () => {
  test('gets its month from the sun, with a warning', () => {
    const imported = importRows(omitMonth(AUGUST));
    expectRows(imported, AUGUST);
    expect(imported.warnings).toEqual([{ kind: 'datesFromSun' }]);
  });

  test('takes each month and its year from the headings', () => {
    const imported = importRows([
      ['Ocak 2027'],
      ...omitMonth(JANUARY),
      ['أغسطس'],
      ...omitMonth(AUGUST),
    ]);
    expectRows(imported, [...JANUARY, ...AUGUST]);
    expect(imported.table.repeatsYearly).toBe(false);
  });

  test('is dated by the sun, with a warning, if the heading names another month', () => {
    expect(importRows([['Printed in March'], ...omitMonth(AUGUST)])).toMatchObject({
      coverage: { firstDate: '2027-08-01' },
      warnings: [{ kind: 'datesFromSun' }],
    });
  });
});

describe('a table numbered by the days of Ramadan', () => {
  const numberDays = (rows) => rows.map((row, index) => row.with(0, String(index + 1)));
  const ramadan = buildRows(LONDON, '2027-02-08', 30);

  test('asks for its first date', () => {
    expect(analyzeRows(numberDays(ramadan))).toMatchObject({
      status: 'needsStartDate',
      options: expect.arrayContaining(['2027-02-08']),
    });
  });

  test('starts on the chosen date, even if a row is missing', () => {
    const imported = importRows(numberDays(ramadan).toSpliced(9, 1), { startDate: '2027-02-08' });
    expectRows(imported, ramadan.toSpliced(9, 1));
  });

  test('asks even if it starts a day after a civil month does', () => {
    const rows = [['Ramadhan'], ...numberDays(buildRows(LONDON, '2022-04-02', 30))];
    expect(analyzeRows(rows, { today: '2022-04-01' }).status).toBe('needsStartDate');
  });
});

describe('a table with no year', () => {
  const { timetable, warnings } = importRows(omitYear(buildRows(LONDON, '2025-01-01', 365)));

  test('follows the clock changes of the year that it is used in', () => {
    // Summer time started on 30 March in 2025, and starts on 28 March in 2027.
    expect(timetable.day('2027-03-28').dhuhr).toMatchObject({
      basis: 'mosque',
      at: Date.parse('2027-03-28T13:06+01:00'),
    });
    expect(warnings).toEqual([]);
  });

  test('has a 29 February between the days on either side', () => {
    const [before, leapDay, after] = ['02-28', '02-29', '03-01'].map(
      (day) => timetable.day(`2028-${day}`).maghrib,
    );
    expect(leapDay.basis).toBe('mosque');
    expect(Math.abs(leapDay.at - (before.at + after.at) / 2)).toBeLessThanOrEqual(30_000);
  });
});

test('a table in winter time all year is moved to the local clock, with a warning', () => {
  const imported = importRows(buildRows({ ...LONDON, timezone: 'UTC' }, '2027-01-01', 365));
  expectRows(imported, YEAR);
  expect(imported.warnings).toEqual([{ kind: 'clockShift', dayCount: 217 }]);
});

test.each(['2072-01-10', '2027-01-01', '2027-01-32', ''])(
  'the mistyped date "%s" drops only its row',
  (date) => {
    const imported = importRows(JANUARY.with(9, JANUARY[9].with(0, date)));
    expectRows(imported, JANUARY.toSpliced(9, 1));
    expect(imported.doubtfulCells).toMatchObject([{ rowNumber: 10, fault: 'date' }]);
  },
);

test('the same dates for two towns are refused', () => {
  expect(analyzeRows([...JANUARY, ...buildRows(READING, '2027-01-01', 31)]).reason).toBe(
    'repeatedDates',
  );
});

test('two months side by side are refused', () => {
  const rows = omitMonth(JANUARY).map((row, index) => [...row, ...omitMonth(AUGUST)[index]]);
  expect(analyzeRows(rows).reason).toBe('sideBySide');
});

test('2,000 rows are read, and 2,001 are refused', () => {
  const rows = buildRows(LONDON, '2027-01-01', 2001);
  expect(analyzeRows(rows.slice(1)).status).toBe('analyzed');
  expect(analyzeRows(rows).reason).toBe('tooManyRows');
});

describe('a workbook', () => {
  test('with a sheet for each month is joined', () => {
    const sheets = [
      { name: 'Notes', rows: [['Welcome']] },
      { name: 'Jan', rows: omitMonth(JANUARY) },
      { name: 'Feb', rows: omitMonth(FEBRUARY) },
    ];
    const imported = importSheets(sheets);
    expectRows(imported, [...JANUARY, ...FEBRUARY]);
  });

  describe('with two sheets for the same days', () => {
    const hanafi = buildRows(LONDON, '2027-01-01', 31, { asrSchool: 'Hanafi' });
    const sheets = [
      { name: 'A', rows: JANUARY },
      { name: 'B', rows: hanafi },
    ];

    test('names the one that was read', () => {
      expect(importSheets(sheets).warnings).toEqual([{ kind: 'otherSheets', sheetName: 'A' }]);
    });

    test('reads the one that the user chooses', () => {
      expectRows(importSheets(sheets, { sheetName: 'B' }), hanafi);
    });
  });
});
