// The zone map is timezone-boundary-builder's, from OpenStreetMap (ODbL).
import { find as findMappedZones } from 'geo-tz/all';
import { groupBy } from './groupBy';
import { type CountryPosition, PositionGrid } from './PositionGrid';

interface ZonedPlace extends CountryPosition {
  zone: string;
}

/**
 * Returns a function that gives a place its zone on the map. GeoNames decides where zones overlap,
 * and where the map has the place in another country's zone. A place that neither settles gets none.
 */
export function createZoneFinder(
  geoNames: ZonedPlace[],
): (place: CountryPosition) => string | undefined {
  const byCountry = groupBy(geoNames, ({ country }) => country);
  const byZone = groupBy(geoNames, ({ zone }) => zone);
  const byCountryAndZone = groupBy(geoNames, ({ country, zone }) => country + zone);

  /** False for a zone that only a few border towns have, as Quvasoy has Asia/Bishkek. */
  function isDomesticZone(country: string, zone: string): boolean {
    const placeCount = byCountryAndZone.get(country + zone)?.length ?? 0;
    const groups = [byZone.get(zone) ?? [], byCountry.get(country) ?? []];
    return groups.some((group) => placeCount >= group.length / 2);
  }

  const grid = new PositionGrid(
    geoNames.filter(({ country, zone }) => isDomesticZone(country, zone)),
  );
  return (place) => {
    const { country, lat, lng } = place;
    const listedZone = grid.findNearest(place)?.zone;
    const mappedZones = findMappedZones(lat, lng).filter((zone) => isDomesticZone(country, zone));
    return mappedZones.find((zone) => zone === listedZone) ?? mappedZones[0] ?? listedZone;
  };
}
