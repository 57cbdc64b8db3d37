import { byPrayer } from '@/domain/prayer/prayers';
import { daysFrom } from '@/domain/time/civilDate';
import { MINUTE } from '@/domain/time/instant';
import { MAKKAH, REYKJAVIK, TORONTO } from '@/test/support/localities';
import { createPlan, findAlarm, listEventIds } from '@/test/support/plans';
import { ALL_ALERTS_ENABLED } from '@/test/support/records';

const JANUARY = '2027-01-07T00:00Z';
const RAMADAN = '2027-02-10T00:00Z';

describe('default settings', () => {
  test('plan five athans a day for seven days', () => {
    expect(createPlan(JANUARY).filter(({ sound }) => sound === 'athan')).toHaveLength(35);
  });

  test('plan nothing for sunrise', () => {
    expect(listEventIds(createPlan(JANUARY), 'prayer.sunrise')).toEqual([]);
  });

  test('end the plan with the renewal notice', () => {
    expect(createPlan(JANUARY).at(-1).id).toBe('renew');
  });
});

describe('per-prayer settings', () => {
  test('a pre-alert fires preMinutes before its prayer', () => {
    const alarms = createPlan(JANUARY, { prayerAlerts: { asr: { preMinutes: 10 } } });
    const expected = findAlarm(alarms, 'prayer.asr.2027-01-07').fireAt - 10 * MINUTE;
    expect(findAlarm(alarms, 'pre.asr.2027-01-07').fireAt).toBe(expected);
  });

  test('notify mode uses the default tone', () => {
    const alarms = createPlan(JANUARY, { prayerAlerts: { asr: { mode: 'notify' } } });
    expect(findAlarm(alarms, 'prayer.asr.2027-01-07').sound).toBe('tone');
  });

  test('silent mode plans neither the alert nor its pre-alert', () => {
    const prayerAlerts = byPrayer(() => ({ mode: 'silent', preMinutes: 10 }));
    expect(createPlan(JANUARY, { prayerAlerts })).toEqual([]);
  });

  test('an adjustment keeps the alarm ids', () => {
    const adjusted = createPlan(JANUARY, { adjustments: { isha: 5 } });
    expect(listEventIds(adjusted, '')).toEqual(listEventIds(createPlan(JANUARY), ''));
  });
});

describe('with every alert enabled', () => {
  const alarms = createPlan(RAMADAN, ALL_ALERTS_ENABLED);

  test('one of the 64 slots stays free for Test athan', () => {
    expect(alarms).toHaveLength(63);
  });

  test.each([
    'prayer.fajr',
    'prayer.dhuhr',
    'prayer.asr',
    'prayer.maghrib',
    'prayer.isha',
    'suhoor',
    'iftar',
  ])('%s is planned for all seven days', (prefix) => {
    expect(listEventIds(alarms, prefix)).toHaveLength(7);
  });

  test('the next two mornings’ repeats come before early reminders', () => {
    expect(listEventIds(alarms, 'repeat3')).toEqual([
      'repeat3.suhoor.fajr.2027-02-10',
      'repeat3.prayer.fajr.2027-02-10',
      'repeat3.suhoor.fajr.2027-02-11',
      'repeat3.prayer.fajr.2027-02-11',
    ]);
  });

  test('early reminders fill the remaining slots soonest first', () => {
    expect(listEventIds(alarms, 'pre.fajr')).toEqual(['pre.fajr.2027-02-10']);
  });

  test.each(['pre.isha', 'dhikr.evening', 'prayer.sunrise', 'repeat3.suhoor', 'repeat3.prayer'])(
    'with Android’s capacity %s is planned for all seven days',
    (prefix) => {
      expect(listEventIds(createPlan(RAMADAN, ALL_ALERTS_ENABLED, 399), prefix)).toHaveLength(7);
    },
  );
});

describe('time zones', () => {
  test('one plan is correct on both sides of a DST change', () => {
    const alarms = createPlan('2027-03-13T06:00-05:00', { place: TORONTO });
    expect(findAlarm(alarms, 'prayer.dhuhr.2027-03-13').fireAt).toBe(
      Date.parse('2027-03-13T12:28-05:00'),
    );
    expect(findAlarm(alarms, 'prayer.dhuhr.2027-03-14').fireAt).toBe(
      Date.parse('2027-03-14T13:28-04:00'),
    );
  });

  test('the previous day’s Maghrib stays planned after midnight', () => {
    expect(createPlan('2027-06-22T00:01Z', { place: REYKJAVIK })[0].id).toBe(
      'prayer.maghrib.2027-06-21',
    );
  });

  test('an adhkar reminder uses the Place’s zone', () => {
    const alarms = createPlan(JANUARY, { place: MAKKAH, settings: { morningReminder: '07:00' } });
    expect(findAlarm(alarms, 'dhikr.morning.2027-01-07').fireAt).toBe(
      Date.parse('2027-01-07T07:00+03:00'),
    );
  });
});

describe('Ramadan', () => {
  const ramadanAlarm = { suhoorEnabled: true, iftarEnabled: true };

  test.each([
    ['2027-02-05', 0, daysFrom('2027-02-08', 4)],
    ['2027-02-05', -1, daysFrom('2027-02-09', 3)],
    ['2027-03-05', 0, daysFrom('2027-03-05', 4)],
  ])('a plan from %s with hijriOffset %d has Suhoor on %j', (now, hijriOffset, expectedDates) => {
    const alarms = createPlan(now, { ramadanAlarm, settings: { hijriOffset } });
    expect(listEventIds(alarms, 'suhoor')).toEqual(
      expectedDates.map((date) => `suhoor.fajr.${date}`),
    );
  });

  test.each([
    ['2027-02-05', 'sighting.2027-02-06'],
    ['2027-03-05', 'sighting.2027-03-08'],
  ])('a plan from %s asks about the new moon in %s', (now, expectedId) => {
    expect(listEventIds(createPlan(now, { ramadanAlarm }), 'sighting')).toEqual([expectedId]);
  });

  test('without a Ramadan alarm no notification asks about the new moon', () => {
    expect(listEventIds(createPlan('2027-03-05'), 'sighting')).toEqual([]);
  });

  test('an announced 30th day gets its Suhoor', () => {
    const ramadanAnnouncements = [{ year: 1448, start: '2027-02-08', dayCount: 30 }];
    const alarms = createPlan('2027-03-08T20:00Z', { ramadanAlarm, ramadanAnnouncements });
    expect(listEventIds(alarms, 'suhoor')).toEqual(['suhoor.fajr.2027-03-09']);
  });

  test('Iftar merges into the Maghrib athan', () => {
    const alarm = findAlarm(createPlan(RAMADAN, { ramadanAlarm }), 'prayer.maghrib.2027-02-10');
    expect(alarm).toMatchObject({
      sound: 'athan',
      events: [{ kind: 'prayer' }, { kind: 'iftar' }],
    });
  });

  test.each([
    ['athan', 'athan'],
    ['notify', 'chime'],
  ])('Suhoor at 0 minutes merges with Fajr in %s mode and plays the %s', (mode, sound) => {
    const alarms = createPlan(RAMADAN, {
      ramadanAlarm: { ...ramadanAlarm, suhoorMinutesBefore: 0 },
      prayerAlerts: { fajr: { mode } },
    });
    expect(alarms[0]).toMatchObject({ sound, events: [{ kind: 'prayer' }, { kind: 'suhoor' }] });
  });
});

describe('mute', () => {
  test.each([
    ['11:12', 'athan'],
    ['11:13', 'none'],
  ])('for one hour from %s gives Dhuhr at 12:12 the sound "%s"', (time, expected) => {
    const now = `2027-01-07T${time}Z`;
    const alarms = createPlan(now, { mute: { from: Date.parse(now), span: 'oneHour' } });
    expect(findAlarm(alarms, 'prayer.dhuhr.2027-01-07').sound).toBe(expected);
  });

  test.each([
    ['prayer.dhuhr.2027-06-21', 'none'],
    ['prayer.asr.2027-06-21', 'athan'],
  ])('for three hours from 12:00 gives %s the sound "%s"', (id, expected) => {
    const now = '2027-06-21T12:00+01:00';
    const alarms = createPlan(now, { mute: { from: Date.parse(now), span: 'threeHours' } });
    expect(findAlarm(alarms, id).sound).toBe(expected);
  });

  test.each([
    ['prayer.isha.2027-02-10', 'none'],
    ['suhoor.fajr.2027-02-11', 'chime'],
    ['prayer.fajr.2027-02-11', 'athan'],
  ])('until Fajr gives %s the sound "%s"', (id, expected) => {
    const now = '2027-02-10T18:00Z';
    const mute = { from: Date.parse(now), span: 'untilFajr' };
    const alarms = createPlan(now, { mute, ramadanAlarm: { suhoorEnabled: true } });
    expect(findAlarm(alarms, id).sound).toBe(expected);
  });
});
