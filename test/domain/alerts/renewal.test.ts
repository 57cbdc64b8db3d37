import { DAY } from '@/domain/time/instant';
import { createPlan, findAlarm, listEventIds } from '@/test/support/plans';
import { ALL_PRAYERS_SILENT } from '@/test/support/records';

const ONLY_SUHOOR = { prayerAlerts: ALL_PRAYERS_SILENT, ramadanAlarm: { suhoorEnabled: true } };

test('a notice comes a day before the queue ends', () => {
  const alarms = createPlan('2027-01-07T00:00Z');
  expect(findAlarm(alarms, 'renew.early').fireAt).toBe(alarms.at(-1).fireAt - DAY);
});

test.each([
  ['Isha', '2027-01-07T00:00Z', 'tone'],
  ['Fajr', '2027-01-07T10:00Z', 'none'],
])('the advance notice after %s, planned at %s, has the sound "%s"', (_, now, expected) => {
  expect(findAlarm(createPlan(now), 'renew.early').sound).toBe(expected);
});

describe('with only Suhoor on', () => {
  test('two notices precede a Ramadan that is over a week away', () => {
    expect(createPlan('2027-01-08T00:00Z', ONLY_SUHOOR)).toMatchObject([
      { events: [{ kind: 'renew' }], fireAt: Date.parse('2027-02-05T12:00Z') },
      { events: [{ kind: 'renew' }], fireAt: Date.parse('2027-02-07T12:00Z') },
    ]);
  });

  test('both end-of-queue notices come during Ramadan', () => {
    expect(listEventIds(createPlan('2027-02-10T00:00Z', ONLY_SUHOOR), 'renew')).toEqual([
      'renew.early',
      'renew',
    ]);
  });

  test('no notice follows the last Suhoor until the next Ramadan', () => {
    const notice = createPlan('2027-03-05T00:00Z', ONLY_SUHOOR).find(({ id }) =>
      id.startsWith('renew'),
    );
    expect(new Date(notice.fireAt).getUTCFullYear()).toBe(2028);
  });
});
