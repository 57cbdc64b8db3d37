import * as fc from 'fast-check';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import { updatePlace } from '@/services/actions/places';
import { updateSettings } from '@/services/actions/settings';
import { serializeRecord } from '@/services/store/readRecord';
import { RECORD_NAMES } from '@/services/store/records';
import { MAKKAH } from '@/test/support/localities';
import { buildPlace } from '@/test/support/records';
import { createLoadedStore } from '@/test/support/store';

function loadRecord(name, data) {
  return createLoadedStore({ [`mizwala.${name}`]: serializeRecord(name, data) });
}

function readStoredData(storage, name) {
  return JSON.parse(storage.entries.get(`mizwala.${name}`)).data;
}

describe.each([
  ['settings', '{"version":1,"da'],
  ['settings', '{"version":99,"data":{"theme":"dark"}}'],
  ['settings', serializeRecord('settings', { ...DEFAULT_SETTINGS, hijriOffset: 9 })],
  ['prayerAlerts', '{"version":1,"data":null}'],
  ['prayerAlerts', '{"version":1,"data":{}}'],
  ['places', '{"version":1,"data":[{"lat":"x"}]}'],
  ['places', serializeRecord('places', [buildPlace({ ...MAKKAH, timezone: 'Mars/Base' })])],
])('%s stored as %s', (name, text) => {
  let storage, store;
  beforeEach(async () => {
    ({ storage, store } = await createLoadedStore({ [`mizwala.${name}`]: text }));
  });

  test('is reported', () => {
    expect(store.getStorageError()).toBe('damaged');
  });

  test('is backed up', async () => {
    await store.replaceDamaged();
    expect(storage.entries.get(`mizwala.${name}.damaged`)).toBe(text);
  });

  test('is not reported again after replaceDamaged', async () => {
    await store.replaceDamaged();
    const restarted = await createLoadedStore(Object.fromEntries(storage.entries));
    expect(restarted.store.getStorageError()).toBeNull();
  });
});

test('an invalid field resets only that field', async () => {
  const settings = { ...DEFAULT_SETTINGS, method: 'Egypt' };
  const { store } = await loadRecord('settings', { ...settings, hijriOffset: 9 });
  expect(store.get('settings')).toEqual(settings);
});

test('an invalid list item drops only that item', async () => {
  const { store } = await loadRecord('places', [{ id: 7, lat: 'x' }, buildPlace()]);
  expect(store.get('places')).toEqual([buildPlace()]);
});

test("an unknown zone is replaced with the zone of the Place's position", async () => {
  const { store } = await loadRecord('places', [buildPlace({ ...MAKKAH, timezone: 'Mars/Base' })]);
  expect(store.get('places')[0].timezone).toBe('Asia/Riyadh');
});

describe('an unrelated save keeps', () => {
  test.each([
    ['an unknown value', { method: 'FromALaterRelease' }],
    ['an unknown key', { widgetStyle: 'compact' }],
  ])('%s', async (_, fields) => {
    const { storage, store } = await loadRecord('settings', { ...DEFAULT_SETTINGS, ...fields });
    await updateSettings(store, { theme: 'dark' });
    await updateSettings(store, { clock24: false });
    expect(readStoredData(storage, 'settings')).toMatchObject({ ...fields, theme: 'dark' });
  });

  test('an unknown key of a list item', async () => {
    const { storage, store } = await loadRecord('places', [{ ...buildPlace(), color: 'red' }]);
    await updatePlace(store, 1, { label: 'Home' });
    expect(readStoredData(storage, 'places')).toMatchObject([{ label: 'Home', color: 'red' }]);
  });

  test('an invalid list item', async () => {
    const invalidPlace = { id: 7, geohash: 'gcpvj' };
    const { storage, store } = await loadRecord('places', [buildPlace(), invalidPlace]);
    await updatePlace(store, 1, { label: 'Home' });
    expect(readStoredData(storage, 'places')).toContainEqual(invalidPlace);
  });
});

test('changing a field replaces its unknown value', async () => {
  const { store } = await loadRecord('settings', { ...DEFAULT_SETTINGS, theme: 'sepia' });
  await updateSettings(store, { theme: 'dark' });
  expect(store.getStorageError()).toBeNull();
});

test.each(RECORD_NAMES)('the migrations and schema of %s accept any JSON', (name) =>
  fc.assert(
    fc.asyncProperty(fc.jsonValue(), async (data) => {
      const text = JSON.stringify({ version: 1, data });
      const { store } = await createLoadedStore({ [`mizwala.${name}`]: text });
      expect(store.isLoaded(name)).toBe(true);
    }),
    { seed: 1448, numRuns: 40 },
  ),
);
