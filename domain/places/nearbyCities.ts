import { type Area, type Gazetteer, getArea, getPosition, readColumn } from './cities';
import { distanceKm, KM_PER_DEGREE, RADIANS } from './geometry';
import { toDegrees } from './packing';
import type { Position } from './place';

const BANDS_PER_DEGREE = 4;
const SEARCH_RADII_KM = [12, 25, 50, 100, 200, 300];

export interface Neighbour extends Area {
  index: number;
  km: number;
}

export type AreaFilter = (area: Area) => boolean;

function getBand(lat: number): number {
  return Math.floor(lat * BANDS_PER_DEGREE);
}

/** The order of the list: by latitude band, then by longitude. */
export function comparePositions(a: Position, b: Position): number {
  return getBand(a.lat) - getBand(b.lat) || a.lng - b.lng;
}

/** Returns the index of the first city that does not sort before longitude `lng` in `band`. */
function findLowerBound(cities: Gazetteer, band: number, lng: number): number {
  let low = 0;
  let high = cities.cityCount;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    const order =
      getBand(toDegrees(readColumn(cities, 'lat', middle))) - band ||
      toDegrees(readColumn(cities, 'lng', middle)) - lng;
    if (order < 0) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Returns one range of longitudes, or two across the antimeridian. */
function getLongitudeRanges({ lat, lng }: Position, latSpan: number): [number, number][] {
  const span = Math.min(180, latSpan / Math.cos(lat * RADIANS));
  const centres = Math.abs(lng) + span > 180 ? [lng, lng - Math.sign(lng) * 360] : [lng];
  return centres.map((centre) => [centre - span, centre + span]);
}

/** Returns the cities within `radiusKm` of `position` that pass `filter`, nearest first. */
export function findCitiesWithin(
  cities: Gazetteer,
  position: Position,
  radiusKm: number,
  filter: AreaFilter,
): Neighbour[] {
  const latSpan = radiusKm / KM_PER_DEGREE;
  const neighbours: Neighbour[] = [];
  const lastBand = getBand(position.lat + latSpan);
  for (const [west, east] of getLongitudeRanges(position, latSpan)) {
    for (let band = getBand(position.lat - latSpan); band <= lastBand; band++) {
      const endIndex = findLowerBound(cities, band, east);
      for (let index = findLowerBound(cities, band, west); index < endIndex; index++) {
        const area = getArea(cities, index);
        if (!filter(area)) continue;
        const km = distanceKm(position, getPosition(cities, index));
        if (km <= radiusKm) neighbours.push({ ...area, index, km });
      }
    }
  }
  return neighbours.sort((a, b) => a.km - b.km);
}

/** Returns the nearest city within `maxKm` that passes `filter`, by searching in growing circles. */
export function findNearestCity(
  cities: Gazetteer,
  position: Position,
  maxKm: number,
  filter: AreaFilter = () => true,
): Neighbour | undefined {
  for (const radiusKm of SEARCH_RADII_KM.filter((km) => km < maxKm)) {
    const [nearest] = findCitiesWithin(cities, position, radiusKm, filter);
    if (nearest) return nearest;
  }
  return findCitiesWithin(cities, position, maxKm, filter)[0];
}
