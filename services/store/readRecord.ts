import * as v from 'valibot';
import { getRecordKey, parseEnvelope } from './envelope';
import { isDeepSubset } from './json';
import { getVersion, type RecordDefinition, type StoreEnvironment } from './recordDefinition';
import { RECORD_DEFINITIONS, type RecordName } from './records';

/** `repaired` means that part of the record was invalid; `damaged`, that none of it is usable. */
export type Integrity = 'intact' | 'repaired' | 'damaged';

/** A record as it is in storage. */
export interface Snapshot {
  integrity: Integrity;
  /** The data at the current version, including whatever the schema rejected. */
  stored?: unknown;
  /** The schema's output. Undefined if the record is absent or damaged. */
  parsed?: unknown;
}

export interface ReadResult extends Snapshot {
  text: string | null;
  wasMigrated: boolean;
}

export function serializeRecord(name: RecordName, data: unknown): string {
  return JSON.stringify({ version: getVersion(RECORD_DEFINITIONS[name]), data });
}

export function createSnapshot(stored: unknown, parsed: unknown): Snapshot {
  return { stored, parsed, integrity: isDeepSubset(parsed, stored) ? 'intact' : 'repaired' };
}

/** Reads, migrates and validates one record. Rejects if `getItem` does. */
export async function readRecord(
  name: RecordName,
  getItem: (key: string) => Promise<string | null>,
  environment: StoreEnvironment,
): Promise<ReadResult> {
  const text = await getItem(getRecordKey(name));
  if (text === null) return { integrity: 'intact', text, wasMigrated: false };

  const definition: RecordDefinition<unknown> = RECORD_DEFINITIONS[name];
  const damaged: ReadResult = { integrity: 'damaged', text, wasMigrated: false };
  const envelope = parseEnvelope(text);
  if (!envelope || envelope.version > getVersion(definition)) return damaged;

  const context = {
    ...environment,
    readStoredData: async (recordName: string) =>
      parseEnvelope(await getItem(getRecordKey(recordName)))?.data,
  };
  const migrations = definition.migrations.slice(envelope.version - 1);
  let stored = envelope.data;
  for (const migrate of migrations) stored = await migrate(stored, context);

  const repaired = definition.repair ? await definition.repair(stored, context) : stored;
  const result = v.safeParse(definition.schema, repaired);
  if (!result.success) return damaged;
  return { ...createSnapshot(stored, result.output), text, wasMigrated: migrations.length > 0 };
}
