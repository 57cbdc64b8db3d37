import { type Area, type Gazetteer, getArea, getPosition } from './cities';
import { distanceKm, KM_PER_DEGREE, RADIANS } from './geometry';
import type { Position } from './place';

const BANDS_PER_DEGREE = 4;
const FIRST_SEARCH_RADIUS_KM = 12.5;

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

/** Returns the index of the first city that does not sort before `position`. */
function findLowerBound(cities: Gazetteer, position: Position): number {
  let low = 0;
  let high = cities.cityCount;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (comparePositions(getPosition(cities, middle), position) < 0) low = middle + 1;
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
      const lat = band / BANDS_PER_DEGREE;
      const endIndex = findLowerBound(cities, { lat, lng: east });
      for (let index = findLowerBound(cities, { lat, lng: west }); index < endIndex; index++) {
        const area = getArea(cities, index);
        if (!filter(area)) continue;
        const km = distanceKm(position, getPosition(cities, index));
        if (km <= radiusKm) neighbours.push({ ...area, index, km });
      }
    }
  }
  return neighbours.sort((a, b) => a.km - b.km);
}

/** Returns the nearest city within `maxKm` that passes `filter`, by doubling the search radius. */
export function findNearestCity(
  cities: Gazetteer,
  position: Position,
  maxKm: number,
  filter: AreaFilter = () => true,
): Neighbour | undefined {
  for (let radiusKm = FIRST_SEARCH_RADIUS_KM; radiusKm < maxKm; radiusKm *= 2) {
    const [nearest] = findCitiesWithin(cities, position, radiusKm, filter);
    if (nearest) return nearest;
  }
  return findCitiesWithin(cities, position, maxKm, filter)[0];
}
