import { createMute, getMuteEnd } from '@/domain/alerts/mute';
import { MINUTE } from '@/domain/time/instant';
import { NEW_YORK } from '@/test/support/localities';
import { buildTimetable } from '@/test/support/timetable';

const FAJR_TOMORROW = Date.parse('2027-01-11T05:58-05:00');
const mute = createMute(
  'untilFajr',
  Date.parse('2027-01-10T06:05-05:00'),
  buildTimetable(NEW_YORK),
);

test('"until Fajr" keeps its end if Fajr moves later, past the start of the mute', () => {
  expect(getMuteEnd(mute, buildTimetable(NEW_YORK, {}, { fajr: 10 }))).toBe(FAJR_TOMORROW);
});

test('"until Fajr" ends sooner if Fajr moves earlier, so that Fajr sounds', () => {
  expect(getMuteEnd(mute, buildTimetable(NEW_YORK, {}, { fajr: -10 }))).toBe(
    FAJR_TOMORROW - 10 * MINUTE,
  );
});

test('"until Fajr" in storage format 1 ends at the next Fajr', () => {
  expect(getMuteEnd({ ...mute, until: undefined }, buildTimetable(NEW_YORK))).toBe(FAJR_TOMORROW);
});
