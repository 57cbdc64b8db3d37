import { DAY, MINUTE } from '@/domain/time/instant';
import { buildAlertRecords, buildStorageEntries } from '@/test/support/records';
import { createFakeServices, restartCore } from '@/test/support/services';
import { FaultyScheduler } from './FaultyScheduler';
import { listActualEvents, listExpectedEvents } from './oracle';
import { generateSteps } from './steps';

/**
 * Runs the real store, planner and sync for 365 days. `actual` and `expected` omit only the
 * intervals between an injected fault and the next sync.
 */
export async function simulateYear(homePlace, seed) {
  const scheduler = new FaultyScheduler();
  const services = { ...createFakeServices({ now: '2027-01-01T00:00:30Z' }), scheduler };
  const { clock, storage } = services;
  const yearEnd = clock.now() + 365 * DAY;
  const steps = generateSteps(homePlace, seed);
  const actual = [];
  const expected = [];
  let records = buildAlertRecords({ place: homePlace });

  while (clock.now() < yearEnd) {
    const step = steps.pop();
    records = buildAlertRecords({
      ...(step.records ?? records),
      place: {
        ...(step.place ?? records.place),
        adjustments: step.records?.adjustments ?? records.place.adjustments,
      },
    });
    await storage.multiSet(buildStorageEntries(records));
    clock.jumpTo(clock.now() + (step.clockShiftMinutes ?? 0) * MINUTE);
    scheduler.deliverDueAlerts(clock.now());

    scheduler.failurePattern = step.failurePattern;
    await restartCore(services).sync.run();
    if (step.forceStop) scheduler.forceStop();

    const closedAt = clock.now();
    clock.advanceTo(closedAt + step.closedMinutes * MINUTE);
    const deliveredAlerts = scheduler.deliverDueAlerts(clock.now());
    if (step.failurePattern || step.forceStop) continue;
    actual.push(...listActualEvents(deliveredAlerts));
    expected.push(...listExpectedEvents(records, closedAt, clock.now()));
  }
  return { actual, expected, maxPendingCount: scheduler.maxPendingCount };
}
