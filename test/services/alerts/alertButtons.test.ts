import { MINUTE } from '@/domain/time/instant';
import { handleAlertButton } from '@/services/alerts/alertButtons';
import { keepInSync } from '@/services/alerts/keepInSync';
import { createSyncedCore, FIRST_FRAME_MS, restartCore } from '@/test/support/services';

const SUHOOR_ID = 'suhoor.fajr.2027-02-10';

let core;

function countRepeats(sourceId) {
  return core.alerts.pending().filter(({ id, kind }) => kind === 'repeat' && id.endsWith(sourceId))
    .length;
}

beforeEach(async () => {
  jest.useFakeTimers();
  core = await createSyncedCore({
    now: '2027-02-10T00:00Z',
    ramadanAlarm: { suhoorEnabled: true },
  });
  core.clock.advanceTo(core.alerts.queue.get(SUHOOR_ID).fireAt + MINUTE);
  core.alerts.fireDue(core.clock.now(), false);
  core = restartCore(core);
});

test('"I’m awake" cancels this morning’s repeats', async () => {
  await handleAlertButton(core, 'awake', SUHOOR_ID);
  expect(countRepeats(SUHOOR_ID)).toBe(0);
});

test('"I’m awake" keeps tomorrow’s repeats', async () => {
  await handleAlertButton(core, 'awake', SUHOOR_ID);
  expect(countRepeats('suhoor.fajr.2027-02-11')).toBe(3);
});

test('opening the app cancels this morning’s repeats', async () => {
  await core.sync.run();
  const unsubscribe = keepInSync(core);
  await jest.advanceTimersByTimeAsync(FIRST_FRAME_MS);
  unsubscribe();
  expect(countRepeats(SUHOOR_ID)).toBe(0);
});

test('Stop dismisses the notification', async () => {
  await handleAlertButton(core, 'stop', SUHOOR_ID);
  expect(core.alerts.presented.has(SUHOOR_ID)).toBe(false);
});

test('Stop and a background sync keep the repeats', async () => {
  await handleAlertButton(core, 'stop', SUHOOR_ID);
  await core.sync.run();
  expect(countRepeats(SUHOOR_ID)).toBe(3);
});
