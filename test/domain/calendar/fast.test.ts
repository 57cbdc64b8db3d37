import { nextFastTime } from '@/domain/calendar/fast';
import { LONDON } from '@/test/support/localities';
import { buildTimetable } from '@/test/support/timetable';

const timetable = buildTimetable(LONDON);

test.each([
  ['2027-02-07T20:00Z', 'fajr', '2027-02-08'],
  ['2027-02-08T12:00Z', 'maghrib', '2027-02-08'],
  ['2027-02-08T20:00Z', 'fajr', '2027-02-09'],
])('at %s the countdown target is %s on %s', (now, prayer, date) => {
  expect(nextFastTime(timetable, Date.parse(now), 0)).toMatchObject({ prayer, date });
});

test.each(['2027-02-07T12:00Z', '2027-03-08T20:00Z'])(
  'at %s there is no countdown target',
  (now) => {
    expect(nextFastTime(timetable, Date.parse(now), 0)).toBeNull();
  },
);
