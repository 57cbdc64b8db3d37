import * as v from 'valibot';
import { createQueue } from '../async';
import { createListeners, type Unsubscribe } from '../listeners';
import { damagedKeyOf, KEY_PREFIX, keyOf, seal, unseal } from './envelope';
import type { KeyValueStorage } from './KeyValueStorage';
import { type PhoneDefaults, type RecordName, type Records, recordSchemas } from './records';

/** `failed` means that the read itself failed; `damaged`, that its text made no sense. */
export type ReadState = 'unread' | 'read' | 'failed' | 'damaged';
export type StoreTrouble = 'failed' | 'damaged' | 'unsaved';

export interface RecordStore {
  /** Reads the records that are unread, or whose read failed. Never rejects. */
  load(names: readonly RecordName[]): Promise<void>;
  readState(name: RecordName): ReadState;
  /** The default, until the record is read. */
  get<Name extends RecordName>(name: Name): Records[Name];
  /** Takes effect at once, and is saved in one write. Never rejects: see `trouble`. */
  set(changes: Partial<Records>): Promise<void>;
  subscribe(listener: (changed: readonly RecordName[]) => void): Unsubscribe;
  trouble(): StoreTrouble | null;
  /** Tries failed reads and writes again. */
  retry(): Promise<void>;
  /** Sets damaged records aside and goes on with defaults. */
  replaceDamaged(): Promise<void>;
  clear(): Promise<void>;
}

export function createRecordStore(storage: KeyValueStorage, phone: PhoneDefaults): RecordStore {
  const schemas = recordSchemas(phone);
  const allNames = Object.keys(schemas) as RecordName[];
  const listeners = createListeners<readonly RecordName[]>();
  const inTurn = createQueue();

  let values: Partial<Records> = {};
  const states = new Map<RecordName, ReadState>();
  const damagedTexts = new Map<RecordName, string>();
  const unsaved = new Set<RecordName>();
  let writeFailed = false;

  const readState = (name: RecordName): ReadState => states.get(name) ?? 'unread';
  const isUnknown = (name: RecordName): boolean => ['unread', 'failed'].includes(readState(name));
  const namesIn = (state: ReadState): RecordName[] =>
    allNames.filter((name) => readState(name) === state);

  function adopt<Name extends RecordName>(name: Name, data: unknown): Records[Name] {
    return (values[name] = v.parse(schemas[name], data) as Records[Name]);
  }

  function get<Name extends RecordName>(name: Name): Records[Name] {
    return name in values ? (values[name] as Records[Name]) : adopt(name, undefined);
  }

  async function read(name: RecordName): Promise<void> {
    try {
      const text = await storage.getItem(keyOf(name));
      const envelope = text === null ? { data: undefined } : unseal(text);
      if (!envelope && text !== null) damagedTexts.set(name, text);
      // What is stored outranks a change that was made to the defaults in its absence.
      if (text !== null) unsaved.delete(name);
      if (!unsaved.has(name)) adopt(name, envelope?.data);
      states.set(name, envelope ? 'read' : 'damaged');
    } catch {
      states.set(name, 'failed');
    }
  }

  function load(names: readonly RecordName[]): Promise<void> {
    return inTurn(async () => {
      const wanted = names.filter(isUnknown);
      await Promise.all(wanted.map(read));
      if (wanted.length > 0) listeners.notify(wanted.filter((name) => !isUnknown(name)));
    });
  }

  function pairsFor(name: RecordName): [string, string][] {
    const damaged = damagedTexts.get(name);
    const record: [string, string] = [keyOf(name), seal(get(name))];
    return damaged === undefined ? [record] : [[damagedKeyOf(name), damaged], record];
  }

  function save(): Promise<void> {
    return inTurn(async () => {
      // A record that could not be read may be whole, so nothing is written over it.
      const names = [...unsaved].filter((name) => !isUnknown(name));
      if (names.length === 0) return;
      names.forEach((name) => unsaved.delete(name));
      try {
        await storage.multiSet(names.flatMap(pairsFor));
        names.forEach((name) => states.set(name, 'read'));
        names.forEach((name) => damagedTexts.delete(name));
        writeFailed = false;
      } catch {
        names.forEach((name) => unsaved.add(name));
        writeFailed = true;
      }
      listeners.notify([]);
    });
  }

  function set(changes: Partial<Records>): Promise<void> {
    const names = Object.keys(changes) as RecordName[];
    Object.assign(values, changes);
    names.forEach((name) => unsaved.add(name));
    listeners.notify(names);
    return save();
  }

  return {
    load,
    readState,
    get,
    set,
    subscribe: listeners.add,
    trouble() {
      const unreadable = (['failed', 'damaged'] as const).find(
        (state) => namesIn(state).length > 0,
      );
      return writeFailed ? 'unsaved' : (unreadable ?? null);
    },
    retry: () => load(namesIn('failed')).then(save),
    replaceDamaged: () =>
      set(Object.fromEntries(namesIn('damaged').map((name) => [name, get(name)]))),
    clear: () =>
      inTurn(async () => {
        const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
        await storage.multiRemove(keys);
        values = {};
        allNames.forEach((name) => states.set(name, 'read'));
        damagedTexts.clear();
        unsaved.clear();
        writeFailed = false;
        listeners.notify(allNames);
      }),
  };
}
