import { HOUR, MINUTE } from '@/domain/time/instant';
import { startMute } from '@/services/actions/alerts';
import { keepInSync, DEBOUNCE_MS } from '@/services/alerts/keepInSync';
import { createSyncedCore, FIRST_FRAME_MS, updateSettings } from '@/test/support/services';

let core, runSpy, unsubscribe;

beforeEach(async () => {
  jest.useFakeTimers();
  core = await createSyncedCore();
  unsubscribe = keepInSync(core);
  await jest.advanceTimersByTimeAsync(FIRST_FRAME_MS);
  runSpy = jest.spyOn(core.sync, 'run');
});

afterEach(() => unsubscribe());

test.each([
  ['a settings change', () => updateSettings(core, { method: 'ISNA' })],
  ['a Place change', () => core.store.set({ places: [...core.store.get('places')] })],
  ['a return to the foreground', () => core.device.setForeground(true)],
  ['a clock change', () => core.clock.jumpTo(core.clock.now() - HOUR)],
  ['a device time zone change', () => core.device.locale.mockReturnValue({ zone: 'Asia/Riyadh' })],
  ['an hour in the foreground', () => core.clock.advanceTo(core.clock.now() + HOUR)],
])('%s triggers one sync', async (_, triggerEvent) => {
  await triggerEvent();
  await jest.advanceTimersByTimeAsync(MINUTE);
  expect(runSpy).toHaveBeenCalledTimes(1);
});

test('a burst of changes triggers one sync', async () => {
  for (const hijriOffset of [-2, -1, 0, 1, 2]) {
    await updateSettings(core, { hijriOffset });
    await jest.advanceTimersByTimeAsync(DEBOUNCE_MS / 2);
  }
  await jest.advanceTimersByTimeAsync(DEBOUNCE_MS);
  expect(runSpy).toHaveBeenCalledTimes(1);
});

test('a mute syncs without the debounce', () => {
  void startMute(core.store, { from: core.clock.now(), span: 'oneHour' });
  expect(runSpy).toHaveBeenCalledTimes(1);
});

test('entering the background flushes a debounced sync', async () => {
  await updateSettings(core, { method: 'ISNA' });
  core.device.setForeground(false);
  expect(runSpy).toHaveBeenCalledTimes(1);
});

test('a change to dhikr progress triggers no sync', async () => {
  await core.store.set({ dhikrProgress: [] });
  await jest.advanceTimersByTimeAsync(MINUTE);
  expect(runSpy).not.toHaveBeenCalled();
});

test('a failed sync is retried within a minute', async () => {
  jest.spyOn(core.scheduler, 'schedule').mockRejectedValueOnce(new Error('schedule failed'));
  await core.sync.run();
  await jest.advanceTimersByTimeAsync(MINUTE);
  expect(core.sync.getResult().failure).toBeNull();
});
