// Packs the borders of @rapideditor/country-coder (ISC), without its names or country codes.
import { borders, iso1A2Code } from '@rapideditor/country-coder';
import { findTerritoryIndex, type Territory } from '@/domain/places/borders';
import { COORDINATE_WIDTH, encodeInteger, toCoordinateUnits } from '@/domain/places/packing';
import type { GeoName } from './geonames';
import { PositionGrid } from './PositionGrid';

/** GeoNames and the borders disagree about whole areas of these, not only about a line's course. */
const DISPUTED_COUNTRIES = ['CY', 'EH', 'PS', 'UA'];

/** How far a town that the simplified line misplaces may be from its nearest compatriot. */
const MAX_COMPATRIOT_KM = 100;

const POLYGONS = borders.features.flatMap(({ geometry, properties }) =>
  geometry?.type === 'MultiPolygon'
    ? {
        rings: geometry.coordinates.flat(),
        country: iso1A2Code(properties.id, { level: 'territory' }) ?? properties.country,
      }
    : [],
);

function packTerritory(rings: number[][][]): Territory {
  const unitRings = rings.map((ring) =>
    ring.map(([lng = 0, lat = 0]) => ({
      lat: toCoordinateUnits(lat),
      lng: toCoordinateUnits(lng),
    })),
  );
  const lats = unitRings.flat().map(({ lat }) => lat);
  const lngs = unitRings.flat().map(({ lng }) => lng);
  return {
    bounds: [Math.min(...lats), Math.max(...lats), Math.min(...lngs), Math.max(...lngs)],
    rings: unitRings.map((ring) =>
      ring
        .flatMap(({ lat, lng }) => [lat, lng])
        .map((units) => encodeInteger(units, COORDINATE_WIDTH))
        .join(''),
    ),
  };
}

export const TERRITORIES = POLYGONS.map(({ rings }) => packTerritory(rings));

/** Gives each place the territory around it or, if that is another country's, its own country's. */
export function assignTerritories<Place extends GeoName>(
  places: Place[],
): (Place & { territoryIndex: number })[] {
  const located = places.map((place) => ({
    ...place,
    territoryIndex: findTerritoryIndex(TERRITORIES, place),
  }));
  const domestic = new PositionGrid(
    located.filter(
      ({ country, territoryIndex }) =>
        POLYGONS[territoryIndex]?.country === country || DISPUTED_COUNTRIES.includes(country),
    ),
  );
  return located.map((place) => ({
    ...place,
    territoryIndex: (domestic.findNearest(place, MAX_COMPATRIOT_KM) ?? place).territoryIndex,
  }));
}
