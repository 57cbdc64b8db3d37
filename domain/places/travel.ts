import type { Instant } from '../time/instant';
import { distanceKm } from './geometry';
import type { Position } from './place';

/** A position at which the user declined to change the Place. */
export interface DeclinedSpot extends Position {
  declinedAt: Instant;
}

const TRAVEL_KM = 25;
const MAX_DECLINED_SPOTS = 20;

export function hasTravelled(
  here: Position,
  place: Position,
  declined: readonly Position[],
): boolean {
  return [place, ...declined].every((spot) => distanceKm(here, spot) > TRAVEL_KM);
}

/** Kept to about a kilometre, which is all that the check needs. */
export function withDeclined(
  declined: readonly DeclinedSpot[],
  { lat, lng }: Position,
  declinedAt: Instant,
): DeclinedSpot[] {
  return [...declined, { lat: +lat.toFixed(2), lng: +lng.toFixed(2), declinedAt }].slice(
    -MAX_DECLINED_SPOTS,
  );
}
