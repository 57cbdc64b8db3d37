import * as v from 'valibot';
import { LANGUAGES } from '@/domain/language';
import { type Place, PLACE_SOURCES } from '@/domain/places/place';
import type { DeclinedSpot } from '@/domain/places/travel';
import { ADJUST_MINUTES, NO_ADJUSTMENTS } from '@/domain/prayer/adjustments';
import { byPrayer } from '@/domain/prayer/prayers';
import { isKnownZone } from '@/domain/time/zone';
import type { RecordDefinitions } from '../recordDefinition';
import {
  createIntegerSchema,
  createListSchema,
  createNumberSchema,
  createObjectSchema,
  instantSchema,
} from '../schemas';
import { mosqueSchema } from './mosque';
import {
  migrateDeclinedSpotsToV2,
  migratePlacesToV2,
  POSITION_ENTRIES,
  repairPlaceZones,
} from './placeMigrations';

export interface PlaceRecords {
  places: Place[];
  declinedSpots: DeclinedSpot[];
}

const ELEVATION_METRES = { min: 0, max: 9000 };

const adjustmentsSchema = createObjectSchema(
  NO_ADJUSTMENTS,
  byPrayer(() => createIntegerSchema(ADJUST_MINUTES)),
);

const localNamesSchema = v.object(v.entriesFromList(LANGUAGES, v.optional(v.string())));

const placeSchema = v.object({
  ...POSITION_ENTRIES,
  id: v.fallback(v.number(), 0),
  name: v.fallback(v.string(), ''),
  localNames: v.fallback(localNamesSchema, {}),
  label: v.fallback(v.nullable(v.string()), null),
  timezone: v.string(),
  deviceZone: v.fallback(v.pipe(v.string(), v.check(isKnownZone)), 'UTC'),
  country: v.fallback(v.nullable(v.string()), null),
  regionCode: v.fallback(v.nullable(v.string()), null),
  elevation: v.fallback(createNumberSchema(ELEVATION_METRES), 0),
  adjustments: v.fallback(adjustmentsSchema, NO_ADJUSTMENTS),
  mosque: v.fallback(v.nullable(mosqueSchema), null),
  source: v.fallback(v.picklist(PLACE_SOURCES), 'manual'),
  updatedAt: v.fallback(v.number(), 0),
  saved: v.fallback(v.boolean(), true),
  active: v.fallback(v.boolean(), false),
});

export const PLACE_DEFINITIONS: RecordDefinitions<PlaceRecords> = {
  places: {
    migrations: [migratePlacesToV2],
    repair: repairPlaceZones,
    schema: createListSchema(placeSchema),
    getDefault: () => [],
  },
  declinedSpots: {
    migrations: [migrateDeclinedSpotsToV2],
    schema: createListSchema(v.object({ ...POSITION_ENTRIES, declinedAt: instantSchema })),
    getDefault: () => [],
  },
};
