import cities from '@/assets/data/cities.json';
import { formatTimetable } from '@/scripts/timetable/format';
import { parseTimetableOptions } from '@/scripts/timetable/options';

const MAKKAH_ARGS = ['--lat=21.4225', '--lng=39.8262', '--from=2027-02-08', '--days=2'];

function runTimetable(...extraArgs) {
  return formatTimetable(parseTimetableOptions([...MAKKAH_ARGS, ...extraArgs], cities));
}

test('the title shows the settings of a fresh install', () => {
  expect(runTimetable().split('\n')[0]).toBe(
    'Makkah · Asia/Riyadh · UmmAlQura · Shafi · TwilightAngle',
  );
});

test('--json prints one object per day with ISO instants', () => {
  expect(JSON.parse(runTimetable('--json'))).toMatchObject([
    { date: '2027-02-08', isha: '2027-02-08T17:15:00.000Z' },
    { date: '2027-02-09' },
  ]);
});

test('flag values are case-insensitive', () => {
  const output = runTimetable(
    '--zone=europe/london',
    '--method=isna',
    '--asr=HANAFI',
    '--rule=middleofnight',
  );
  expect(output.split('\n')[0]).toBe('Makkah · Europe/London · ISNA · Hanafi · MiddleOfNight');
});

test('Arabic digits and decimal commas give the same output', () => {
  expect(runTimetable('--lat=٢١٫٤٢٢٥', '--lng=39,8262', '--days=٢')).toBe(runTimetable());
});

test.each([
  ['lat', '91'],
  ['lng', 'abc'],
  ['from', '2027-02-30'],
  ['from', '01/02/2027'],
  ['days', '1000000'],
  ['zone', 'Mars/Base'],
  ['method', 'Unknown'],
])('--%s=%s is rejected with the flag and value', (flag, value) => {
  expect(() => runTimetable(`--${flag}=${value}`)).toThrow(`Invalid --${flag} "${value}"`);
});
