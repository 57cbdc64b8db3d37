import { DAY, type Instant } from '../time/instant';
import { offsetAt, type Zone } from '../time/zone';
import { distanceKm } from './geometry';
import { getActivePlace, type Place, type Position } from './place';
import { isKept, isNearby, listNearbyKeptPlaces } from './savedPlaces';

/** A position at which the user declined to change the Place. */
export interface DeclinedSpot extends Position {
  declinedAt: Instant;
}

const MAX_DECLINED_SPOTS = 20;
const DECLINE_LIFETIME = 7 * DAY;

/** Whether `position` is far from the active Place, or nearer a kept Place than a passing GPS fix. */
export function hasTravelled(places: readonly Place[], position: Position): boolean {
  const activePlace = getActivePlace(places);
  if (!activePlace) return false;
  if (!isNearby(activePlace, position)) return true;
  if (activePlace.source !== 'gps' || isKept(activePlace)) return false;
  return listNearbyKeptPlaces(places, position).some(
    (place) => distanceKm(place, position) < distanceKm(activePlace, position),
  );
}

export function listCurrentDeclines(spots: readonly DeclinedSpot[], now: Instant): DeclinedSpot[] {
  return spots.filter(({ declinedAt }) => Math.abs(now - declinedAt) < DECLINE_LIFETIME);
}

export function isDeclined(
  spots: readonly DeclinedSpot[],
  position: Position,
  now: Instant,
): boolean {
  return listCurrentDeclines(spots, now).some((spot) => isNearby(spot, position));
}

/** Rounds `position` to about a kilometre, which is all that `isDeclined` needs. */
export function addDeclinedSpot(
  spots: readonly DeclinedSpot[],
  { lat, lng }: Position,
  now: Instant,
): DeclinedSpot[] {
  const spot = { lat: Number(lat.toFixed(2)), lng: Number(lng.toFixed(2)), declinedAt: now };
  return [...spots, spot].slice(-MAX_DECLINED_SPOTS);
}

export function haveSameOffset(a: Zone, b: Zone, now: Instant): boolean {
  return a === b || offsetAt(now, a) === offsetAt(now, b);
}

/** Whether the device's UTC offset has changed since `place` was chosen, and does not match it. */
export function hasDeviceOffsetChanged(place: Place, deviceZone: Zone, now: Instant): boolean {
  return [place.timezone, place.deviceZone].every((zone) => !haveSameOffset(zone, deviceZone, now));
}
