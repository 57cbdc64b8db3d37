import * as v from 'valibot';
import type { Mosque } from '@/domain/mosque/mosque';
import { ENCODED_DAY_LENGTH } from '@/domain/mosque/table';
import { ADJUST_MINUTES } from '@/domain/prayer/adjustments';
import { byPrayer } from '@/domain/prayer/prayers';
import { civilDateSchema, createIntegerSchema, type Schema } from '../schemas';

const tableSchema = v.object({
  kind: v.literal('table'),
  firstDate: civilDateSchema,
  repeatsYearly: v.boolean(),
  encodedDays: v.pipe(
    v.string(),
    v.check((text) => text.length % ENCODED_DAY_LENGTH === 0 && !/[^\da-z-]/.test(text)),
  ),
});

export const mosqueSchema: Schema<Mosque> = v.object({
  name: v.fallback(v.string(), ''),
  times: v.variant('kind', [tableSchema]),
  suspendedAdjustments: v.object(byPrayer(() => createIntegerSchema(ADJUST_MINUTES))),
});
