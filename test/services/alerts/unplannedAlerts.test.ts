import { SECOND } from '@/domain/time/instant';
import { runBackgroundSync } from '@/services/alerts/backgroundSync';
import { sendTestAthan } from '@/services/alerts/unplannedAlerts';
import { LONDON } from '@/test/support/localities';
import { ALL_ALERTS_ENABLED } from '@/test/support/records';
import { createSyncedCore, DHUHR } from '@/test/support/services';
import { buildTimetable } from '@/test/support/timetable';

const { dhuhr } = buildTimetable(LONDON).day('2027-01-07');
let core;

beforeEach(async () => {
  core = await createSyncedCore(ALL_ALERTS_ENABLED);
});

test('schedules a notification five seconds ahead on the prayer’s real channel', async () => {
  await sendTestAthan(core, dhuhr);
  const { channelId, sound } = core.alerts.queue.get(DHUHR.id);
  expect(core.alerts.queue.get('test')).toMatchObject({
    channelId,
    sound,
    fireAt: core.clock.now() + 5 * SECOND,
  });
});

test('takes the 64th slot and survives a sync', async () => {
  await sendTestAthan(core, dhuhr);
  await core.sync.run();
  expect(core.alerts.pending()).toHaveLength(64);
  expect(core.alerts.pending()[0].id).toBe('test');
});

test('returns "denied" without permission', async () => {
  core.alerts.permission.granted = false;
  expect(await sendTestAthan(core, dhuhr)).toBe('denied');
});

test('returns "failed" when scheduling rejects', async () => {
  jest.spyOn(core.scheduler, 'schedule').mockRejectedValue(new Error('schedule failed'));
  expect(await sendTestAthan(core, dhuhr)).toBe('failed');
});

test('a test notification names no prayer or time', async () => {
  await sendTestAthan(core, dhuhr);
  expect(core.alerts.queue.get('test')).toMatchObject({
    title: 'Test athan',
    body: 'This is only a test. It is not a prayer time.',
  });
});

describe('the background sync', () => {
  async function listNoticesAfterZones(zones) {
    for (const zone of zones) {
      core.device.setZone(zone);
      await runBackgroundSync(core);
      await core.sync.run();
      core.alerts.fireDue(core.clock.now() + 5 * SECOND, false);
    }
    return core.alerts.delivered.filter(({ kind }) => kind === 'travel');
  }

  test('sends one quiet notice after the UTC offset changes', async () => {
    expect(await listNoticesAfterZones(['Asia/Riyadh', 'Asia/Riyadh'])).toMatchObject([
      { sound: { type: 'none' } },
    ]);
  });

  test('sends none in a zone with the Place’s offset', async () => {
    expect(await listNoticesAfterZones(['Europe/Lisbon'])).toEqual([]);
  });

  test('sends another on a second trip', async () => {
    expect(
      await listNoticesAfterZones(['Asia/Riyadh', 'Europe/London', 'Asia/Riyadh']),
    ).toHaveLength(2);
  });
});
