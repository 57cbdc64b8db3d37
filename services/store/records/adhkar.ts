import * as v from 'valibot';
import type { DhikrProgress } from '@/domain/adhkar/progress';
import type { RecordDefinitions } from '../recordDefinition';
import { civilDateSchema, createIntegerSchema, createListSchema } from '../schemas';

export interface AdhkarRecords {
  dhikrProgress: DhikrProgress[];
}

export const ADHKAR_DEFINITIONS: RecordDefinitions<AdhkarRecords> = {
  dhikrProgress: {
    migrations: [],
    schema: createListSchema(
      v.object({
        dhikrId: v.string(),
        date: civilDateSchema,
        count: createIntegerSchema({ min: 0, max: 100 }),
      }),
    ),
    getDefault: () => [],
  },
};
