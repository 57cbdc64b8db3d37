import type { Language } from '../language';
import type { Mosque } from '../mosque/mosque';
import { type Adjustments, NO_ADJUSTMENTS } from '../prayer/adjustments';
import type { Instant } from '../time/instant';
import type { Zone } from '../time/zone';

export interface Position {
  lat: number;
  lng: number;
}

/** `unavailable` covers an Android phone without Google Play services. */
export type LocationFailure = 'denied' | 'off' | 'unavailable' | 'timeout';

/** A named position: what a search, a GPS fix or typed coordinates give. */
export interface Locality extends Position {
  /** Empty far from any city, where the app shows the coordinates. */
  name: string;
  /** Kept with the name, so that a change of language needs no city list. */
  localNames: Partial<Record<Language, string>>;
  timezone: Zone;
  /** ISO 3166-1 alpha-2; null where unknown. */
  country: string | null;
  /** The GeoNames admin1 code within `country`, such as `73` for Tatarstan; null where unknown. */
  regionCode: string | null;
  /** Metres above sea level; 0 where unknown or below sea level. */
  elevation: number;
}

export const PLACE_SOURCES = ['gps', 'manual'] as const;
export type PlaceSource = (typeof PLACE_SOURCES)[number];

/** The user's changes to the times of one Place. */
export interface Corrections {
  adjustments: Adjustments;
  mosque: Mosque | null;
}

/** How and when a Place was last made active. */
export interface PlaceOrigin {
  source: PlaceSource;
  updatedAt: Instant;
  /** The device's zone when the user last chose or kept this Place. */
  deviceZone: Zone;
}

export interface Place extends Locality, Corrections, PlaceOrigin {
  id: number;
  /** The user's own name for the Place, shown in every language. */
  label: string | null;
  /** Whether the user asked to keep it. */
  saved: boolean;
  active: boolean;
}

/** Falls back to the first Place if damage has cleared every `active` flag. */
export function getActivePlace(places: readonly Place[]): Place | undefined {
  return places.find((place) => place.active) ?? places[0];
}

export function createPlace(id: number, locality: Locality, origin: PlaceOrigin): Place {
  return {
    ...locality,
    ...origin,
    id,
    label: null,
    saved: false,
    active: true,
    adjustments: NO_ADJUSTMENTS,
    mosque: null,
  };
}
