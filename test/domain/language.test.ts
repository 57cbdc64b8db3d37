import { directionOf, LANGUAGES, preferredLanguage } from '@/domain/language';

test('selects the first supported device language', () => {
  expect(preferredLanguage(['de-DE', 'tr-TR', 'en-US'])).toBe('tr');
});

test('falls back to English', () => {
  expect(preferredLanguage(['de-DE'])).toBe('en');
});

test('Arabic, Urdu and Persian are right-to-left', () => {
  expect(LANGUAGES.filter((language) => directionOf(language) === 'rtl')).toEqual([
    'ar',
    'ur',
    'fa',
  ]);
});
