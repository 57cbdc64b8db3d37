import { hijriOf } from '@/domain/calendar/hijri';

afterEach(() => jest.restoreAllMocks());

test.each([
  ['2018-09-11', { year: 1440, month: 1, day: 1 }],
  ['2025-03-01', { year: 1446, month: 9, day: 1 }],
  ['2025-12-07', { year: 1447, month: 6, day: 16 }],
  ['2027-02-08', { year: 1448, month: 9, day: 1 }],
  ['2027-03-09', { year: 1448, month: 10, day: 1 }],
])('%s is %j in Umm al-Qura', (date, expected) => {
  expect(hijriOf(date, 0)).toEqual(expected);
});

test('an offset carries into the next month', () => {
  expect(hijriOf('2027-03-08', 1)).toEqual({ year: 1448, month: 10, day: 1 });
});

test('returns null when Intl ignores the calendar and formats a Gregorian year', () => {
  jest.spyOn(Intl, 'DateTimeFormat').mockReturnValue({ format: () => '2/8/2027' });
  jest.isolateModules(() => {
    expect(jest.requireActual('@/domain/calendar/hijri').hijriOf('2027-02-08', 0)).toBeNull();
  });
});

test('passes the calendar in the locale, because Hermes on Android rejects the option', () => {
  const constructorSpy = jest.spyOn(Intl, 'DateTimeFormat');
  jest.isolateModules(() => jest.requireActual('@/domain/calendar/hijri').hijriOf('2027-02-08', 0));
  expect(constructorSpy).toHaveBeenCalledWith('en-US-u-ca-islamic-umalqura', {
    timeZone: 'UTC',
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
  });
});
