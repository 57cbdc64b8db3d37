import type { Locality, Place, PlaceOrigin, PlaceSource } from '@/domain/places/place';
import {
  activateLocality,
  activatePlace,
  isNearby,
  removePlace,
} from '@/domain/places/savedPlaces';
import type { Prayer } from '@/domain/prayer/prayers';
import type { AppServices } from '../appServices';
import type { RecordStore } from '../store/recordStore';

function getOrigin({ clock, device }: AppServices, source: PlaceSource): PlaceOrigin {
  return { source, updatedAt: clock.now(), deviceZone: device.locale().zone };
}

/** A declined offer applies only to the Place that was active at the time. */
function saveActivation(store: RecordStore, places: Place[]): Promise<void> {
  return store.set({ places, declinedSpots: [] });
}

export function setActivePlace(
  services: AppServices,
  locality: Locality,
  source: PlaceSource,
): Promise<void> {
  const { store } = services;
  const origin = getOrigin(services, source);
  return saveActivation(store, activateLocality(store.get('places'), locality, origin));
}

export function switchToPlace(services: AppServices, place: Place): Promise<void> {
  const { store } = services;
  const origin = getOrigin(services, place.source);
  return saveActivation(store, activatePlace(store.get('places'), place, origin));
}

export function updatePlace(
  store: RecordStore,
  placeId: number,
  changes: Partial<Place>,
): Promise<void> {
  const places = store.get('places');
  return store.set({
    places: places.map((place) => (place.id === placeId ? { ...place, ...changes } : place)),
  });
}

/** An edit that moves `place` over 25 km makes a new Place, so that corrections stay behind. */
export function editPlaceLocality(
  services: AppServices,
  place: Place,
  locality: Locality,
): Promise<void> {
  if (!isNearby(place, locality)) return setActivePlace(services, locality, 'manual');
  return updatePlace(services.store, place.id, { ...locality, ...getOrigin(services, 'manual') });
}

export function savePlace(
  store: RecordStore,
  placeId: number,
  label: string | null,
): Promise<void> {
  return updatePlace(store, placeId, { saved: true, label });
}

export function deletePlace(store: RecordStore, placeId: number): Promise<void> {
  return store.set({ places: removePlace(store.get('places'), placeId) });
}

export function setPrayerAdjustment(
  store: RecordStore,
  place: Place,
  prayer: Prayer,
  minutes: number,
): Promise<void> {
  return updatePlace(store, place.id, { adjustments: { ...place.adjustments, [prayer]: minutes } });
}
