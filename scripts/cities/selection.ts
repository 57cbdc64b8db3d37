import { estimateRadiusKm } from '@/domain/places/naming';
import { MUSLIM_MAJORITY } from '@/domain/places/prominence';
import { fold } from '@/domain/text/fold';
import { LARGE_MUSLIM_MINORITY } from './countries';
import type { GeoName } from './geonames';
import { PositionGrid } from './PositionGrid';

export interface SelectedPlace extends GeoName {
  isDistrict: boolean;
}

const MIN_POPULATION = 5000;

/** A smaller place is listed if no listed place is within this distance. */
const COVERAGE_KM = { muslimMajority: 8, elsewhere: 35 };

const DUPLICATE_KM = 5;
const REGION_NEIGHBOUR_KM = 25;

/** Stand-ins for an unknown population, by the feature codes of capitals and regional seats. */
const ESTIMATED_POPULATIONS: Partial<Record<string, number>> = {
  PPLC: 30_000,
  PPLA: 30_000,
  PPLA2: 10_000,
};
const DEFAULT_POPULATION = 3000;

function meetsSizeRule({ country, population, featureCode, isCurrent }: GeoName): boolean {
  if (!isCurrent) return false;
  if (MUSLIM_MAJORITY.has(country) || ['PPLC', 'PPLA'].includes(featureCode)) return true;
  return population === 0 ? LARGE_MUSLIM_MINORITY.has(country) : population >= MIN_POPULATION;
}

/** Whether a position at `place` would otherwise get no name, or the wrong zone. */
function fillsGap(place: GeoName, listed: PositionGrid<GeoName>): boolean {
  const { muslimMajority, elsewhere } = COVERAGE_KM;
  const coverageKm = MUSLIM_MAJORITY.has(place.country) ? muslimMajority : elsewhere;
  return listed.findNearest(place, coverageKm)?.zone !== place.zone;
}

function isDuplicate(place: GeoName, listed: PositionGrid<GeoName>): boolean {
  const key = fold(place.name);
  return listed.findWithin(place, DUPLICATE_KM).some(({ name }) => fold(name) === key);
}

/** Returns the places marked as districts, and those in a larger city that are no seat of their own. */
function findDistricts(places: GeoName[], grid: PositionGrid<GeoName>): Set<GeoName> {
  const enclosed = places.flatMap((city) =>
    grid
      .findWithin(city, estimateRadiusKm(city.population))
      .filter(
        ({ regionCode, population, featureCode }) =>
          regionCode === city.regionCode &&
          population < city.population &&
          !/^PPL[AC]/.test(featureCode),
      ),
  );
  return new Set([...places.filter(({ featureCode }) => featureCode === 'PPLX'), ...enclosed]);
}

/** Gives a place whose region code has no name the region of its nearest neighbour. */
export function fillRegionCodes(places: GeoName[], regionNames: Map<string, string>): GeoName[] {
  const hasRegion = (place: GeoName): boolean =>
    regionNames.has(`${place.country}.${place.regionCode}`);
  const grid = new PositionGrid(places.filter(hasRegion));
  return places.map((place) =>
    hasRegion(place)
      ? place
      : { ...place, regionCode: grid.findNearest(place, REGION_NEIGHBOUR_KM)?.regionCode ?? '' },
  );
}

/** `places` must be in order of population, so that the larger of two duplicates is kept. */
export function selectPlaces(places: GeoName[]): SelectedPlace[] {
  const selected: GeoName[] = [];
  const grid = new PositionGrid<GeoName>([]);
  function addPlace(place: GeoName): void {
    if (isDuplicate(place, grid)) return;
    selected.push(place);
    grid.add(place);
  }

  places.filter(meetsSizeRule).forEach(addPlace);
  for (const place of places) {
    if (!meetsSizeRule(place) && fillsGap(place, grid)) addPlace(place);
  }

  const districts = findDistricts(selected, grid);
  return selected.map((place) => ({
    ...place,
    population:
      place.population || (ESTIMATED_POPULATIONS[place.featureCode] ?? DEFAULT_POPULATION),
    isDistrict: districts.has(place),
  }));
}
