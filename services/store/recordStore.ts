import { createCoalescedJob, createQueue } from '../async';
import { createListeners, type Unsubscribe } from '../listeners';
import { CLEAR_MARKER_KEY, clearStorage, isClearInterrupted } from './clearStorage';
import { getBackupKey, getRecordKey } from './envelope';
import type { KeyValueStorage } from './KeyValueStorage';
import { mergeChanges } from './mergeChanges';
import {
  createSnapshot,
  type Integrity,
  readRecord,
  serializeRecord,
  type Snapshot,
} from './readRecord';
import type { StoreEnvironment } from './recordDefinition';
import { RECORD_DEFINITIONS, RECORD_NAMES, type RecordName, type Records } from './records';
import { createTimedStorage } from './timedStorage';

/** `failed` means that the storage call was rejected or timed out. */
export type ReadState = 'unread' | 'failed' | Integrity;
export type StorageError = 'failed' | 'damaged' | 'unsaved';

export interface RecordStore {
  /** Reads the records that are unread, or whose read failed. Never rejects. */
  load(names: readonly RecordName[]): Promise<void>;
  getReadState(name: RecordName): ReadState;
  isLoaded(name: RecordName): boolean;
  /** Returns the default until the record is loaded. */
  get<Name extends RecordName>(name: Name): Records[Name];
  /** Takes effect at once, and is saved in one write. Never rejects: see `getStorageError`. */
  set(changes: Partial<Records>): Promise<void>;
  subscribe(listener: (changedNames: readonly RecordName[]) => void): Unsubscribe;
  getStorageError(): StorageError | null;
  /** Repeats failed reads and writes. */
  retry(): Promise<void>;
  /** Overwrites invalid stored data with the values in use. The backups remain. */
  replaceDamaged(): Promise<void>;
  /** Resets every record at once and deletes every key. Never rejects: see `getStorageError`. */
  clear(): Promise<void>;
}

export function createRecordStore(
  untimedStorage: KeyValueStorage,
  environment: StoreEnvironment,
  onError: (operation: string, error: unknown) => void,
): RecordStore {
  const storage = createTimedStorage(untimedStorage, undoLateWrite);
  const listeners = createListeners<readonly RecordName[]>();
  const enqueueRead = createQueue();
  const flush = createCoalescedJob(createQueue(), writeChanges);

  const values = new Map<RecordName, unknown>();
  const snapshots = new Map<RecordName, Snapshot>();
  const failedNames = new Set<RecordName>();
  const dirtyNames = new Set<RecordName>();
  const unsavedBackups = new Map<string, string>();
  let isClearMarkerChecked = false;
  let isClearPending = false;
  let hasWriteFailed = false;

  const isLoaded = (name: RecordName): boolean => snapshots.has(name);

  function listInvalidNames(): RecordName[] {
    return [...snapshots.keys()].filter((name) => snapshots.get(name)?.integrity !== 'intact');
  }

  function get<Name extends RecordName>(name: Name): Records[Name] {
    if (!values.has(name)) values.set(name, RECORD_DEFINITIONS[name].getDefault(environment));
    return values.get(name) as Records[Name];
  }

  async function loadRecord(name: RecordName): Promise<void> {
    const { text, wasMigrated, ...snapshot } = await readRecord(name, storage.getItem, environment);
    // `clear` ran during the read.
    if (isLoaded(name)) return;
    snapshots.set(name, snapshot);
    failedNames.delete(name);
    if (text === null) return;

    // The stored record takes precedence over a change that was made to the default before it loaded.
    dirtyNames.delete(name);
    values.delete(name);
    if (snapshot.integrity !== 'damaged') values.set(name, snapshot.parsed);
    if (snapshot.integrity !== 'intact') unsavedBackups.set(getBackupKey(name), text);
    if (wasMigrated) dirtyNames.add(name);
  }

  function reportReadFailure(names: readonly RecordName[], error: unknown): void {
    names.filter((name) => !isLoaded(name)).forEach((name) => failedNames.add(name));
    onError('storage.read', error);
  }

  async function loadRecords(names: readonly RecordName[]): Promise<void> {
    try {
      if (!isClearMarkerChecked && (await isClearInterrupted(storage))) return await clear();
    } catch (error) {
      return reportReadFailure(names, error);
    }
    isClearMarkerChecked = true;
    await Promise.all(
      names.map((name) => loadRecord(name).catch((error) => reportReadFailure([name], error))),
    );
  }

  async function load(names: readonly RecordName[]): Promise<void> {
    if (names.every(isLoaded)) return;
    await enqueueRead(async () => {
      const unloadedNames = names.filter((name) => !isLoaded(name));
      await loadRecords(unloadedNames);
      listeners.notify(unloadedNames.filter(isLoaded));
    });
    void flush();
  }

  /** Merges the value in use into the record's snapshot, and returns the key and text to write. */
  function commitRecord(name: RecordName): [string, string] {
    const previous = snapshots.get(name);
    const parsed = get(name);
    const stored = mergeChanges(previous?.stored, previous?.parsed, parsed);
    const wasIntact = previous?.integrity === 'intact';
    snapshots.set(
      name,
      wasIntact ? { ...previous, stored, parsed } : createSnapshot(stored, parsed),
    );
    return [getRecordKey(name), serializeRecord(name, stored)];
  }

  async function writeDirtyRecords(): Promise<void> {
    // A record that could not be read may be valid, so it is never overwritten.
    const names = [...dirtyNames].filter(isLoaded);
    const backups = [...unsavedBackups];
    if (names.length + backups.length === 0) return;
    names.forEach((name) => dirtyNames.delete(name));
    try {
      await storage.multiSet([...backups, ...names.map(commitRecord)]);
    } catch (error) {
      names.forEach((name) => dirtyNames.add(name));
      throw error;
    }
    backups.forEach(([key]) => unsavedBackups.delete(key));
  }

  async function writeChanges(): Promise<void> {
    const previousError = getStorageError();
    try {
      if (isClearPending) {
        await clearStorage(storage);
        isClearPending = false;
      }
      await writeDirtyRecords();
      hasWriteFailed = false;
    } catch (error) {
      // `onError` saves a log entry, so reporting every consecutive failure would never end.
      if (!hasWriteFailed) onError('storage.write', error);
      hasWriteFailed = true;
    }
    if (getStorageError() !== previousError) listeners.notify([]);
  }

  /** A write that settles after its timeout may have replaced newer data under `keys`. */
  function undoLateWrite(keys: readonly string[]): void {
    const isMarkerWritten = keys.includes(CLEAR_MARKER_KEY);
    if (isMarkerWritten) isClearPending = true;
    for (const name of RECORD_NAMES) {
      if (isMarkerWritten || keys.includes(getRecordKey(name))) dirtyNames.add(name);
    }
    void flush();
  }

  function set(changes: Partial<Records>): Promise<void> {
    const names = Object.keys(changes) as RecordName[];
    for (const name of names) {
      values.set(name, changes[name]);
      dirtyNames.add(name);
    }
    listeners.notify(names);
    return flush();
  }

  function clear(): Promise<void> {
    isClearPending = true;
    [values, failedNames, dirtyNames, unsavedBackups].forEach((collection) => collection.clear());
    RECORD_NAMES.forEach((name) => snapshots.set(name, { integrity: 'intact' }));
    listeners.notify(RECORD_NAMES);
    return flush();
  }

  function getStorageError(): StorageError | null {
    if (hasWriteFailed) return 'unsaved';
    if (failedNames.size > 0) return 'failed';
    return listInvalidNames().length > 0 ? 'damaged' : null;
  }

  return {
    load,
    getReadState: (name) =>
      snapshots.get(name)?.integrity ?? (failedNames.has(name) ? 'failed' : 'unread'),
    isLoaded,
    get,
    set,
    subscribe: listeners.add,
    getStorageError,
    retry: () => load([...failedNames]).then(flush),
    replaceDamaged() {
      for (const name of listInvalidNames()) {
        snapshots.set(name, { integrity: 'intact' });
        void set({ [name]: get(name) });
      }
      return flush();
    },
    clear,
  };
}
