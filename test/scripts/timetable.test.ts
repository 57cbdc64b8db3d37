import { formatTimetable } from '@/scripts/timetable/format';
import { parseTimetableOptions } from '@/scripts/timetable/options';

const MAKKAH_ARGS = ['--lat=21.4225', '--lng=39.8262', '--from=2027-02-08', '--days=2'];

async function runTimetable(...extraArgs) {
  return formatTimetable(await parseTimetableOptions([...MAKKAH_ARGS, ...extraArgs]));
}

test('the title shows the settings of a fresh install', async () => {
  expect((await runTimetable()).split('\n')[0]).toBe(
    'Makkah · Asia/Riyadh · UmmAlQura · Shafi · TwilightAngle',
  );
});

test('--json prints one object per day with ISO instants', async () => {
  expect(JSON.parse(await runTimetable('--json'))).toMatchObject([
    { date: '2027-02-08', isha: '2027-02-08T17:15:00.000Z' },
    { date: '2027-02-09' },
  ]);
});

test('flag values are case-insensitive', async () => {
  const output = await runTimetable(
    '--zone=europe/london',
    '--method=isna',
    '--asr=HANAFI',
    '--rule=middleofnight',
  );
  expect(output.split('\n')[0]).toBe('Makkah · Europe/London · ISNA · Hanafi · MiddleOfNight');
});

test('Arabic digits and decimal commas give the same output', async () => {
  expect(await runTimetable('--lat=٢١٫٤٢٢٥', '--lng=39,8262', '--days=٢')).toBe(
    await runTimetable(),
  );
});

test.each([
  ['lat', '91'],
  ['lng', 'abc'],
  ['from', '2027-02-30'],
  ['from', '01/02/2027'],
  ['days', '1000000'],
  ['zone', 'Mars/Base'],
  ['method', 'Unknown'],
])('--%s=%s is rejected with the flag and value', async (flag, value) => {
  await expect(runTimetable(`--${flag}=${value}`)).rejects.toThrow(`Invalid --${flag} "${value}"`);
});
