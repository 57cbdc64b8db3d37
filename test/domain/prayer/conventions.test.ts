import { getAutomaticAsrSchool, getAutomaticMethod } from '@/domain/prayer/conventions';
import { LONDON } from '@/test/support/localities';
import { buildTimetable } from '@/test/support/timetable';

test.each([
  ['CA', null, 'ISNA'],
  ['AF', null, 'Karachi'],
  ['FR', null, 'France'],
  ['YE', null, 'MWL'],
  ['IL', null, 'Palestine'],
  ['PS', null, 'Palestine'],
  ['AT', null, 'Turkey'],
  ['LT', null, 'Turkey'],
  ['DK', null, 'Turkey'],
  ['IN', '07', 'Karachi'],
  ['IN', '12', 'Kashmir'],
  ['RU', '47', 'Moscow'],
  ['RU', '73', 'Tatarstan'],
  ['RU', '66', 'MWL'],
  ['TR', '73', 'Turkey'],
  [null, null, 'MWL'],
])('the automatic method for country %s and region %s is %s', (country, regionCode, expected) => {
  expect(getAutomaticMethod({ country, regionCode })).toBe(expected);
});

test.each([
  ['Watford', 51.655, -0.396, 'London'],
  ['Uxbridge', 51.546, -0.478, 'London'],
  ['Epsom', 51.331, -0.27, 'London'],
  ['Romford', 51.575, 0.186, 'London'],
  ['Dartford', 51.446, 0.217, 'London'],
  ['Slough', 51.509, -0.595, 'Moonsighting'],
  ['St Albans', 51.75, -0.333, 'Moonsighting'],
  ['Woking', 51.319, -0.559, 'Moonsighting'],
  ['Brentwood', 51.621, 0.305, 'Moonsighting'],
  ['Sevenoaks', 51.273, 0.189, 'Moonsighting'],
])('the M25 gives %s (%d, %d) the method %s', (_, lat, lng, expected) => {
  expect(getAutomaticMethod({ ...LONDON, lat, lng })).toBe(expected);
});

test.each(['PK', 'IN', 'BD', 'AF', 'UZ', 'KZ', 'AZ', 'ZA'])(
  'the automatic Asr for country %s is Hanafi',
  (country) => {
    expect(getAutomaticAsrSchool({ country })).toBe('Hanafi');
  },
);

test.each(['TR', 'BA', 'RU', 'SA', null])(
  'the automatic Asr for country %s is standard',
  (country) => {
    expect(getAutomaticAsrSchool({ country })).toBe('Shafi');
  },
);

test('an explicit method overrides the automatic one', () => {
  expect(buildTimetable(LONDON, { method: 'MWL' }).methodId).toBe('MWL');
});

test('an explicit Asr school overrides the automatic one', () => {
  expect(buildTimetable(LONDON, { asrSchool: 'Hanafi' }).asrSchool).toBe('Hanafi');
});
