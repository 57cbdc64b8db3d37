import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { runTimetable } from '@/scripts/timetable/run';

const MAKKAH_ARGS = ['--lat=21.4225', '--lng=39.8262', '--from=2027-02-08', '--days=2'];

async function getOutput(...extraArgs) {
  return (await runTimetable([...MAKKAH_ARGS, ...extraArgs])).output;
}

test('the title shows the settings of a fresh install', async () => {
  expect((await getOutput()).split('\n')[0]).toBe(
    'Makkah · Asia/Riyadh · UmmAlQura · Shafi · TwilightAngle',
  );
});

test('--json prints one object per day with ISO instants', async () => {
  expect(JSON.parse(await getOutput('--json'))).toMatchObject([
    { date: '2027-02-08', isha: '2027-02-08T17:15:00.000Z' },
    { date: '2027-02-09' },
  ]);
});

test('flag values are case-insensitive', async () => {
  const output = await getOutput(
    '--zone=europe/london',
    '--method=isna',
    '--asr=HANAFI',
    '--rule=middleofnight',
  );
  expect(output.split('\n')[0]).toBe('Makkah · Europe/London · ISNA · Hanafi · MiddleOfNight');
});

test('Arabic digits and decimal commas give the same output', async () => {
  expect(await getOutput('--lat=٢١٫٤٢٢٥', '--lng=39,8262', '--days=٢')).toBe(await getOutput());
});

test.each([
  ['lat', '91'],
  ['lng', 'abc'],
  ['from', '2027-02-30'],
  ['from', '01/02/2027'],
  ['days', '1000000'],
  ['zone', 'Mars/Base'],
  ['method', 'Unknown'],
  ['city', 'Qqqqqqq'],
  ['match', '05:10,12:20'],
])('--%s=%s is rejected with the flag and value', async (flag, value) => {
  await expect(getOutput(`--${flag}=${value}`)).rejects.toThrow(`Invalid --${flag} "${value}"`);
});

test('--json gives the Hijri date', async () => {
  expect(JSON.parse(await getOutput('--json'))[0].hijri).toBe('1448-09-01');
});

test('--city takes the first search result', async () => {
  const { output } = await runTimetable(['--city=karachi']);
  expect(output).toMatch(/^Karachi · Asia\/Karachi · /);
});

test('--help needs no position', async () => {
  expect((await runTimetable(['--help'])).output).toContain('--import=FILE');
});

describe('--match', () => {
  test('gives the typed times on the --from day', async () => {
    expect(await getOutput('--match=05:45,12:38,15:55,18:18,19:35')).toMatch(
      /2027-02-08 +05:45 +\S+ +12:38 +15:55 +18:18 +19:35/,
    );
  });

  test('warns of a time that is not fitted', async () => {
    const args = [...MAKKAH_ARGS, '--match=05:45,13:30,15:55,18:18,19:35'];
    expect((await runTimetable(args)).warnings).toEqual([
      expect.stringContaining('Dhuhr is not fitted.'),
    ]);
  });

  test('fails if most times are far from the sun', async () => {
    await expect(getOutput('--match=03:01,10:01,13:01,16:01,17:01')).rejects.toThrow('not fitted');
  });

  test('is rejected together with --import', async () => {
    await expect(getOutput('--match=1', '--import=a.csv')).rejects.toThrow('not both');
  });
});

describe('--import', () => {
  const directory = mkdtempSync(join(tmpdir(), 'timetable-'));
  const ROWS = [
    '05:41,06:55,12:36,15:52,18:16,19:46',
    '05:41,06:54,12:36,15:52,18:17,19:47',
    '05:40,06:54,12:36,15:53,18:17,19:47',
    '05:40,06:53,12:36,15:53,18:18,19:48',
  ];
  const DATED_ROWS = ROWS.map((row, index) => `${8 + index}/2/2027,${row}`);

  function importRows(rows, args = MAKKAH_ARGS) {
    const path = join(directory, 'table.csv');
    writeFileSync(path, rows.join('\n'));
    return runTimetable([...args, `--import=${path}`]);
  }

  afterAll(() => rmSync(directory, { recursive: true }));

  test('prints the times of the file', async () => {
    expect(await importRows(DATED_ROWS)).toEqual({
      output: expect.stringMatching(/2027-02-09 +05:41 +06:54 +12:36 +15:52 +18:17 +19:47/),
      warnings: [],
    });
  });

  test('warns of each doubtful cell', async () => {
    const rows = DATED_ROWS.map((row) => row.replace('18:18', '17:18'));
    expect((await importRows(rows)).warnings).toEqual([
      'Left out: 11 Feb, Maghrib, 17:18 (Row 4 · Far from the sun’s time)',
    ]);
  });

  test('takes the first date of a table with no dates from --from', async () => {
    expect((await importRows(ROWS)).output).toMatch(/2027-02-08 +05:41 +06:55/);
  });

  test('asks for the first date if the sun rules out --from', async () => {
    await expect(importRows(ROWS, [...MAKKAH_ARGS, '--from=2027-05-01'])).rejects.toThrow(
      /Which date is the table’s first row\?.*2027-02-08/,
    );
  });

  test('refuses a table for another city', async () => {
    await expect(importRows(DATED_ROWS, ['--city=Riyadh'])).rejects.toThrow('another city');
  });
});
