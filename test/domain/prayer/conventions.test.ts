import { asrSchoolIn, methodIn } from '@/domain/prayer/conventions';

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
  expect(methodIn(country, 'Automatic')).toBe(expected);
});

test.each(['PK', 'IN', 'BD', 'AF', 'UZ', 'KZ'])(
  'the automatic Asr for country %s is Hanafi',
  (country) => {
    expect(asrSchoolIn(country, 'Automatic')).toBe('Hanafi');
  },
);

test.each(['TR', 'SA', null])('the automatic Asr for country %s is standard', (country) => {
  expect(asrSchoolIn(country, 'Automatic')).toBe('Shafi');
});

test('an explicit method overrides the country', () => {
  expect(methodIn('TR', 'MWL')).toBe('MWL');
});

test('an explicit Asr school overrides the country', () => {
  expect(asrSchoolIn('PK', 'Shafi')).toBe('Shafi');
});
