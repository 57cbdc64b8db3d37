import { distanceKm } from './geometry';
import type { Position } from './place';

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
export function withDeclined(declined: readonly Position[], { lat, lng }: Position): Position[] {
  return [...declined, { lat: +lat.toFixed(2), lng: +lng.toFixed(2) }].slice(-MAX_DECLINED_SPOTS);
}
