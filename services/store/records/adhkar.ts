import * as v from 'valibot';
import type { DhikrProgress } from '@/domain/adhkar/progress';
import { isJsonObject } from '../json';
import type { RecordDefinitions } from '../recordDefinition';
import { civilDateSchema, createIntegerSchema, createListSchema } from '../schemas';

export interface AdhkarRecords {
  dhikrProgress: DhikrProgress[];
}

/** Version 1 had one round a day in every category. */
function migrateProgressToV2(data: unknown): unknown {
  if (!Array.isArray(data)) return data;
  return data.map((entry: unknown) =>
    isJsonObject(entry) ? { ...entry, roundId: entry.date } : entry,
  );
}

export const ADHKAR_DEFINITIONS: RecordDefinitions<AdhkarRecords> = {
  dhikrProgress: {
    migrations: [migrateProgressToV2],
    schema: createListSchema(
      v.object({
        dhikrId: v.string(),
        roundId: v.string(),
        date: civilDateSchema,
        count: createIntegerSchema({ min: 0, max: 100 }),
      }),
    ),
    getDefault: () => [],
  },
};
