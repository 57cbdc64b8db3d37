import * as v from 'valibot';
import type { Khatma } from '@/domain/khatma/khatma';
import { KHATMA_STATUSES, KHATMA_UNITS, TARGET_DAYS, TOTAL_UNITS } from '@/domain/khatma/plan';
import type { RecordDefinitions } from '../recordDefinition';
import { civilDateSchema, createIntegerSchema, createListSchema } from '../schemas';

export type KhatmaRecords = Khatma;

const unitCountSchema = createIntegerSchema({ min: 0, max: TOTAL_UNITS.page });

export const KHATMA_DEFINITIONS: RecordDefinitions<KhatmaRecords> = {
  khatmaPlans: {
    migrations: [],
    schema: createListSchema(
      v.pipe(
        v.object({
          id: v.number(),
          startDate: civilDateSchema,
          targetDays: v.fallback(createIntegerSchema(TARGET_DAYS), TARGET_DAYS.default),
          unit: v.fallback(v.picklist(KHATMA_UNITS), 'page'),
          completedUnits: v.fallback(unitCountSchema, 0),
          status: v.fallback(v.picklist(KHATMA_STATUSES), 'active'),
          createdAt: v.fallback(v.number(), 0),
        }),
        v.transform((plan) => ({ ...plan, totalUnits: TOTAL_UNITS[plan.unit] })),
      ),
    ),
    getDefault: () => [],
  },
  khatmaLogs: {
    migrations: [],
    schema: createListSchema(
      v.object({
        id: v.fallback(v.number(), 0),
        planId: v.number(),
        date: civilDateSchema,
        fromUnit: unitCountSchema,
        toUnit: unitCountSchema,
      }),
    ),
    getDefault: () => [],
  },
};
