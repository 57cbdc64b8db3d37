import { MONTH_SHIFTS } from '@/domain/calendar/monthShifts';
import {
  getAlarmOfferId,
  getEditableRamadan,
  isUmmAlQuraRamadan,
  START_SHIFT,
} from '@/domain/calendar/ramadan';
import { addDays, daysBetween, daysFrom } from '@/domain/time/civilDate';
import { buildCalendar } from './buildCalendar';

const YEAR_2027 = daysFrom('2027-01-01', 365);

test('Umm al-Qura’s Ramadan of 2027 runs from 8 February to 8 March', () => {
  expect(YEAR_2027.filter(isUmmAlQuraRamadan)).toEqual(daysFrom('2027-02-08', 29));
});

describe('getEditableRamadan', () => {
  test.each([
    ['2026-06-01', 1448],
    ['2027-02-20', 1448],
    ['2027-03-09', 1448],
    ['2027-03-20', 1448],
    ['2027-03-27', 1449],
  ])('on %s returns the Ramadan of %d', (today, year) => {
    expect(getEditableRamadan(buildCalendar(), today).year).toBe(year);
  });

  test.each([-2, 2])('START_SHIFT contains every expected start with offset %d', (hijriOffset) => {
    const shifts = Object.keys(MONTH_SHIFTS).flatMap((country) =>
      Array.from({ length: 30 }, (_, yearIndex) => {
        const today = addDays('2027-01-01', 354 * yearIndex);
        const ramadan = getEditableRamadan(buildCalendar({ country, hijriOffset }), today);
        return daysBetween(ramadan.ummAlQuraStart, ramadan.start);
      }),
    );
    expect(shifts.filter((shift) => shift < START_SHIFT.min || shift > START_SHIFT.max)).toEqual(
      [],
    );
  });
});

describe('getAlarmOfferId', () => {
  test('is set on the seven days before the local start', () => {
    const calendar = buildCalendar({ country: 'PK' });
    expect(YEAR_2027.filter((date) => getAlarmOfferId(calendar, date))).toEqual(
      daysFrom('2027-02-02', 7),
    );
  });

  test.each([
    ['2027-02-05', 'ramadanAlarms.1448'],
    ['2028-01-25', 'ramadanAlarms.1449'],
  ])('on %s returns %s', (today, expected) => {
    expect(getAlarmOfferId(buildCalendar(), today)).toBe(expected);
  });
});
