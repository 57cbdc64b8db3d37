import * as v from 'valibot';
import type { Khatma } from '@/domain/khatma/khatma';
import {
  KHATMA_STATUSES,
  KHATMA_UNITS,
  type KhatmaLog,
  TARGET_DAYS,
  TOTAL_UNITS,
} from '@/domain/khatma/plan';
import { isJsonObject } from '../json';
import type { RecordDefinitions } from '../recordDefinition';
import { civilDateSchema, createIntegerSchema, createListSchema } from '../schemas';

export type KhatmaRecords = Khatma;

function isUnitCount(value: unknown): boolean {
  return (
    typeof value === 'number' && Number.isInteger(value) && value >= 0 && value <= TOTAL_UNITS.page
  );
}

/** A predicate, because `v.object` would copy each of thousands of logs. */
function isKhatmaLog(value: unknown): boolean {
  return (
    isJsonObject(value) &&
    typeof value.id === 'number' &&
    typeof value.planId === 'number' &&
    typeof value.date === 'string' &&
    v.ISO_DATE_REGEX.test(value.date) &&
    isUnitCount(value.fromUnit) &&
    isUnitCount(value.toUnit)
  );
}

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
          completedUnits: v.fallback(v.custom<number>(isUnitCount), 0),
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
    schema: createListSchema(v.custom<KhatmaLog>(isKhatmaLog)),
    getDefault: () => [],
  },
};
