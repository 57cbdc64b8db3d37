import { loadLocalization } from '@/locales/localization';
import { LONDON } from '@/test/support/localities';

// test/support/hermesIntl.ts removes Intl.PluralRules before this file loads.
test.each([
  [0, '0 يوم'],
  [1, 'يوم واحد'],
  [2, 'يومان'],
  [3, '3 أيام'],
  [11, '11 يومًا'],
  [100, '100 يوم'],
])('Arabic pluralizes %d days as %s without native PluralRules', async (count, expected) => {
  const { t } = await loadLocalization({ language: 'ar', clock24: true });
  expect(t('units.days', { count })).toBe(expected);
});

test.each([
  ['en', true, '17:05'],
  ['en', false, '5:05 PM'],
  ['ar', false, '5:05 م'],
  ['ur', false, '5:05 شام'],
])('%s with clock24=%s formats the time as %s', async (language, clock24, expected) => {
  const localization = await loadLocalization({ language, clock24 });
  expect(localization.time(Date.parse('2027-01-07T14:05Z'), 'Asia/Riyadh')).toBe(expected);
});

test.each([
  ['en', 'Thursday 7 January 2027'],
  ['tr', '7 Ocak 2027 Perşembe'],
  ['id', 'Kamis, 7 Januari 2027'],
])('%s formats the full date as %s', async (language, expected) => {
  const localization = await loadLocalization({ language, clock24: true });
  expect(localization.fullDate('2027-01-07')).toBe(expected);
});

test('French writes the first of a month as an ordinal', async () => {
  const localization = await loadLocalization({ language: 'fr', clock24: true });
  expect(localization.date('2027-03-01')).toBe('1er mars 2027');
});

test.each([
  [3288, '54 min 48 s'],
  [3600, '1 h 0 min'],
  [0.2, '0 min 01 s'],
])('a countdown of %d seconds reads "%s"', async (seconds, expected) => {
  const localization = await loadLocalization({ language: 'en', clock24: true });
  expect(localization.countdown(seconds * 1000)).toBe(expected);
});

test('a locality without a name is shown as coordinates', async () => {
  const localization = await loadLocalization({ language: 'en', clock24: true });
  expect(localization.place({ ...LONDON, name: '' })).toBe('51.51, -0.13');
});

test('interpolated values are not HTML-escaped', async () => {
  const { t } = await loadLocalization({ language: 'en', clock24: true });
  expect(t('home.changePlace', { place: "N'Djamena" })).toBe("N'Djamena. Change location");
});
