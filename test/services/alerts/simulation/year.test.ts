import { planAlarms } from '@/domain/alerts/plan';
import { DAY, MINUTE } from '@/domain/time/instant';
import { APIA, LONDON, MAKKAH, TROMSO } from '@/test/support/localities';
import { simulateYear } from './simulateYear';

jest.mock('@/domain/alerts/plan', () => ({
  ...jest.requireActual('@/domain/alerts/plan'),
  planAlarms: jest.fn(),
}));
const realPlanner = jest.requireActual('@/domain/alerts/plan');

describe.each([
  { place: LONDON, seed: 1 },
  { place: MAKKAH, seed: 2 },
  { place: TROMSO, seed: 3 },
  { place: APIA, seed: 4 },
])('a simulated year in $place.name', ({ place, seed }) => {
  let result;
  beforeAll(async () => {
    planAlarms.mockImplementation(realPlanner.planAlarms);
    result = await simulateYear(place, seed);
  });

  test('delivers every prayer and Suhoor alert once, at the right time', () => {
    expect(result.actual).toEqual(result.expected);
  });

  test('never has more than 64 alarms pending', () => {
    expect(result.maxPendingCount).toBeLessThanOrEqual(64);
  });

  test('checks over 1,000 events, including Suhoor', () => {
    expect(result.expected.length).toBeGreaterThan(1000);
    expect(result.expected).toContainEqual(expect.stringContaining('Suhoor'));
  });
});

test.each([
  ['plans only five days', (alarms, now) => alarms.filter(({ fireAt }) => fireAt < now + 5 * DAY)],
  ['omits Suhoor', (alarms) => alarms.filter(({ id }) => !id.startsWith('suhoor'))],
  [
    'is one minute late',
    (alarms) => alarms.map((alarm) => ({ ...alarm, fireAt: alarm.fireAt + MINUTE })),
  ],
  ['duplicates an alarm', (alarms) => [{ ...alarms[0], id: 'duplicate' }, ...alarms]],
])('the simulation detects a planner that %s', async (_, mutatePlan) => {
  planAlarms.mockImplementation((records, now, slots) =>
    mutatePlan(realPlanner.planAlarms(records, now, slots), now),
  );
  const { actual, expected } = await simulateYear(LONDON, 1);
  expect(actual).not.toEqual(expected);
});
