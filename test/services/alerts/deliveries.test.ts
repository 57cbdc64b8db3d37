import { MINUTE } from '@/domain/time/instant';
import { followDeliveries } from '@/services/alerts/deliveries';
import { VOICES } from '@/services/audio/voices';
import { createSyncedCore, DHUHR, restartCore } from '@/test/support/services';

beforeEach(() => jest.useFakeTimers());

/** Returns the array that collects each screen opening of `core`. */
async function subscribeToOpenings(core) {
  const openings = [];
  await core.store.load(['lastTap']);
  followDeliveries(core, (opening) => openings.push(opening));
  await jest.advanceTimersByTimeAsync(0);
  return openings;
}

/** Delivers Dhuhr in the background and taps it `delayMinutes` later, before the app subscribes. */
async function createCoreWithLaunchTap(delayMinutes = 0) {
  const core = await createSyncedCore();
  core.alerts.fireDue(DHUHR.fireAt, false);
  core.clock.advanceTo(DHUHR.fireAt + delayMinutes * MINUTE);
  core.alerts.tap(DHUHR.id);
  return core;
}

test.each([0, 20])('a tap %d minutes late opens the screen with sound', async (delayMinutes) => {
  const openings = await subscribeToOpenings(await createCoreWithLaunchTap(delayMinutes));
  expect(openings).toMatchObject([
    { alert: DHUHR, play: { file: VOICES[0].file, occasion: 'tapped' } },
  ]);
});

test.each([21, 180])(
  'a tap %d minutes late opens the screen without sound',
  async (delayMinutes) => {
    const openings = await subscribeToOpenings(await createCoreWithLaunchTap(delayMinutes));
    expect(openings).toMatchObject([{ alert: DHUHR, play: null }]);
  },
);

test('a tap dismisses the notification, which stops its sound', async () => {
  const core = await createCoreWithLaunchTap();
  await subscribeToOpenings(core);
  expect([...core.alerts.dismissed]).toEqual([DHUHR.id]);
});

test('a tap that Android replays after a restart is ignored', async () => {
  const core = await createCoreWithLaunchTap();
  await subscribeToOpenings(core);
  expect(await subscribeToOpenings(restartCore(core))).toEqual([]);
});

test.each([
  ['athan', [{ play: { occasion: 'automatic' } }]],
  ['notify', []],
])('a foreground delivery in %s mode opens %j', async (mode, expected) => {
  const core = await createSyncedCore({ prayerAlerts: { dhuhr: { mode } } });
  const openings = await subscribeToOpenings(core);
  core.clock.advanceTo(DHUHR.fireAt);
  core.alerts.fireDue(DHUHR.fireAt, true);
  expect(openings).toMatchObject(expected);
});
