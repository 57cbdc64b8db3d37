import { MINUTE, SECOND } from '@/domain/time/instant';
import { startMute, updatePrayerAlert } from '@/services/actions/alerts';
import { setActivePlace, setPrayerAdjustment } from '@/services/actions/places';
import { LONDON, NEW_YORK, READING } from '@/test/support/localities';
import { createSyncedCore, restartCore } from '@/test/support/services';

const MAGHRIB_ID = 'prayer.maghrib.2027-01-07';
const MAGHRIB = Date.parse('2027-01-07T16:13Z');
const CANTERBURY = { ...LONDON, name: 'Canterbury', lat: 51.28, lng: 1.08 };

let core;

function advanceTo(time) {
  core.clock.advanceTo(time);
  core.alerts.fireDue(time, false);
}

function adjustMaghrib(minutes) {
  return setPrayerAdjustment(core.store, core.store.get('places')[0], 'maghrib', minutes);
}

function muteForOneHour() {
  return startMute(core.store, { from: core.clock.now(), span: 'oneHour' });
}

/** Syncs, lets 50 minutes pass, and returns the time of every Maghrib athan that has sounded. */
async function listAthanTimes() {
  await core.sync.run();
  advanceTo(MAGHRIB + 50 * MINUTE);
  return core.alerts.delivered
    .filter(({ id, sound }) => id === MAGHRIB_ID && sound.type === 'athan')
    .map(({ fireAt }) => fireAt);
}

beforeEach(async () => {
  jest.useFakeTimers();
  core = await createSyncedCore({ now: '2027-01-07T16:11Z' });
});

describe('two minutes before Maghrib', () => {
  const AT_ONCE = MAGHRIB - 2 * MINUTE + 3 * SECOND;

  test.each([
    ['an adjustment of -3', () => adjustMaghrib(-3)],
    ['a move east', () => setActivePlace(core, CANTERBURY, 'gps')],
  ])('%s gives one athan at once', async (_, applyChange) => {
    await applyChange();
    expect(await listAthanTimes()).toEqual([AT_ONCE]);
  });

  test('further syncs around that athan neither cancel nor repeat it', async () => {
    await adjustMaghrib(-3);
    for (let second = 0; second < 8; second += 2) {
      await restartCore(core).sync.run();
      advanceTo(core.clock.now() + 2 * SECOND);
    }
    core = restartCore(core);
    expect(await listAthanTimes()).toEqual([AT_ONCE]);
  });

  test('a prayer that moves over 20 minutes into the past is not announced', async () => {
    await adjustMaghrib(-23);
    expect(await listAthanTimes()).toEqual([]);
  });
});

describe('a minute after the athan', () => {
  beforeEach(() => advanceTo(MAGHRIB + MINUTE));

  test.each([
    ['a move to Reading', () => setActivePlace(core, READING, 'gps')],
    ['an adjustment of +2', () => adjustMaghrib(2)],
    ['an adjustment of +29', () => adjustMaghrib(29)],
  ])('%s gives no second athan', async (_, applyChange) => {
    await applyChange();
    expect(await listAthanTimes()).toEqual([MAGHRIB]);
  });

  test('an adjustment of +30 gives a second athan', async () => {
    await adjustMaghrib(30);
    expect(await listAthanTimes()).toEqual([MAGHRIB, MAGHRIB + 30 * MINUTE]);
  });

  test('setting the clock back forgets the athan', async () => {
    await core.sync.run();
    core.clock.jumpTo(MAGHRIB - MINUTE);
    expect(await listAthanTimes()).toEqual([MAGHRIB, MAGHRIB]);
  });
});

test('a first sync just after Maghrib gives no athan', async () => {
  core = await createSyncedCore({ now: '2027-01-07T16:15Z' });
  expect(await listAthanTimes()).toEqual([]);
});

describe('a mute silences the athan', () => {
  test.each([
    ['in its last two seconds', MAGHRIB - SECOND],
    ['while it is overdue', MAGHRIB + MINUTE],
  ])('%s', async (_, time) => {
    core.clock.advanceTo(time);
    await muteForOneHour();
    expect(await listAthanTimes()).toEqual([]);
  });

  test('while permission is off', async () => {
    core.alerts.permission.granted = false;
    await muteForOneHour();
    await core.sync.run();
    core.alerts.permission.granted = true;
    expect(core.alerts.fireDue(MAGHRIB, false)).toEqual([]);
  });
});

test('silencing a prayer cancels its overdue athan', async () => {
  core.clock.advanceTo(MAGHRIB + MINUTE);
  await updatePrayerAlert(core.store, 'maghrib', { mode: 'silent' });
  expect(await listAthanTimes()).toEqual([]);
});

test('an alarm that could not be moved hours later does not suppress the right one', async () => {
  jest.spyOn(core.scheduler, 'schedule').mockRejectedValue(new Error('schedule failed'));
  await setActivePlace(core, NEW_YORK, 'manual');
  await core.sync.run();
  advanceTo(MAGHRIB + MINUTE);

  core.scheduler.schedule.mockRestore();
  await core.sync.run();
  expect(core.alerts.queue.has(MAGHRIB_ID)).toBe(true);
});
