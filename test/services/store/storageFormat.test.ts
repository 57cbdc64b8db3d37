// storageFormatV1.json is data as release 1.0.0 stores it. Never edit it: add a migration instead.
import { updatePrayerAlert } from '@/services/actions/alerts';
import { createMemoryStorage } from '@/test/support/memoryStorage';
import { createLoadedStore, createStore } from '@/test/support/store';
import fixture from './storageFormatV1.json';

const ENTRIES = Object.fromEntries(
  Object.entries(fixture).map(([key, record]) => [key, JSON.stringify(record)]),
);
const ADJUSTMENTS = { fajr: -2, sunrise: 0, dhuhr: 30, asr: -30, maghrib: 3, isha: 5 };

const getFixtureData = (name) => fixture[`mizwala.${name}`].data;

describe('format 1', () => {
  let storage, store;
  beforeEach(async () => {
    ({ storage, store } = await createLoadedStore(ENTRIES));
  });

  test('loads without an error', () => {
    expect(store.getStorageError()).toBeNull();
  });

  test.each([
    'settings',
    'places',
    'ramadanAlarm',
    'mute',
    'scheduledAlarms',
    'lastTap',
    'declinedSpots',
  ])('keeps every value of %s', (name) => {
    expect({ data: store.get(name) }).toMatchObject({ data: getFixtureData(name) });
  });

  test('keeps each alert', () => {
    for (const [prayer, storedAlert] of Object.entries(getFixtureData('prayerAlerts'))) {
      const { mode, voiceId, preMinutes } = storedAlert;
      expect(store.get('prayerAlerts')[prayer]).toMatchObject({ mode, voiceId, preMinutes });
    }
  });

  test('moves the adjustments to the active Place', () => {
    expect(store.get('places')[0].adjustments).toEqual(ADJUSTMENTS);
  });

  test('keeps Umm al-Qura for a user with a Hijri offset', () => {
    expect(store.get('settings').hijriCalendar).toBe('UmmAlQura');
  });

  test('is saved in the current format, so that migrations run once', async () => {
    await store.retry();
    expect(JSON.parse(storage.entries.get('mizwala.places')).version).toBe(2);
  });
});

test('a format 1 user without a Hijri offset gets the automatic calendar', async () => {
  const data = { ...getFixtureData('settings'), hijriOffset: 0 };
  const { store } = await createLoadedStore({
    'mizwala.settings': JSON.stringify({ version: 1, data }),
  });
  expect(store.get('settings').hijriCalendar).toBe('Automatic');
});

test('adjustments survive if prayerAlerts is saved before places is migrated', async () => {
  const store = createStore(createMemoryStorage(Object.entries(ENTRIES)));
  await store.load(['prayerAlerts']);
  await updatePrayerAlert(store, 'fajr', { preMinutes: 5 });
  await store.load(['places']);
  expect(store.get('places')[0].adjustments).toEqual(ADJUSTMENTS);
});
