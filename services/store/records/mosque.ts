import * as v from 'valibot';
import type { Mosque } from '@/domain/mosque/mosque';
import { ENCODED_DAY_LENGTH } from '@/domain/mosque/table';
import { ADJUST_MINUTES } from '@/domain/prayer/adjustments';
import { ASR_SCHOOLS, HIGH_LAT_RULES } from '@/domain/prayer/conventions';
import { CUSTOM_ANGLE, METHOD_IDS } from '@/domain/prayer/methods';
import { byPrayer } from '@/domain/prayer/prayers';
import { civilDateSchema, createIntegerSchema, createNumberSchema, type Schema } from '../schemas';

const OFFSET_MINUTES = { min: -720, max: 720 };

const tableSchema = v.object({
  kind: v.literal('table'),
  firstDate: civilDateSchema,
  repeatsYearly: v.boolean(),
  encodedDays: v.pipe(
    v.string(),
    v.check((text) => text.length % ENCODED_DAY_LENGTH === 0 && !/[^\da-z-]/.test(text)),
  ),
});

const matchSchema = v.object({
  kind: v.literal('match'),
  recheckOn: civilDateSchema,
  settings: v.object({
    method: v.picklist(METHOD_IDS),
    asrSchool: v.picklist(ASR_SCHOOLS),
    highLatRule: v.picklist(HIGH_LAT_RULES),
    customFajrAngle: createNumberSchema(CUSTOM_ANGLE),
    customIshaAngle: createNumberSchema(CUSTOM_ANGLE),
  }),
  latitude: v.nullable(createNumberSchema({ min: -90, max: 90 })),
  offsets: v.object(byPrayer(() => v.nullable(createIntegerSchema(OFFSET_MINUTES)))),
  ishaFollowsMaghrib: v.boolean(),
});

export const mosqueSchema: Schema<Mosque> = v.object({
  name: v.fallback(v.string(), ''),
  times: v.variant('kind', [tableSchema, matchSchema]),
  suspendedAdjustments: v.object(byPrayer(() => createIntegerSchema(ADJUST_MINUTES))),
});
