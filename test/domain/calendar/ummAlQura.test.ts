import { getMonthIndex } from '@/domain/calendar/hijri';
import { getUmmAlQuraStart } from '@/domain/calendar/ummAlQura';

afterEach(() => jest.restoreAllMocks());

/** Loads the module again, because it constructs its formatter once. */
function getStartInNewModule(monthIndex) {
  let start;
  jest.isolateModules(() => {
    start = jest.requireActual('@/domain/calendar/ummAlQura').getUmmAlQuraStart(monthIndex);
  });
  return start;
}

test.each([
  [1440, 1, '2018-09-11'],
  [1446, 9, '2025-03-01'],
  [1447, 6, '2025-11-22'],
  [1448, 9, '2027-02-08'],
  [1448, 10, '2027-03-09'],
])('%d/%d starts on %s', (year, month, expected) => {
  expect(getUmmAlQuraStart(getMonthIndex(year, month))).toBe(expected);
});

test.each([
  [1299, 12],
  [1601, 1],
])('returns null for %d/%d, which is outside the calendar', (year, month) => {
  expect(getUmmAlQuraStart(getMonthIndex(year, month))).toBeNull();
});

test('returns null when Intl ignores the calendar and formats a Gregorian year', () => {
  jest.spyOn(Intl, 'DateTimeFormat').mockReturnValue({ format: () => '2/22/2027' });
  expect(getStartInNewModule(getMonthIndex(1448, 9))).toBeNull();
});

test('passes the calendar in the locale, because Hermes on Android rejects the option', () => {
  const constructorSpy = jest.spyOn(Intl, 'DateTimeFormat');
  getStartInNewModule(getMonthIndex(1448, 9));
  expect(constructorSpy).toHaveBeenCalledWith('en-US-u-ca-islamic-umalqura', {
    timeZone: 'UTC',
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
  });
});
