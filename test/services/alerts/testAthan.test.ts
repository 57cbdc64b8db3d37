import { SECOND } from '@/domain/time/instant';
import { sendTestAthan } from '@/services/alerts/testAthan';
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
