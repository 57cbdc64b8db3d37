import { getAppServices } from '@/services/appServices';
import { createListeners } from '@/services/listeners';
import { MemoryAlerts } from './memoryAlerts';
import { createMemoryStorage } from './memoryStorage';
import { buildPlace, buildStorageEntries } from './records';

/** London's Dhuhr on the default test date. */
export const DHUHR = { id: 'prayer.dhuhr.2027-01-07', fireAt: Date.parse('2027-01-07T12:12Z') };

/** Long enough for the sync that follows the first frame to start. */
export const FIRST_FRAME_MS = 20;

function createFakeClock(initialTime) {
  const jumpListeners = createListeners();
  let currentTime = initialTime;
  return {
    now: () => currentTime,
    onJump: jumpListeners.add,
    /** Simulates elapsed time: listeners are not notified. */
    advanceTo(time) {
      currentTime = time;
    },
    /** Simulates a manual clock change: listeners are notified. */
    jumpTo(time) {
      currentTime = time;
      jumpListeners.notify();
    },
  };
}

function createFakeDevice(initialZone) {
  let zone = initialZone;
  const foregroundListeners = createListeners();
  let isForeground = true;
  return {
    locale: jest.fn(() => ({
      languageTags: ['en-GB'],
      clock24: true,
      firstWeekday: 1,
      zone,
    })),
    setZone(value) {
      zone = value;
    },
    interceptBack: jest.fn(() => jest.fn()),
    isForeground: () => isForeground,
    onForegroundChange: foregroundListeners.add,
    setForeground(value) {
      isForeground = value;
      foregroundListeners.notify(value);
    },
    openSettings: jest.fn(async () => {}),
    setLanguage: jest.fn(),
    tick: jest.fn(),
  };
}

/** Creates fake Services whose storage holds `buildStorageEntries(records)` and whose clock reads `now`. */
export function createFakeServices({ now = '2027-01-07T10:00Z', capacity, ...records } = {}) {
  const alerts = new MemoryAlerts(capacity);
  return {
    alerts,
    scheduler: alerts.scheduler,
    permissions: alerts.permissions,
    notifications: alerts.notifications,
    clock: createFakeClock(Date.parse(now)),
    device: createFakeDevice(buildPlace(records.place).deviceZone),
    storage: createMemoryStorage(buildStorageEntries(records)),
    filePicker: { pickFile: jest.fn(async () => 'cancelled') },
    player: { play: jest.fn((playback) => jest.fn(playback.onEnd)) },
    location: {
      locate: jest.fn(async () => 'denied'),
      locateQuietly: jest.fn(async () => null),
      requestPermission: jest.fn(async () => false),
      isEnabled: jest.fn(async () => false),
      watchCompass: jest.fn(() => jest.fn()),
    },
  };
}

export function createTestCore(options = {}) {
  return getAppServices(createFakeServices(options));
}

export async function createSyncedCore(options = {}) {
  const core = createTestCore(options);
  await core.sync.run();
  return core;
}

/** Simulates a new process: a new store and sync over the same storage and notification queue. */
export function restartCore(core) {
  return getAppServices({ ...core });
}

export function updateSettings({ store }, changes) {
  return store.set({ settings: { ...store.get('settings'), ...changes } });
}

export function updatePrayerAlert({ store }, prayer, changes) {
  const prayerAlerts = store.get('prayerAlerts');
  return store.set({
    prayerAlerts: { ...prayerAlerts, [prayer]: { ...prayerAlerts[prayer], ...changes } },
  });
}
