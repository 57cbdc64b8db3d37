import { createRecordStore } from '@/services/store/recordStore';
import { RECORD_NAMES } from '@/services/store/records';
import { createMemoryStorage } from './memoryStorage';

export const STORE_ENVIRONMENT = {
  language: 'tr',
  clock24: false,
  zone: 'UTC',
  now: () => Date.parse('2027-01-08T12:00Z'),
};

/** Creates a store over `storage`, as a new process does. */
export function createStore(storage, onError = jest.fn()) {
  return createRecordStore(storage, STORE_ENVIRONMENT, onError);
}

/** Creates a store over `entries` (text by storage key) and loads every record. */
export async function createLoadedStore(entries = {}) {
  const storage = createMemoryStorage(Object.entries(entries));
  const store = createStore(storage);
  await store.load(RECORD_NAMES);
  return { storage, store };
}
