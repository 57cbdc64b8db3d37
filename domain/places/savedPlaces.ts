import { distanceKm } from './geometry';
import { createPlace, type Locality, type Place, type PlaceOrigin, type Position } from './place';

export const MAX_KEPT_PLACES = 20;
export const MAX_LABEL_LENGTH = 40;

const NEARBY_KM = 25;

export function isNearby(a: Position, b: Position): boolean {
  return distanceKm(a, b) <= NEARBY_KM;
}

export function hasCorrections({ adjustments, mosque }: Place): boolean {
  return mosque !== null || Object.values(adjustments).some((minutes) => minutes !== 0);
}

/** Any other Place is deleted when it stops being active, so that no location history builds up. */
export function isKept(place: Place): boolean {
  return place.saved || place.label !== null || hasCorrections(place);
}

export function canKeepPlace(places: readonly Place[], place: Place): boolean {
  return isKept(place) || places.filter(isKept).length < MAX_KEPT_PLACES;
}

/** Returns the kept Places within 25 km of `position`, nearest first. */
export function listNearbyKeptPlaces(places: readonly Place[], position: Position): Place[] {
  return places
    .filter((place) => isKept(place) && isNearby(place, position))
    .sort((a, b) => distanceKm(a, position) - distanceKm(b, position));
}

/** Returns the kept Place that serves `locality`. One across a border has other times. */
export function findKeptPlace(places: readonly Place[], locality: Locality): Place | undefined {
  return listNearbyKeptPlaces(places, locality).find(({ country }) => country === locality.country);
}

function isSameTown(place: Place, locality: Locality): boolean {
  return place.label === null && place.name === locality.name;
}

function upsertActivePlace(places: readonly Place[], activePlace: Place): Place[] {
  const otherPlaces = places
    .filter((place) => place.id !== activePlace.id && isKept(place))
    .map((place) => ({ ...place, active: false }));
  return [...otherPlaces, { ...activePlace, active: true }].sort((a, b) => a.id - b.id);
}

export function activatePlace(
  places: readonly Place[],
  place: Place,
  origin: PlaceOrigin,
): Place[] {
  return upsertActivePlace(places, { ...place, ...origin });
}

/**
 * Makes `locality` the active Place. A GPS fix resumes any kept Place nearby, with its corrections;
 * a manual choice resumes only the same town.
 */
export function activateLocality(
  places: readonly Place[],
  locality: Locality,
  origin: PlaceOrigin,
): Place[] {
  const candidates =
    origin.source === 'gps' ? places : places.filter((place) => isSameTown(place, locality));
  const keptPlace = findKeptPlace(candidates, locality);
  if (!keptPlace) {
    const nextId = Math.max(0, ...places.map(({ id }) => id)) + 1;
    return upsertActivePlace(places, createPlace(nextId, locality, origin));
  }
  const refreshed = isSameTown(keptPlace, locality) ? { ...keptPlace, ...locality } : keptPlace;
  return activatePlace(places, refreshed, origin);
}

/** The active Place stays in use, without its label and corrections. */
export function removePlace(places: readonly Place[], placeId: number): Place[] {
  return places
    .filter(({ id, active }) => id !== placeId || active)
    .map((place) => (place.id === placeId ? createPlace(place.id, place, place) : place));
}
