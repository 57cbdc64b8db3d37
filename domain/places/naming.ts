import type { Zone } from '../time/zone';
import { type City, cityAt, COORDINATE_SCALE, type Gazetteer } from './cities';
import { distanceKm, KM_PER_DEGREE, RADIANS } from './geometry';
import type { Locality, Position } from './place';
import { namesOfZone, usableZone } from './zoneNames';

/** How far a city lends its name, its zone and its country. */
const REACH_KM = { name: 40, zone: 120, country: 400 } as const;

/** A city in the hinted zone wins over the nearest one if it is no more than this further off. */
const BORDER_KM = 15;

/** People to the square kilometre, to guess how far a city spreads from its centre. */
const CITY_DENSITY = 6000;

/** A town inside a city this many times its size is a borough; a closer match is a twin city. */
const BOROUGH_RATIO = 2;

interface Neighbour {
  city: City;
  km: number;
}

/** Returns the ranks of all cities in a bounding box that reaches `radiusKm` from `position`. */
function findRanksInBox({ lats, lngs }: Gazetteer, position: Position, radiusKm: number): number[] {
  const latSpan = (radiusKm / KM_PER_DEGREE) * COORDINATE_SCALE;
  const lngSpan = latSpan / Math.cos(position.lat * RADIANS);
  const minLat = position.lat * COORDINATE_SCALE - latSpan;
  const maxLat = minLat + 2 * latSpan;
  const ranks: number[] = [];
  for (let rank = 0; rank < lats.length; rank++) {
    const lat = lats[rank] ?? NaN;
    if (lat < minLat || lat > maxLat) continue;
    const lngDelta = Math.abs((lngs[rank] ?? NaN) - position.lng * COORDINATE_SCALE);
    if (lngDelta <= lngSpan || lngDelta >= 360 * COORDINATE_SCALE - lngSpan) ranks.push(rank);
  }
  return ranks;
}

/** Returns the cities within the smallest REACH_KM radius that contains any, nearest first. */
function findNearestCities(cities: Gazetteer, position: Position): Neighbour[] {
  const candidateRanks = findRanksInBox(cities, position, REACH_KM.country);
  for (const radiusKm of Object.values(REACH_KM)) {
    const neighbours: Neighbour[] = [];
    for (const rank of candidateRanks) {
      const lat = (cities.lats[rank] ?? NaN) / COORDINATE_SCALE;
      // Skips the haversine formula for most candidates.
      if (Math.abs(lat - position.lat) * KM_PER_DEGREE > radiusKm) continue;
      const km = distanceKm(position, { lat, lng: (cities.lngs[rank] ?? NaN) / COORDINATE_SCALE });
      if (km <= radiusKm) neighbours.push({ city: cityAt(cities, rank), km });
    }
    if (neighbours.length > 0) return neighbours.sort((a, b) => a.km - b.km);
  }
  return [];
}

/** The city of the nearest town's region that spreads as far as the position. */
function residentsCity(nearest: Neighbour, around: Neighbour[]): City {
  const { country, region, isDistrict } = nearest.city;
  const covering = around.filter(({ city, km }) => {
    const radius = Math.sqrt(city.population / CITY_DENSITY / Math.PI) * (isDistrict ? 2 : 1);
    return !city.isDistrict && city.country === country && city.region === region && km <= radius;
  });
  return covering.reduce(
    (named, { city }) => (city.population >= BOROUGH_RATIO * named.population ? city : named),
    (covering[0] ?? nearest).city,
  );
}

/** The zone that ships keep. Its name has the opposite sign. */
function nauticalZone(lng: number): Zone {
  const hours = Math.round(lng / 15);
  return `Etc/GMT${hours > 0 ? '-' : '+'}${Math.abs(hours)}`;
}

/** `phoneZone` stands in where the phone does not know the city's zone. */
export function localityOf(city: City, phoneZone: Zone): Locality {
  const { name, localNames, lat, lng, country, regionCode, elevation } = city;
  return {
    name,
    localNames,
    lat,
    lng,
    country,
    regionCode,
    elevation,
    timezone: usableZone(city.timezone) ?? phoneZone,
  };
}

/**
 * Names a position, which keeps its own coordinates. The hint is the phone's zone or a typed one: it
 * decides the side of a border, and the zone where no city is near.
 */
export function describePosition(cities: Gazetteer, { lat, lng }: Position, hint?: Zone): Locality {
  const around = findNearestCities(cities, { lat, lng });
  const fallbackZone = hint ?? nauticalZone(lng);
  const nowhere = {
    lat,
    lng,
    name: '',
    localNames: {},
    timezone: fallbackZone,
    country: null,
    regionCode: null,
    elevation: 0,
  };
  const closest = around[0];
  if (!closest) return nowhere;

  const hinted = hint === undefined ? [] : namesOfZone(hint);
  const nearest =
    around.find(({ city, km }) => {
      const closeBy = km <= closest.km + BORDER_KM || closest.km > REACH_KM.name;
      return closeBy && hinted.includes(city.timezone);
    }) ?? closest;

  const { timezone, country, regionCode, elevation } = localityOf(nearest.city, fallbackZone);
  if (nearest.km > REACH_KM.zone) return { ...nowhere, country, timezone: hint ?? timezone };
  if (nearest.km > REACH_KM.name) return { ...nowhere, country, regionCode, timezone };
  const { name, localNames } = residentsCity(nearest, around);
  return { ...nowhere, name, localNames, timezone, country, regionCode, elevation };
}
