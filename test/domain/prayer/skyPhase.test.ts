import { skyPhaseAt } from '@/domain/prayer/skyPhase';
import { MAKKAH } from '@/test/support/localities';
import { buildTimetable } from '@/test/support/timetable';

test.each([
  ['04:00', 'night'],
  ['06:00', 'dawn'],
  ['12:00', 'day'],
  ['17:40', 'dusk'],
  ['18:30', 'dusk'],
  ['20:00', 'night'],
])('the sky phase in Makkah at %s is %s', (time, expected) => {
  expect(skyPhaseAt(buildTimetable(MAKKAH), Date.parse(`2027-01-07T${time}+03:00`))).toBe(expected);
});
