import type { Settings } from '@/domain/settings';
import type { Instant } from '@/domain/time/instant';
import type { Zone } from '@/domain/time/zone';
import { isJsonObject } from './json';
import type { Schema } from './schemas';

export interface StoreEnvironment extends Pick<Settings, 'language' | 'clock24'> {
  zone: Zone;
  now(): Instant;
}

export interface MigrationContext extends StoreEnvironment {
  /** Returns another record's data as stored, or undefined if it is absent or not valid JSON. */
  readStoredData(recordName: string): Promise<unknown>;
}

/** Must accept any JSON value, because `data` is validated only after the last migration. */
export type Migration = (data: unknown, context: MigrationContext) => unknown;

export interface RecordDefinition<T> {
  /** `migrations[0]` converts version 1 to 2, and so on. */
  migrations: readonly Migration[];
  /** Recomputes invalid fields that can be derived from the valid ones. */
  repair?: Migration;
  schema: Schema<T>;
  getDefault(environment: StoreEnvironment): T;
}

export type RecordDefinitions<Values> = { [Name in keyof Values]: RecordDefinition<Values[Name]> };

export function getVersion({ migrations }: RecordDefinition<unknown>): number {
  return migrations.length + 1;
}

/** Returns `data` with `fields` added, or unchanged if it is not an object. */
export function addFields(data: unknown, fields: object): unknown {
  return isJsonObject(data) ? { ...fields, ...data } : data;
}
