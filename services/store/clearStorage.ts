import { KEY_PREFIX } from './envelope';
import type { KeyValueStorage } from './KeyValueStorage';

/** Exists only while `clearStorage` runs, so a later process can finish an interrupted run. */
export const CLEAR_MARKER_KEY = `${KEY_PREFIX}clearInProgress`;

export async function clearStorage(storage: KeyValueStorage): Promise<void> {
  await storage.multiSet([[CLEAR_MARKER_KEY, 'true']]);
  const keys = await storage.getAllKeys();
  await storage.multiRemove(
    keys.filter((key) => key.startsWith(KEY_PREFIX) && key !== CLEAR_MARKER_KEY),
  );
  await storage.multiRemove([CLEAR_MARKER_KEY]);
}

export async function isClearInterrupted(storage: KeyValueStorage): Promise<boolean> {
  return (await storage.getItem(CLEAR_MARKER_KEY)) !== null;
}
