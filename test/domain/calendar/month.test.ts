import { listHijriMonths, listMonthDays } from '@/domain/calendar/month';
import { monthStart } from '@/domain/time/civilDate';
import { buildCalendar } from './buildCalendar';

test('marks the eight notable dates of 2027', () => {
  const days = Array.from({ length: 12 }, (_, index) =>
    listMonthDays(buildCalendar(), monthStart('2027-01-01', index)),
  ).flat();
  expect(days.filter((day) => day.occasion).map((day) => `${day.date} ${day.occasion}`)).toEqual([
    '2027-02-08 ramadan',
    '2027-03-06 qadr',
    '2027-03-09 fitr',
    '2027-05-15 arafah',
    '2027-05-16 adha',
    '2027-06-06 newYear',
    '2027-06-15 ashura',
    '2027-08-14 mawlid',
  ]);
});

test('February of a leap year has 29 days', () => {
  expect(listMonthDays(buildCalendar(), '2028-02-10')).toHaveLength(29);
});

test('lists each Hijri month that a Gregorian month spans', () => {
  expect(
    listHijriMonths(listMonthDays(buildCalendar(), '2027-03-01')).map(({ month }) => month),
  ).toEqual([9, 10]);
});
