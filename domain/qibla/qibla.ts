import { bearing, distanceKm } from '../places/geometry';
import type { Position } from '../places/place';
import { isNearby } from '../places/savedPlaces';

const KAABA: Position = { lat: 21.4225, lng: 39.8262 };

/** Closer than this, an approximate position could point the needle anywhere. */
const AT_KAABA_KM = 1;

/** Closer than this, the bearings of two positions 25 km apart can differ by over 30°. */
const POSITION_REQUIRED_KM = 50;

/** Alignment is lost further out than it is gained, so that a trembling hand gets one tick. */
const ALIGNED_DEGREES = { gained: 3, lost: 6 } as const;

export interface Qibla {
  bearing: number;
  distanceKm: number;
  atKaaba: boolean;
}

export function qiblaFrom(position: Position): Qibla {
  const km = distanceKm(position, KAABA);
  return { bearing: bearing(position, KAABA), distanceKm: km, atKaaba: km <= AT_KAABA_KM };
}

/**
 * Returns the position to measure the bearing from: the device's if it is near `place`, or else
 * `place`. Returns null if `place` is too near the Kaaba to substitute for the device's position.
 */
export function getQiblaOrigin(place: Position, devicePosition: Position | null): Position | null {
  if (devicePosition && isNearby(place, devicePosition)) return devicePosition;
  return distanceKm(place, KAABA) < POSITION_REQUIRED_KM ? null : place;
}

export function isAligned(turn: number, wasAligned: boolean): boolean {
  return Math.abs(turn) <= (wasAligned ? ALIGNED_DEGREES.lost : ALIGNED_DEGREES.gained);
}
