// The rules of the coordinate form.
import type { Instant } from '../time/instant';
import { offsetAt, type Zone } from '../time/zone';
import type { Gazetteer } from './cities';
import { type Axis, formatCoordinate, parseCoordinate, splitPair } from './coordinates';
import { describePosition } from './naming';
import type { Locality, Position } from './place';

export type CoordinateTexts = Record<Axis, string>;

export function formatCoordinates({ lat, lng }: Position): CoordinateTexts {
  return { lat: formatCoordinate(lat), lng: formatCoordinate(lng) };
}

export function parsePosition(texts: CoordinateTexts): Position | undefined {
  const lat = parseCoordinate(texts.lat, 'lat');
  const lng = parseCoordinate(texts.lng, 'lng');
  return typeof lat === 'number' && typeof lng === 'number' ? { lat, lng } : undefined;
}

/** Spreads a pair that either field holds over both. */
export function spreadPair({ lat, lng }: CoordinateTexts): CoordinateTexts {
  return splitPair(lat) ?? splitPair(lng) ?? { lat, lng };
}

/** A typed UTC offset has no summer time, so the position's own zone replaces one that it matches. */
export function createTypedLocality(
  cities: Gazetteer,
  position: Position,
  zone: Zone,
  now: Instant,
): Locality {
  const locality = describePosition(cities, position, zone);
  const matchesOwnZone =
    zone.startsWith('Etc/') && offsetAt(now, zone) === offsetAt(now, locality.timezone);
  return matchesOwnZone ? locality : { ...locality, timezone: zone };
}
