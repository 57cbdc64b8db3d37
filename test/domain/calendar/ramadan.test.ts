import { hijriOf } from '@/domain/calendar/hijri';
import { ramadanFrom } from '@/domain/calendar/ramadan';
import { daysFrom } from '@/domain/time/civilDate';

describe.each([
  [-2, '2027-02-10'],
  [-1, '2027-02-09'],
  [0, '2027-02-08'],
  [1, '2027-02-07'],
  [2, '2027-02-06'],
])('Ramadan 1448 with offset %d', (offset, start) => {
  test(`starts on ${start} and has 29 days`, () => {
    expect(ramadanFrom('2027-01-07', offset)).toEqual({ year: 1448, start, days: 29 });
  });

  test('numbers days 1 to 29 once each', () => {
    const dayNumbers = daysFrom(start, 29).map((date) => hijriOf(date, offset).day);
    expect(dayNumbers).toEqual(Array.from({ length: 29 }, (_, index) => index + 1));
  });
});

test('every date from Eid 1447 to 29 Ramadan 1448 resolves to the same Ramadan', () => {
  const startDates = daysFrom('2026-03-20', 354).map((date) => ramadanFrom(date, 0).start);
  expect(new Set(startDates)).toEqual(new Set(['2027-02-08']));
});

test('Eid resolves to the next year’s Ramadan', () => {
  expect(ramadanFrom('2027-03-09', 0).year).toBe(1449);
});
