import { MINUTE } from '@/domain/time/instant';
import { followDeliveries } from '@/services/alerts/deliveries';
import { VOICES } from '@/services/audio/voices';
import { createSyncedCore, DHUHR } from '@/test/support/services';

let core, navigate;

async function followAlerts(options) {
  core = await createSyncedCore(options);
  navigate = jest.fn();
  await core.store.load(['lastTap']);
  followDeliveries(core, navigate);
}

async function fireDhuhr(isForeground) {
  core.clock.advanceTo(DHUHR.fireAt);
  core.alerts.fireDue(DHUHR.fireAt, isForeground);
  await jest.advanceTimersByTimeAsync(0);
}

async function tapDhuhr(delayMinutes = 0) {
  core.clock.advanceTo(DHUHR.fireAt + delayMinutes * MINUTE);
  core.alerts.tap(DHUHR.id);
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(async () => {
  jest.useFakeTimers();
  await followAlerts();
});

describe('after an athan in the background', () => {
  beforeEach(() => fireDhuhr(false));

  test.each([0, 20])(
    'a tap %d minutes late plays it, subject to silent mode',
    async (delayMinutes) => {
      await tapDhuhr(delayMinutes);
      expect(core.playback.getCurrent()).toMatchObject({
        sound: { file: VOICES[0].file },
        occasion: 'alert',
      });
    },
  );

  test.each([21, 180])(
    'a tap %d minutes late opens the screen without sound',
    async (delayMinutes) => {
      await tapDhuhr(delayMinutes);
      expect(navigate).toHaveBeenCalledTimes(1);
      expect(core.player.play).not.toHaveBeenCalled();
    },
  );

  test('a tap dismisses the notification, which stops its sound', async () => {
    await tapDhuhr();
    expect(core.alerts.presented.has(DHUHR.id)).toBe(false);
  });
});

test('a tap on the notification of an athan that played in the foreground does not replay it', async () => {
  await fireDhuhr(true);
  core.playback.stop();
  await tapDhuhr(5);
  expect(core.player.play).toHaveBeenCalledTimes(1);
});

test('a notification without an athan opens nothing on arrival', async () => {
  await followAlerts({ prayerAlerts: { dhuhr: { mode: 'notify' } } });
  await fireDhuhr(true);
  expect(navigate).not.toHaveBeenCalled();
});
