import type { Language } from '../language';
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
}

export const PLACE_SOURCES = ['gps', 'manual'] as const;
export type PlaceSource = (typeof PLACE_SOURCES)[number];

export interface Place extends Locality {
  id: number;
  source: PlaceSource;
  updatedAt: Instant;
  active: boolean;
}

export function activePlace(places: readonly Place[]): Place | undefined {
  return places.find((place) => place.active);
}

/** The new Place replaces the old, so that the phone keeps no trail of where its owner has been. */
export function settleIn(locality: Locality, source: PlaceSource, now: Instant): Place[] {
  return [{ ...locality, id: 1, source, updatedAt: now, active: true }];
}
