import { MINUTE } from '@/domain/time/instant';
import { REYKJAVIK } from '@/test/support/localities';
import { createPlan, findAlarm } from '@/test/support/plans';
import { buildTimetable } from '@/test/support/timetable';

const RAMADAN = '2027-02-10T00:00Z';
const SUHOOR_ID = 'suhoor.fajr.2027-02-10';
const FAJR_ID = 'prayer.fajr.2027-02-10';

/** Returns the minutes from the alarm `sourceId` to each of its repeats. */
function listRepeatDelays(alarms, sourceId) {
  const source = findAlarm(alarms, sourceId);
  return alarms
    .filter(({ events }) => events[0].kind === 'repeat' && events[0].source.id === sourceId)
    .map(({ fireAt }) => (fireAt - source.fireAt) / MINUTE);
}

test.each([
  [{}, [3, 6, 9]],
  [{ suhoorMinutesBefore: 5 }, [3]],
  [{ suhoorWakeMe: false }, []],
])('Suhoor with %j repeats after %j minutes', (overrides, expected) => {
  const alarms = createPlan(RAMADAN, { ramadanAlarm: { suhoorEnabled: true, ...overrides } });
  expect(listRepeatDelays(alarms, SUHOOR_ID)).toEqual(expected);
});

test.each([
  [{}, []],
  [{ wakeMe: true }, [3, 6, 9]],
])('Fajr with %j repeats after %j minutes', (fajr, expected) => {
  expect(listRepeatDelays(createPlan(RAMADAN, { prayerAlerts: { fajr } }), FAJR_ID)).toEqual(
    expected,
  );
});

test('no Fajr repeat falls after sunrise', () => {
  const { fajr, sunrise } = buildTimetable(REYKJAVIK).day('2027-06-21');
  const gapMinutes = (sunrise.at - fajr.at) / MINUTE;
  const alarms = createPlan('2027-06-21T00:30Z', {
    place: REYKJAVIK,
    adjustments: { fajr: 30, sunrise: 30 + 7 - gapMinutes },
    prayerAlerts: { fajr: { wakeMe: true } },
  });
  expect(listRepeatDelays(alarms, 'prayer.fajr.2027-06-21')).toEqual([3, 6]);
});

test('a mute does not silence Fajr with Wake me', () => {
  const now = '2027-02-10T05:00Z';
  const mute = { from: Date.parse(now), span: 'threeHours' };
  const alarms = createPlan(now, { mute, prayerAlerts: { fajr: { wakeMe: true } } });
  expect(findAlarm(alarms, FAJR_ID).sound).toBe('chime');
});
