import { getAdjacentPrayers } from '@/domain/prayer/nextPrayer';
import { createTimetable } from '@/domain/prayer/timetable';
import { DAY, HOUR, MINUTE, SECOND } from '@/domain/time/instant';
import { markAwake } from '@/services/actions/alerts';
import { buildAlertRecords } from '@/test/support/records';
import { createFakeServices, restartCore } from '@/test/support/services';
import { FaultyScheduler } from './FaultyScheduler';
import { isRepeat, listActualEvents, Oracle } from './oracle';
import { generateSteps } from './steps';

export const IOS_CAPACITY = 64;

function applyStep(records, step, now) {
  return buildAlertRecords({
    ...(step.records ?? records),
    place: {
      ...(step.place ?? records.place),
      adjustments: step.adjustments ?? records.place.adjustments,
    },
    mute: step.muteSpan ? { from: now, span: step.muteSpan } : records.mute,
  });
}

/** Half a minute past the minute, so that the app never opens in an alarm's last two seconds. */
function getNextOpeningTime(records, step, now) {
  const openingTime = now + step.closedMinutes * MINUTE;
  if (step.minutesFromPrayer === null) return openingTime;
  const { next } = getAdjacentPrayers(
    createTimetable(records.place, records.settings),
    openingTime + 10 * MINUTE,
  );
  return next.at + step.minutesFromPrayer * MINUTE + 30 * SECOND;
}

async function runSync({ sync }) {
  await Promise.all([sync.run(), jest.runAllTimersAsync()]);
}

/**
 * Runs the real store, planner and sync under fake timers, for a year or until the first difference.
 * `actual` and `expected` omit the time from a rejected call or a force-stop until an hour after the
 * next sync, and under iOS's cap the repeats that are over a day away.
 */
export async function simulateYear({ place: homePlace, seed, capacity }) {
  const scheduler = new FaultyScheduler(capacity);
  const services = {
    ...createFakeServices({ now: '2027-01-01T00:00:30Z', place: homePlace }),
    scheduler,
  };
  const { clock } = services;
  const endTime = clock.now() + 365 * DAY;
  const steps = generateSteps(homePlace, seed);
  const oracle = new Oracle();
  const actual = [];
  const expected = [];
  let records = buildAlertRecords({ place: homePlace });
  let wasFaulty = false;

  while (clock.now() < endTime && actual.join() === expected.join()) {
    const step = steps.pop();
    const now = clock.now() + (step.clockShiftMinutes ?? 0) * MINUTE;
    clock.jumpTo(now);
    scheduler.deliverDueAlerts(now);
    scheduler.failurePattern = step.failurePattern;
    if (step.lateCallOffset) scheduler.delayCall(step.lateCallOffset);

    const core = restartCore(services);
    await runSync(core);
    const oldRecords = records;
    records = applyStep(records, step, now);
    const { place, ...otherRecords } = records;
    await Promise.all([
      markAwake(core.store, now),
      core.store.set({ ...otherRecords, places: [place] }),
    ]);
    await runSync(core);
    scheduler.completeLateCall();
    await jest.runAllTimersAsync();
    if (step.forceStop) scheduler.forceStop();

    clock.advanceTo(getNextOpeningTime(records, step, now));
    const isFaulty = Boolean(step.failurePattern || step.forceStop);
    const formatCheckedEvents = (events) =>
      events
        .filter(({ fireAt }) => !isFaulty && (!wasFaulty || fireAt > now + HOUR))
        .filter(
          (event) =>
            capacity > IOS_CAPACITY || event.fireAt < now + DAY || !isRepeat(event, records),
        )
        .map(({ fireAt, label }) => `${new Date(fireAt).toISOString()} ${label}`)
        .sort();
    actual.push(...formatCheckedEvents(listActualEvents(scheduler.deliverDueAlerts(clock.now()))));
    expected.push(
      ...formatCheckedEvents(oracle.listExpectedEvents(oldRecords, records, now, clock.now())),
    );
    wasFaulty = isFaulty;
  }
  return { actual, expected, scheduler, oracle };
}
