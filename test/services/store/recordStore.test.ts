import { DEFAULT_SETTINGS } from '@/domain/settings';
import { seal } from '@/services/store/envelope';
import { createRecordStore } from '@/services/store/recordStore';
import { createMemoryStorage } from '@/test/support/memoryStorage';

const SETTINGS_KEY = 'mizwala.settings';
const STORED_SETTINGS = { ...DEFAULT_SETTINGS, method: 'Egypt' };
const NEW_SETTINGS = { ...DEFAULT_SETTINGS, theme: 'dark' };

function createStore(entries = {}) {
  const storage = createMemoryStorage(Object.entries(entries));
  return {
    storage,
    store: createRecordStore(storage, { language: 'tr', clock24: false, zone: 'UTC' }),
  };
}

async function createLoadedStore(entries = {}) {
  const { storage, store } = createStore(entries);
  await store.load(['settings', 'declinedSpots']);
  return { storage, store };
}

describe('reading', () => {
  test('a fresh install takes language and clock format from the device', async () => {
    const { store } = await createLoadedStore();
    expect(store.get('settings')).toEqual({ ...DEFAULT_SETTINGS, language: 'tr', clock24: false });
  });

  test('an invalid field resets only that field', async () => {
    const { store } = await createLoadedStore({
      [SETTINGS_KEY]: seal({ ...STORED_SETTINGS, hijriOffset: 9 }),
    });
    expect(store.get('settings')).toEqual(STORED_SETTINGS);
  });

  test('an invalid list item drops only that item', async () => {
    const validItem = { lat: 1, lng: 2 };
    const { store } = await createLoadedStore({
      'mizwala.declinedSpots': seal([{ lat: 'x' }, validItem]),
    });
    expect(store.get('declinedSpots')).toEqual([validItem]);
  });
});

describe('after a failed read', () => {
  let storage, store;
  beforeEach(async () => {
    ({ storage, store } = createStore({ [SETTINGS_KEY]: seal(STORED_SETTINGS) }));
    storage.getItem.mockRejectedValueOnce(new Error('getItem failed'));
    await store.load(['settings']);
  });

  test('get returns defaults', () => {
    expect(store.get('settings').method).toBe('Automatic');
  });

  test('the failure is reported', () => {
    expect(store.trouble()).toBe('failed');
  });

  test('set does not overwrite the stored value', async () => {
    await store.set({ settings: NEW_SETTINGS });
    expect(storage.entries.get(SETTINGS_KEY)).toBe(seal(STORED_SETTINGS));
  });

  test('retry restores the stored value', async () => {
    await store.set({ settings: NEW_SETTINGS });
    await store.retry();
    expect(store.get('settings')).toEqual(STORED_SETTINGS);
  });
});

describe.each(['{"version":1,"da', '{"version":2,"data":{}}'])(
  'with unparseable text %s',
  (text) => {
    test('the damage is reported', async () => {
      const { store } = await createLoadedStore({ [SETTINGS_KEY]: text });
      expect(store.trouble()).toBe('damaged');
    });

    test('set backs the text up before replacing it', async () => {
      const { storage, store } = await createLoadedStore({ [SETTINGS_KEY]: text });
      await store.set({ settings: NEW_SETTINGS });
      expect(storage.entries.get(`${SETTINGS_KEY}.damaged`)).toBe(text);
    });
  },
);

describe('writing', () => {
  test('set stores a versioned JSON record', async () => {
    const { storage, store } = await createLoadedStore();
    await store.set({ settings: NEW_SETTINGS });
    expect(JSON.parse(storage.entries.get(SETTINGS_KEY))).toEqual({
      version: 1,
      data: NEW_SETTINGS,
    });
  });

  test('retry repeats a failed write', async () => {
    const { storage, store } = await createLoadedStore();
    storage.multiSet.mockRejectedValueOnce(new Error('multiSet failed'));
    await store.set({ settings: NEW_SETTINGS });
    await store.retry();
    expect(storage.entries.get(SETTINGS_KEY)).toBe(seal(NEW_SETTINGS));
  });

  test('clear leaves no key, even with a write in progress', async () => {
    const { storage, store } = await createLoadedStore({ [`${SETTINGS_KEY}.damaged`]: '{' });
    await Promise.all([store.set({ settings: NEW_SETTINGS }), store.clear()]);
    expect(storage.entries.size).toBe(0);
  });
});
