import { getFastTime, getNextFastTime, listFastTimeNames } from '@/domain/calendar/fast';
import { MINUTE } from '@/domain/time/instant';
import { LONDON } from '@/test/support/localities';
import { buildTimetable } from '@/test/support/timetable';
import { buildCalendar } from './buildCalendar';

const timetable = buildTimetable(LONDON);

test.each([
  ['2027-02-07T20:00Z', 'fajr', '2027-02-08'],
  ['2027-02-08T12:00Z', 'maghrib', '2027-02-08'],
  ['2027-02-08T20:00Z', 'fajr', '2027-02-09'],
])('at %s the countdown target is %s on %s', (now, prayer, date) => {
  expect(getNextFastTime(timetable, buildCalendar(), Date.parse(now))).toMatchObject({
    prayer,
    date,
  });
});

test.each(['2027-02-07T12:00Z', '2027-03-08T20:00Z'])(
  'at %s there is no countdown target',
  (now) => {
    expect(getNextFastTime(timetable, buildCalendar(), Date.parse(now))).toBeNull();
  },
);

test.each(['BN', 'ID', 'MY', 'SG'])('%s lists Imsak before Fajr', (country) => {
  expect(listFastTimeNames(country)).toEqual(['imsak', 'fajr', 'iftar']);
});

test.each(['PK', 'TR', null])('%s lists no separate Imsak', (country) => {
  expect(listFastTimeNames(country)).toEqual(['suhoor', 'iftar']);
});

test('Imsak is 10 minutes before the adjusted Fajr', () => {
  const adjustedDay = buildTimetable(LONDON, {}, { fajr: -3 }).day('2027-02-08');
  expect(getFastTime(adjustedDay, 'imsak').at).toBe(
    timetable.day('2027-02-08').fajr.at - 13 * MINUTE,
  );
});
