import { DAY, MINUTE, SECOND } from '@/domain/time/instant';
import { setPrayerAdjustment } from '@/services/actions/places';
import { clearAllData } from '@/services/actions/clearAllData';
import { CALL_TIMEOUT } from '@/services/alerts/nativeCalls';
import { ALL_ALERTS_ENABLED, ALL_PRAYERS_SILENT } from '@/test/support/records';
import {
  createSyncedCore,
  createTestCore,
  DHUHR,
  restartCore,
  updatePrayerAlert,
  updateSettings,
} from '@/test/support/services';

/** 35 prayers and two renewal notices. */
const DEFAULT_ALARM_COUNT = 37;

beforeEach(() => jest.useFakeTimers());

describe('around prayer time', () => {
  test('a sync one second before Dhuhr keeps its alarm', async () => {
    const { sync, clock, alerts } = await createSyncedCore();
    clock.advanceTo(DHUHR.fireAt - SECOND);
    await sync.run();
    expect(alerts.fireDue(DHUHR.fireAt, false)).toMatchObject([DHUHR]);
  });

  test('three syncs in the minute after Dhuhr deliver one athan', async () => {
    const { sync, clock, alerts } = await createSyncedCore();
    for (const seconds of [0, 20, 40]) {
      clock.advanceTo(DHUHR.fireAt + seconds * SECOND);
      alerts.fireDue(clock.now(), false);
      await sync.run();
    }
    alerts.fireDue(DHUHR.fireAt + 5 * MINUTE, false);
    expect(alerts.delivered).toMatchObject([DHUHR]);
  });

  test('an overdue alarm that the system has delayed is not cancelled', async () => {
    const { sync, clock, alerts } = await createSyncedCore();
    clock.advanceTo(DHUHR.fireAt + 5 * MINUTE);
    await sync.run();
    expect(alerts.queue.has(DHUHR.id)).toBe(true);
  });

  test('an overdue alarm takes a slot from the optional alarms', async () => {
    const { sync, clock, alerts } = await createSyncedCore(ALL_ALERTS_ENABLED);
    clock.advanceTo(DHUHR.fireAt + 5 * MINUTE);
    await sync.run();
    expect([alerts.queue.size, alerts.pending().at(-1).id]).toEqual([63, 'renew']);
  });

  test('overdue alarms occupy their slots until they are cancelled', async () => {
    const { sync, clock, alerts, scheduler } = await createSyncedCore(ALL_ALERTS_ENABLED);
    const { schedule } = scheduler;
    const queueSizes = [];
    scheduler.schedule = (alert) =>
      schedule(alert).finally(() => queueSizes.push(alerts.queue.size));
    clock.advanceTo(DHUHR.fireAt + 60 * MINUTE);
    await sync.run();
    expect(Math.max(...queueSizes)).toBe(63);
  });

  test('an alarm moved to under two seconds away fires two seconds late', async () => {
    const core = await createSyncedCore();
    core.clock.advanceTo(DHUHR.fireAt - 30 * MINUTE - SECOND);
    await setPrayerAdjustment(core.store, core.store.get('places')[0], 'dhuhr', -30);
    await core.sync.run();
    expect(core.alerts.queue.get(DHUHR.id).fireAt).toBe(DHUHR.fireAt - 30 * MINUTE + 2 * SECOND);
  });
});

describe('scheduling', () => {
  test('concurrent requests schedule each alarm once', async () => {
    const { sync, scheduler } = createTestCore();
    jest.spyOn(scheduler, 'schedule');
    await Promise.all([sync.run(), sync.run(), sync.run()]);
    expect(scheduler.schedule).toHaveBeenCalledTimes(DEFAULT_ALARM_COUNT);
  });

  test('a change made during a sync is applied by the sync that it requests', async () => {
    const core = await createSyncedCore();
    let secondRun;
    jest.spyOn(core.permissions, 'prepare').mockImplementationOnce(async () => {
      await updatePrayerAlert(core, 'dhuhr', { mode: 'silent' });
      secondRun = core.sync.run();
    });
    await core.sync.run();
    await secondRun;
    expect(core.alerts.queue.has(DHUHR.id)).toBe(false);
  });

  test('old notifications are dismissed, except the latest', async () => {
    const { sync, clock, alerts } = await createSyncedCore();
    clock.advanceTo(Date.parse('2027-01-07T22:00Z'));
    alerts.fireDue(clock.now(), false);
    await sync.run();
    expect([...alerts.presented.keys()]).toEqual(['prayer.isha.2027-01-07']);
  });

  test('listed alarms are scheduled again, as a force-stop requires', async () => {
    const { sync, scheduler } = await createSyncedCore();
    jest.spyOn(scheduler, 'schedule');
    await sync.run();
    expect(scheduler.schedule).toHaveBeenCalledTimes(DEFAULT_ALARM_COUNT);
  });

  test('channels are created before the first alarm is scheduled', async () => {
    const { sync, scheduler, permissions } = createTestCore();
    const prepareSpy = jest.spyOn(permissions, 'prepare');
    const scheduleSpy = jest.spyOn(scheduler, 'schedule');
    await sync.run();
    expect(prepareSpy.mock.invocationCallOrder[0]).toBeLessThan(
      scheduleSpy.mock.invocationCallOrder[0],
    );
  });

  test('silencing a prayer cancels its alarms', async () => {
    const core = await createSyncedCore();
    await updatePrayerAlert(core, 'dhuhr', { mode: 'silent' });
    await core.sync.run();
    expect(core.alerts.pending().filter(({ id }) => id.includes('dhuhr'))).toEqual([]);
  });

  test('a language change rewrites pending texts', async () => {
    const core = await createSyncedCore();
    await updateSettings(core, { language: 'tr' });
    await core.sync.run();
    expect(core.alerts.queue.get(DHUHR.id).title).toBe('Öğle vakti girdi');
  });

  test('the queue is never empty while every alarm id is replaced', async () => {
    const { sync, scheduler, clock, alerts } = await createSyncedCore(ALL_ALERTS_ENABLED);
    const alarmCounts = [];
    jest.spyOn(scheduler, 'cancel').mockImplementation(async (id) => {
      alerts.queue.delete(id);
      alarmCounts.push(alerts.pending().filter(({ kind }) => kind === 'prayer').length);
    });
    clock.advanceTo(clock.now() - 30 * DAY);
    await sync.run();
    expect(alarmCounts).toHaveLength(61);
    expect(alarmCounts).not.toContain(0);
  });
});

describe('failures', () => {
  test('one rejected alarm does not stop the others', async () => {
    const { sync, scheduler, alerts } = createTestCore();
    jest.spyOn(scheduler, 'schedule').mockRejectedValueOnce(new Error('schedule failed'));
    await sync.run();
    expect(alerts.queue.size).toBe(DEFAULT_ALARM_COUNT - 1);
  });

  test('a call that never settles times out and marks the sync as failed', async () => {
    const { sync, scheduler } = createTestCore();
    jest.spyOn(scheduler, 'schedule').mockReturnValueOnce(new Promise(() => {}));
    const statusPromise = sync.run();
    await jest.advanceTimersByTimeAsync(CALL_TIMEOUT);
    expect((await statusPromise).failure).toBe('scheduler');
  });

  test('a call that completes after its timeout does not restore an old time', async () => {
    const core = await createSyncedCore();
    const { schedule } = core.scheduler;
    jest.spyOn(core.scheduler, 'schedule').mockImplementationOnce(async (alert) => {
      await new Promise((resolve) => setTimeout(resolve, 2 * CALL_TIMEOUT));
      return schedule(alert);
    });
    await Promise.all([core.sync.run(), jest.advanceTimersByTimeAsync(CALL_TIMEOUT)]);
    await setPrayerAdjustment(core.store, core.store.get('places')[0], 'dhuhr', 5);
    await core.sync.run();
    await jest.advanceTimersByTimeAsync(CALL_TIMEOUT);
    expect(core.alerts.queue.get(DHUHR.id).fireAt).toBe(DHUHR.fireAt + 5 * MINUTE);
  });

  test('a write that never settles does not delay the alarms', async () => {
    const core = createTestCore();
    core.storage.multiSet.mockReturnValue(new Promise(() => {}));
    void core.sync.run();
    await jest.advanceTimersByTimeAsync(0);
    expect(core.alerts.queue.size).toBe(DEFAULT_ALARM_COUNT);
  });

  test.each(['ramadanAlarm', 'ramadanAnnouncements', 'mute', 'announcements', 'scheduledAlarms'])(
    'a truncated %s record does not stop the athan',
    async (name) => {
      const core = createTestCore();
      core.storage.entries.set(`mizwala.${name}`, '{"version":1,"da');
      await core.sync.run();
      expect(core.alerts.queue.size).toBe(DEFAULT_ALARM_COUNT);
    },
  );

  test('null in prayerAlerts does not unsilence an all-silent phone', async () => {
    const core = await createSyncedCore({ prayerAlerts: ALL_PRAYERS_SILENT });
    core.storage.entries.set('mizwala.prayerAlerts', '{"version":1,"data":null}');
    await restartCore(core).sync.run();
    expect(core.alerts.pending()).toEqual([]);
  });

  test('rejected cancellations never push the queue over 63 alarms', async () => {
    const core = await createSyncedCore(ALL_ALERTS_ENABLED);
    jest.spyOn(core.scheduler, 'cancel').mockRejectedValue(new Error('cancel failed'));
    await updatePrayerAlert(core, 'dhuhr', { mode: 'silent' });
    await core.sync.run();
    expect(core.alerts.queue.size).toBe(63);
  });

  test('obsolete alarms are cancelled even if listPending always rejects', async () => {
    const core = createTestCore();
    jest.spyOn(core.scheduler, 'listPending').mockRejectedValue(new Error('listPending failed'));
    await core.sync.run();
    await updatePrayerAlert(core, 'dhuhr', { mode: 'silent' });
    await restartCore(core).sync.run();
    expect(core.alerts.queue.has(DHUHR.id)).toBe(false);
  });

  test('unreadable storage leaves pending alarms unchanged', async () => {
    const core = await createSyncedCore(ALL_ALERTS_ENABLED);
    const expected = core.alerts.pending();
    core.storage.getItem.mockRejectedValue(new Error('getItem failed'));
    await restartCore(core).sync.run();
    expect(core.alerts.pending()).toEqual(expected);
  });

  test.each(['settings', 'places', 'prayerAlerts'])(
    'a corrupt %s record leaves pending alarms unchanged',
    async (name) => {
      const core = await createSyncedCore(ALL_ALERTS_ENABLED);
      const expected = core.alerts.pending();
      core.storage.entries.set(`mizwala.${name}`, '{');
      await restartCore(core).sync.run();
      expect(core.alerts.pending()).toEqual(expected);
    },
  );
});

test('Clear all during a sync leaves no alarm', async () => {
  const core = await createSyncedCore();
  let clearing;
  jest.spyOn(core.permissions, 'prepare').mockImplementationOnce(async () => {
    clearing = clearAllData(core);
  });
  await core.sync.run();
  await clearing;
  expect(core.alerts.pending()).toEqual([]);
});

test('a Clear all that was killed before cancelling alarms ends at the next start', async () => {
  const core = await createSyncedCore();
  await core.store.clear();
  await restartCore(core).sync.run();
  expect(core.alerts.pending()).toEqual([]);
});
