import type { Zone } from '../time/zone';
import { findTerritoryIndex } from './borders';
import {
  type City,
  type Gazetteer,
  getCity,
  getPopulation,
  getPosition,
  readColumn,
} from './cities';
import { turnBetween } from './geometry';
import { findCitiesWithin, findNearestCity, type Neighbour } from './nearbyCities';
import type { Locality, Position } from './place';
import { getFixedZone, isSameZone, usableZone } from './zoneNames';

/** How far from a city a position still takes its name, and its country and zone. */
const NAME_RANGE_KM = 40;
const COUNTRY_RANGE_KM = 400;

/** A position this close to a city's centre is in that city, wherever the border is drawn. */
const CENTRE_RADIUS_KM = 0.5;

/** The bundled borders are simplified, and can be this far from the real ones. */
const BORDER_TOLERANCE_KM = 1.5;

/** The hinted zone applies if a city in it is at most this many times as far as the nearest. */
const HINT_DISTANCE_RATIO = 4;

/** People to the square kilometre, to estimate how far a city spreads from its centre. */
const CITY_DENSITY = 6000;
const MIN_CITY_RADIUS_KM = 2;

/** A town inside a city this many times its size is a borough; a closer match is a twin city. */
const BOROUGH_RATIO = 2;

export function estimateRadiusKm(population: number): number {
  return Math.sqrt(population / CITY_DENSITY / Math.PI);
}

function getRadiusKm(cities: Gazetteer, { index }: Neighbour): number {
  return Math.max(MIN_CITY_RADIUS_KM, estimateRadiusKm(getPopulation(cities, index)));
}

function isDistrict(cities: Gazetteer, { index }: Neighbour): boolean {
  return readColumn(cities, 'isDistrict', index) === 1;
}

/** Whether BORDER_TOLERANCE_KM from `position` toward `city` reaches the city or its territory. */
function isWithinBorderTolerance(cities: Gazetteer, position: Position, city: Neighbour): boolean {
  if (city.km <= BORDER_TOLERANCE_KM) return true;
  const centre = getPosition(cities, city.index);
  const fraction = BORDER_TOLERANCE_KM / city.km;
  const probe = {
    lat: position.lat + (centre.lat - position.lat) * fraction,
    lng: position.lng + turnBetween(position.lng, centre.lng) * fraction,
  };
  return findTerritoryIndex(cities.territories, probe) === city.territoryIndex;
}

/** Returns the nearest city on the same side of every border as `position`. */
function findDomesticCity(
  cities: Gazetteer,
  position: Position,
  hint?: Zone,
): Neighbour | undefined {
  const nearest = findNearestCity(cities, position, COUNTRY_RANGE_KM);
  if (!nearest || nearest.km <= CENTRE_RADIUS_KM) return nearest;

  const territoryIndex = findTerritoryIndex(cities.territories, position);
  if (territoryIndex < 0 || territoryIndex === nearest.territoryIndex) return nearest;

  const domestic = findNearestCity(
    cities,
    position,
    COUNTRY_RANGE_KM,
    (area) => area.territoryIndex === territoryIndex,
  );
  if (!domestic) return nearest;
  const hintFavoursNearest =
    isSameZone(nearest.timezone, hint) && !isSameZone(domestic.timezone, hint);
  return hintFavoursNearest && isWithinBorderTolerance(cities, position, nearest)
    ? nearest
    : domestic;
}

/** Zone boundaries inside a territory are not bundled, so between two zones `hint` decides. */
function chooseZone(
  cities: Gazetteer,
  position: Position,
  nearest: Neighbour,
  hint?: Zone,
): string {
  const isDomesticHint = cities.countries[nearest.country]?.zones.some((zone) =>
    isSameZone(zone, hint),
  );
  if (!isDomesticHint || isSameZone(nearest.timezone, hint)) return nearest.timezone;
  const hintedCity = findNearestCity(
    cities,
    position,
    Math.min(nearest.km * HINT_DISTANCE_RATIO, COUNTRY_RANGE_KM),
    (area) => area.territoryIndex === nearest.territoryIndex && isSameZone(area.timezone, hint),
  );
  return (hintedCity ?? nearest).timezone;
}

/** Returns the city that spreads over `position`, which may have `nearest` as a district. */
function findEnclosingCity(cities: Gazetteer, position: Position, nearest: Neighbour): Neighbour {
  // Only inside `nearest` is the position known to share its region.
  const isRegionKnown = nearest.km <= getRadiusKm(cities, nearest);
  const radiusScale = isDistrict(cities, nearest) ? 2 : 1;
  const candidates = findCitiesWithin(
    cities,
    position,
    NAME_RANGE_KM,
    ({ country, timezone, regionCode }) =>
      country === nearest.country &&
      timezone === nearest.timezone &&
      (!isRegionKnown || regionCode === nearest.regionCode),
  ).filter((city) => city.km <= getRadiusKm(cities, city) * radiusScale);

  let enclosing = candidates[0] ?? nearest;
  for (const city of candidates) {
    const sizeRatio = getPopulation(cities, city.index) / getPopulation(cities, enclosing.index);
    if (sizeRatio >= (isDistrict(cities, enclosing) ? 1 : BOROUGH_RATIO)) enclosing = city;
  }
  return enclosing;
}

/** `deviceZone` stands in where the device does not know the city's zone. */
export function localityOf(city: City, deviceZone: Zone): Locality {
  const { name, localNames, lat, lng, country, regionCode, elevation } = city;
  const timezone = usableZone(city.timezone) ?? deviceZone;
  return { name, localNames, lat, lng, country, regionCode, elevation, timezone };
}

/**
 * Names a position, which keeps its own coordinates. `hint` is the device's zone or a typed one. It
 * decides what the bundled data leaves open, and the zone where no city is in range.
 */
export function describePosition(cities: Gazetteer, { lat, lng }: Position, hint?: Zone): Locality {
  const position = { lat, lng };
  const fallbackZone = hint ?? getFixedZone(Math.round(lng / 15));
  const unnamed = { ...position, name: '', localNames: {}, regionCode: null, elevation: 0 };
  const nearest = findDomesticCity(cities, position, hint);
  if (!nearest) return { ...unnamed, country: null, timezone: fallbackZone };

  const timezone = usableZone(chooseZone(cities, position, nearest, hint)) ?? fallbackZone;
  if (nearest.km > NAME_RANGE_KM) return { ...unnamed, country: nearest.country, timezone };

  const city = getCity(cities, findEnclosingCity(cities, position, nearest).index);
  return { ...localityOf(city, timezone), ...position, timezone };
}
