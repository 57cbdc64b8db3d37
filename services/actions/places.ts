import { createPlace, type Locality, type Place, type PlaceSource } from '@/domain/places/place';
import type { Prayer } from '@/domain/prayer/prayers';
import type { AppServices } from '../appServices';
import type { RecordStore } from '../store/recordStore';

export function setActivePlace(
  { store, clock, device }: AppServices,
  locality: Locality,
  source: PlaceSource,
): Promise<void> {
  const origin = { source, updatedAt: clock.now(), deviceZone: device.locale().zone };
  return store.set({ places: [createPlace(1, locality, origin)], declinedSpots: [] });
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

export function setPrayerAdjustment(
  store: RecordStore,
  place: Place,
  prayer: Prayer,
  minutes: number,
): Promise<void> {
  return updatePlace(store, place.id, { adjustments: { ...place.adjustments, [prayer]: minutes } });
}
