import { getActivePlace, type Place, type Position } from '@/domain/places/place';
import {
  addDeclinedSpot,
  hasTravelled,
  haveSameOffset,
  listCurrentDeclines,
} from '@/domain/places/travel';
import type { AppServices } from '../appServices';
import { updatePlace } from './places';

type TravelServices = Pick<AppServices, 'store' | 'clock' | 'device'>;

/** Keeps `place` despite the device's zone and, if known, its `position`. */
export function declineTravelOffer(
  { store, clock, device }: TravelServices,
  place: Place,
  position: Position | null,
): Promise<void> {
  if (position) {
    const declinedSpots = addDeclinedSpot(store.get('declinedSpots'), position, clock.now());
    void store.set({ declinedSpots });
  }
  return updatePlace(store, place.id, { deviceZone: device.locale().zone });
}

/** Deletes expired declines, and all of them once `position` is at the active Place. */
export function pruneDeclines({ store, clock }: TravelServices, position: Position | null): void {
  const spots = store.get('declinedSpots');
  const isAtPlace = position !== null && !hasTravelled(store.get('places'), position);
  const declinedSpots = isAtPlace ? [] : listCurrentDeclines(spots, clock.now());
  if (declinedSpots.length < spots.length) void store.set({ declinedSpots });
}

/** Records that the device has reached the active Place's offset, so that leaving it is noticed. */
export async function trackDeviceZone({ store, clock, device }: TravelServices): Promise<void> {
  const place = getActivePlace(store.get('places'));
  const deviceZone = device.locale().zone;
  if (!place || place.deviceZone === deviceZone) return;
  if (haveSameOffset(place.timezone, deviceZone, clock.now())) {
    await updatePlace(store, place.id, { deviceZone });
  }
}
