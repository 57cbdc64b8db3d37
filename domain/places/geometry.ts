import { wrap } from '../range';
import type { Position } from './place';

const EARTH_RADIUS_KM = 6371;
export const RADIANS = Math.PI / 180;
export const KM_PER_DEGREE = EARTH_RADIUS_KM * RADIANS;

/** By the haversine formula. */
export function distanceKm(from: Position, to: Position): number {
  const halfChord =
    Math.sin(((to.lat - from.lat) * RADIANS) / 2) ** 2 +
    Math.cos(from.lat * RADIANS) *
      Math.cos(to.lat * RADIANS) *
      Math.sin(((to.lng - from.lng) * RADIANS) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(halfChord)));
}

/** The great circle's first heading, in degrees clockwise from true north. */
export function bearing(from: Position, to: Position): number {
  const [start, end] = [from.lat * RADIANS, to.lat * RADIANS];
  const east = (to.lng - from.lng) * RADIANS;
  const angle = Math.atan2(
    Math.sin(east) * Math.cos(end),
    Math.cos(start) * Math.sin(end) - Math.sin(start) * Math.cos(end) * Math.cos(east),
  );
  return wrap(angle / RADIANS, 360);
}

/** The short way round from one angle to another: -180 to 180, clockwise being positive. */
export function turnBetween(from: number, to: number): number {
  return wrap(to - from + 180, 360) - 180;
}
