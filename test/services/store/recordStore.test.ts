import { DEFAULT_SETTINGS } from '@/domain/settings';
import { serializeRecord } from '@/services/store/readRecord';
import { RECORD_NAMES } from '@/services/store/records';
import { STORAGE_TIMEOUT } from '@/services/store/timedStorage';
import { createMemoryStorage } from '@/test/support/memoryStorage';
import { buildStorageEntries } from '@/test/support/records';
import { createLoadedStore, createStore } from '@/test/support/store';

const SETTINGS_KEY = 'mizwala.settings';
const STORED_SETTINGS = { ...DEFAULT_SETTINGS, method: 'Egypt' };
const STORED_TEXT = serializeRecord('settings', STORED_SETTINGS);
const NEW_SETTINGS = { ...DEFAULT_SETTINGS, theme: 'dark' };

const neverSettle = () => new Promise(() => {});
const readSettings = (storage) => JSON.parse(storage.entries.get(SETTINGS_KEY)).data;

beforeEach(() => jest.useFakeTimers());

test('a fresh install takes language and clock format from the device', async () => {
  const { store } = await createLoadedStore();
  expect(store.get('settings')).toEqual({ ...DEFAULT_SETTINGS, language: 'tr', clock24: false });
});

test('loading current records writes nothing', async () => {
  const { storage, store } = await createLoadedStore(Object.fromEntries(buildStorageEntries()));
  await store.retry();
  expect(storage.multiSet).not.toHaveBeenCalled();
});

describe.each([
  ['rejects', () => Promise.reject(new Error('getItem failed'))],
  ['never settles', neverSettle],
])('after a read that %s', (_, failRead) => {
  let storage, store, onError;
  beforeEach(async () => {
    storage = createMemoryStorage([[SETTINGS_KEY, STORED_TEXT]]);
    onError = jest.fn();
    store = createStore(storage, onError);
    await store.load(['mute']);
    storage.getItem.mockImplementationOnce(failRead);
    await Promise.all([store.load(['settings']), jest.advanceTimersByTimeAsync(STORAGE_TIMEOUT)]);
  });

  test('get returns defaults', () => {
    expect(store.get('settings').method).toBe('Automatic');
  });

  test('the failure is reported', () => {
    expect(store.getStorageError()).toBe('failed');
  });

  test('the cause is logged', () => {
    expect(onError).toHaveBeenCalledWith('storage.read', expect.any(Error));
  });

  test('set does not overwrite the stored value', async () => {
    await store.set({ settings: NEW_SETTINGS });
    expect(storage.entries.get(SETTINGS_KEY)).toBe(STORED_TEXT);
  });

  test('retry restores the stored value', async () => {
    await store.set({ settings: NEW_SETTINGS });
    await store.retry();
    expect(store.get('settings')).toEqual(STORED_SETTINGS);
  });
});

describe('writing', () => {
  test('set stores the record with its own version', async () => {
    const { storage, store } = await createLoadedStore();
    await store.set({ settings: NEW_SETTINGS, lastTap: 'a' });
    expect([...storage.entries.values()].map((text) => JSON.parse(text))).toEqual([
      { version: 2, data: NEW_SETTINGS },
      { version: 1, data: 'a' },
    ]);
  });

  test('retry repeats a failed write', async () => {
    const { storage, store } = await createLoadedStore();
    storage.multiSet.mockRejectedValueOnce(new Error('multiSet failed'));
    await store.set({ settings: NEW_SETTINGS });
    await store.retry();
    expect(readSettings(storage)).toEqual(NEW_SETTINGS);
  });

  test('a write that never settles is reported', async () => {
    const { storage, store } = await createLoadedStore();
    storage.multiSet.mockImplementationOnce(neverSettle);
    void store.set({ settings: NEW_SETTINGS });
    await jest.advanceTimersByTimeAsync(STORAGE_TIMEOUT);
    expect(store.getStorageError()).toBe('unsaved');
  });

  test('a write that never settles does not block the next', async () => {
    const { storage, store } = await createLoadedStore();
    storage.multiSet.mockImplementationOnce(neverSettle);
    void store.set({ settings: STORED_SETTINGS });
    await jest.advanceTimersByTimeAsync(STORAGE_TIMEOUT);
    await store.set({ settings: NEW_SETTINGS });
    expect(readSettings(storage)).toEqual(NEW_SETTINGS);
  });

  test('a write that completes after its timeout does not revert a later write', async () => {
    const { storage, store } = await createLoadedStore();
    storage.multiSet.mockImplementationOnce(async (pairs) => {
      await new Promise((resolve) => setTimeout(resolve, 2 * STORAGE_TIMEOUT));
      await storage.multiSet(pairs);
    });
    void store.set({ settings: STORED_SETTINGS });
    await jest.advanceTimersByTimeAsync(STORAGE_TIMEOUT);
    await store.set({ settings: NEW_SETTINGS });
    await jest.advanceTimersByTimeAsync(STORAGE_TIMEOUT);
    expect(readSettings(storage)).toEqual(NEW_SETTINGS);
  });
});

describe('clear', () => {
  test('leaves no key, even with a write in progress', async () => {
    const { storage, store } = await createLoadedStore({ [`${SETTINGS_KEY}.damaged`]: '{' });
    await Promise.all([store.set({ settings: NEW_SETTINGS }), store.clear()]);
    expect(storage.entries.size).toBe(0);
  });

  test('finishes at the next start if the process is killed halfway', async () => {
    const { storage, store } = await createLoadedStore(Object.fromEntries(buildStorageEntries()));
    storage.multiRemove.mockImplementationOnce(() => {
      storage.entries.delete(SETTINGS_KEY);
      return neverSettle();
    });
    void store.clear();
    await jest.advanceTimersByTimeAsync(0);

    await createStore(storage).load(RECORD_NAMES);
    expect(storage.entries.size).toBe(0);
  });

  test('does not delete a change that was made after it failed', async () => {
    const { storage, store } = await createLoadedStore({ [SETTINGS_KEY]: STORED_TEXT });
    storage.multiRemove.mockRejectedValueOnce(new Error('multiRemove failed'));
    await store.clear();
    await store.set({ settings: NEW_SETTINGS });

    await createStore(storage).load(RECORD_NAMES);
    expect(readSettings(storage)).toEqual(NEW_SETTINGS);
  });
});
