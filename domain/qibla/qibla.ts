import { bearing, distanceKm } from '../places/geometry';
import type { Position } from '../places/place';

const KAABA: Position = { lat: 21.4225, lng: 39.8262 };

/** Closer than this, an approximate position could point the needle anywhere. */
const AT_KAABA_KM = 1;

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

export function isAligned(turn: number, wasAligned: boolean): boolean {
  return Math.abs(turn) <= (wasAligned ? ALIGNED_DEGREES.lost : ALIGNED_DEGREES.gained);
}
