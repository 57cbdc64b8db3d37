import { getAutomaticAsrSchool, getAutomaticMethod } from '@/domain/prayer/conventions';

test.each([
  ['US', 'ISNA'],
  ['CA', 'ISNA'],
  ['GB', 'Moonsighting'],
  ['PK', 'Karachi'],
  ['IN', 'Karachi'],
  ['AF', 'Karachi'],
  ['IR', 'Tehran'],
  ['TR', 'Turkey'],
  ['FR', 'MWL'],
  [null, 'MWL'],
])('the automatic method for country %s is %s', (country, expected) => {
  expect(getAutomaticMethod({ country })).toBe(expected);
});

test.each(['PK', 'IN', 'BD', 'AF', 'UZ', 'KZ'])(
  'the automatic Asr for country %s is Hanafi',
  (country) => {
    expect(getAutomaticAsrSchool({ country })).toBe('Hanafi');
  },
);

test.each(['TR', 'SA', null])('the automatic Asr for country %s is standard', (country) => {
  expect(getAutomaticAsrSchool({ country })).toBe('Shafi');
});
