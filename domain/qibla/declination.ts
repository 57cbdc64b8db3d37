import { magvar } from 'magvar';
import type { Position } from '../places/place';
import type { Instant } from '../time/instant';

/** Degrees to add to a magnetic heading, by the World Magnetic Model. */
export function declinationAt({ lat, lng }: Position, now: Instant): number {
  return magvar(lat, lng, 0, new Date(now));
}
