import { planAlarms } from '@/domain/alerts/plan';
import { DAY, MINUTE } from '@/domain/time/instant';
import { APIA, LONDON, MAKKAH, TROMSO } from '@/test/support/localities';
import { IOS_CAPACITY, simulateYear } from './simulateYear';

jest.mock('@/domain/alerts/plan', () => ({
  ...jest.requireActual('@/domain/alerts/plan'),
  planAlarms: jest.fn(),
}));
const { planAlarms: planRealAlarms } = jest.requireActual('@/domain/alerts/plan');

const ANDROID_CAPACITY = 400;

beforeAll(() => jest.useFakeTimers());

describe.each([
  { place: LONDON, seed: 1, capacity: IOS_CAPACITY },
  { place: MAKKAH, seed: 2, capacity: ANDROID_CAPACITY },
  { place: TROMSO, seed: 3, capacity: IOS_CAPACITY },
  { place: APIA, seed: 4, capacity: ANDROID_CAPACITY },
])('a simulated year in $place.name with capacity $capacity', (options) => {
  let result;
  beforeAll(async () => {
    planAlarms.mockImplementation(planRealAlarms);
    result = await simulateYear(options);
  });

  test('delivers every prayer, Suhoor, Iftar and repeat once, at the right time', () => {
    expect(result.actual).toEqual(result.expected);
  });

  test('stays within the capacity', () => {
    expect(result.scheduler.maxPendingCount).toBeLessThanOrEqual(options.capacity);
  });

  test('checks over 1,000 events', () => {
    expect(result.expected.length).toBeGreaterThan(1000);
  });

  test.each(['Suhoor', 'Iftar', 'Wake up'])('checks events labelled "%s"', (label) => {
    expect(result.expected).toContainEqual(expect.stringContaining(label));
  });

  test('includes late calls, mutes, and prayers that move across the current time', () => {
    const { catchUpCount, suppressedCount, mutedCount } = result.oracle;
    expect([
      result.scheduler.lateCallCount,
      mutedCount,
      catchUpCount,
      suppressedCount,
    ]).not.toContain(0);
  });
});

const mutatePlan =
  (mutate) =>
  (...args) =>
    mutate(planRealAlarms(...args), args[1]);
const omitKind = (kind) =>
  mutatePlan((alarms) => alarms.filter(({ events }) => events[0].kind !== kind));

test.each([
  [
    'plans only three days',
    mutatePlan((alarms, now) => alarms.filter(({ fireAt }) => fireAt < now + 3 * DAY)),
  ],
  [
    'is one minute late',
    mutatePlan((alarms) => alarms.map((alarm) => ({ ...alarm, fireAt: alarm.fireAt + MINUTE }))),
  ],
  ['duplicates an alarm', mutatePlan((alarms) => [{ ...alarms[0], id: 'duplicate' }, ...alarms])],
  ['omits Suhoor', omitKind('suhoor')],
  ['omits repeats', omitKind('repeat')],
  ['ignores a mute', (records, ...args) => planRealAlarms({ ...records, mute: null }, ...args)],
  ['ignores its history', (records, now, slotCount) => planRealAlarms(records, now, slotCount)],
])('the simulation detects a planner that %s', async (_, faultyPlanner) => {
  planAlarms.mockImplementation(faultyPlanner);
  const { actual, expected } = await simulateYear({
    place: MAKKAH,
    seed: 2,
    capacity: IOS_CAPACITY,
  });
  expect(actual).not.toEqual(expected);
});
