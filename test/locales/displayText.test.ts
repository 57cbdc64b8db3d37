import { formatForDisplay, isolateName } from '@/locales/displayText';

test.each([
  ['ar', '١٦:٤٥'],
  ['fa', '۱۶:۴۵'],
  ['ur', '۱۶:۴۵'],
  ['tr', '16:45'],
])('plain numerals in %s give %s', (language, expected) => {
  expect(formatForDisplay('16:45', language, true)).toBe(expected);
});

test('digits stay 0-9 by default', () => {
  expect(formatForDisplay('16:45', 'ar', false)).toBe('16:45');
});

test('a user’s own name keeps its digits', () => {
  expect(formatForDisplay(isolateName('شقة 12', 'ar'), 'ar', true)).toContain('شقة 12');
});

test('right-to-left text that starts with a Latin name gets a direction mark', () => {
  expect(formatForDisplay('Leeds سے', 'ur', false)).toBe('\u200FLeeds سے');
});
