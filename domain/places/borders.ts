import { COORDINATE_WIDTH, decodeInteger, toCoordinateUnits } from './packing';
import type { Position } from './place';

/**
 * A country, or a separate part of one. It has no name or code: it only tells which cities are on
 * the same side of a border as a position.
 */
export interface Territory {
  /** South, north, west and east, in coordinate units. */
  bounds: number[];
  /** Closed rings of packed latitude and longitude pairs. */
  rings: string[];
}

const VERTEX_WIDTH = 2 * COORDINATE_WIDTH;

/** Counts the edges of `ring` that lie due east of the point, which is in coordinate units. */
function countCrossings(ring: string, lat: number, lng: number): number {
  let crossingCount = 0;
  let startLat = decodeInteger(ring, 0, COORDINATE_WIDTH);
  for (let offset = VERTEX_WIDTH; offset < ring.length; offset += VERTEX_WIDTH) {
    const endLat = decodeInteger(ring, offset, COORDINATE_WIDTH);
    if (startLat > lat !== endLat > lat) {
      const startLng = decodeInteger(ring, offset - COORDINATE_WIDTH, COORDINATE_WIDTH);
      const endLng = decodeInteger(ring, offset + COORDINATE_WIDTH, COORDINATE_WIDTH);
      const edgeLng = startLng + ((endLng - startLng) * (lat - startLat)) / (endLat - startLat);
      if (edgeLng > lng) crossingCount++;
    }
    startLat = endLat;
  }
  return crossingCount;
}

/** Returns the index of the territory that contains `position`, or -1 on the open sea. */
export function findTerritoryIndex(territories: readonly Territory[], position: Position): number {
  const lat = toCoordinateUnits(position.lat);
  const lng = toCoordinateUnits(position.lng);
  return territories.findIndex(({ bounds, rings }) => {
    const [south = 0, north = 0, west = 0, east = 0] = bounds;
    if (lat < south || lat > north || lng < west || lng > east) return false;
    return rings.reduce((sum, ring) => sum + countCrossings(ring, lat, lng), 0) % 2 === 1;
  });
}
