import * as v from 'valibot';
import { LIMITS } from '@/domain/places/coordinates';
import { NO_ADJUSTMENTS } from '@/domain/prayer/adjustments';
import { byPrayer } from '@/domain/prayer/prayers';
import { isKnownZone } from '@/domain/time/zone';
import { namePosition } from '../../location/gazetteer';
import { isJsonObject } from '../json';
import { addFields, type MigrationContext } from '../recordDefinition';
import { createNumberSchema } from '../schemas';

export const POSITION_ENTRIES = {
  lat: createNumberSchema({ min: -LIMITS.lat, max: LIMITS.lat }),
  lng: createNumberSchema({ min: -LIMITS.lng, max: LIMITS.lng }),
};

const positionedSchema = v.looseObject(POSITION_ENTRIES);

/** Version 1 stored `adjustMinutes` in `prayerAlerts`, where it survives as an unknown key. */
function extractAdjustments(prayerAlerts: unknown): object {
  return byPrayer((prayer) => {
    const alert = isJsonObject(prayerAlerts) ? prayerAlerts[prayer] : undefined;
    return isJsonObject(alert) ? (alert.adjustMinutes ?? 0) : 0;
  });
}

export async function migratePlacesToV2(
  data: unknown,
  context: MigrationContext,
): Promise<unknown> {
  if (!Array.isArray(data)) return data;
  const adjustments = extractAdjustments(await context.readStoredData('prayerAlerts'));
  return Promise.all(
    data.map(async (place: unknown) => {
      if (!v.is(positionedSchema, place)) return place;
      const zone = typeof place.timezone === 'string' ? place.timezone : context.zone;
      const { elevation, regionCode } = await namePosition(
        place,
        isKnownZone(zone) ? zone : context.zone,
      );
      return addFields(place, {
        elevation,
        regionCode,
        label: null,
        saved: false,
        adjustments: place.active === false ? NO_ADJUSTMENTS : adjustments,
        mosque: null,
        deviceZone: place.source === 'gps' && isKnownZone(zone) ? zone : context.zone,
      });
    }),
  );
}

/** Replaces a `timezone` that the device does not know with the zone of the Place's position. */
export async function repairPlaceZones(data: unknown, context: MigrationContext): Promise<unknown> {
  if (!Array.isArray(data)) return data;
  return Promise.all(
    data.map(async (place: unknown) => {
      if (!v.is(positionedSchema, place)) return place;
      if (typeof place.timezone === 'string' && isKnownZone(place.timezone)) return place;
      return { ...place, timezone: (await namePosition(place, context.zone)).timezone };
    }),
  );
}

export function migrateDeclinedSpotsToV2(data: unknown, { now }: MigrationContext): unknown {
  return Array.isArray(data) ? data.map((spot) => addFields(spot, { declinedAt: now() })) : data;
}
