import { SECOND } from '@/domain/time/instant';
import { withTimeout } from '../async';
import type { KeyValueStorage } from './KeyValueStorage';

export const STORAGE_TIMEOUT = 4 * SECOND;

/** Adds a timeout to every call. `onLateWrite` gets the keys of a write that settles after it. */
export function createTimedStorage(
  storage: KeyValueStorage,
  onLateWrite: (keys: readonly string[]) => void,
): KeyValueStorage {
  return {
    getItem: (key) => withTimeout(STORAGE_TIMEOUT, storage.getItem(key)),
    getAllKeys: () => withTimeout(STORAGE_TIMEOUT, storage.getAllKeys()),
    multiSet: (pairs) =>
      withTimeout(STORAGE_TIMEOUT, storage.multiSet(pairs), () =>
        onLateWrite(pairs.map(([key]) => key)),
      ),
    multiRemove: (keys) =>
      withTimeout(STORAGE_TIMEOUT, storage.multiRemove(keys), () => onLateWrite(keys)),
  };
}
