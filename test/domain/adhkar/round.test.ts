import { getRoundId } from '@/domain/adhkar/round';
import { LONDON } from '@/test/support/localities';
import { buildTimetable } from '@/test/support/timetable';

const timetable = buildTimetable(LONDON);

test.each([
  ['morning', '2027-01-07T23:59Z', '2027-01-07'],
  ['morning', '2027-06-07T23:00Z', '2027-06-08'],
  ['afterPrayer', '2027-01-07T10:00Z', 'fajr.2027-01-07'],
  ['afterPrayer', '2027-01-07T12:30Z', 'dhuhr.2027-01-07'],
  ['afterPrayer', '2027-01-08T00:30Z', 'isha.2027-01-07'],
  ['sleep', '2027-01-07T23:57Z', 'night.2027-01-07'],
  ['sleep', '2027-01-08T00:10Z', 'night.2027-01-07'],
  ['sleep', '2027-01-08T22:30Z', 'night.2027-01-08'],
])('in London, the %s round at %s is %s', (category, now, expected) => {
  expect(getRoundId({ category }, timetable, Date.parse(now))).toBe(expected);
});

test.each([-30, 0, 30])('an athan selects its own round after an adjustment of %d', (minutes) => {
  const request = { category: 'afterPrayer', athan: timetable.day('2027-01-07').dhuhr };
  const adjustedTimetable = buildTimetable(LONDON, {}, { dhuhr: minutes });
  expect(getRoundId(request, adjustedTimetable, Date.parse('2027-01-07T20:00Z'))).toBe(
    'dhuhr.2027-01-07',
  );
});
