import type { Gazetteer } from '@/domain/places/cities';
import { fold } from '@/domain/text/fold';
import type { NamedPlace } from './displayNames';
import { groupBy } from './groupBy';
import { PositionGrid } from './PositionGrid';

const MIN_LANDMARK_POPULATION = 100_000;
const MAX_LANDMARK_KM = 100;

/** For each small town with a namesake in its region, finds the nearest large city. */
export function findLandmarks(places: NamedPlace[]): Gazetteer['landmarks'] {
  const indexed = places.map((place, index) => ({ ...place, index }));
  const grid = new PositionGrid(
    indexed.filter((city) => city.population >= MIN_LANDMARK_POPULATION && !city.isDistrict),
  );
  const namesakeGroups = (['en', 'ar'] as const).flatMap((language) => [
    ...groupBy(
      indexed,
      (place) =>
        `${place.country}.${place.regionCode}.${fold(place.localNames[language] ?? place.name)}`,
    ).values(),
  ]);

  const landmarks: Gazetteer['landmarks'] = {};
  for (const place of namesakeGroups.filter((group) => group.length > 1).flat()) {
    if (place.population >= MIN_LANDMARK_POPULATION) continue;
    landmarks[place.index] = grid
      .findWithin(place, MAX_LANDMARK_KM)
      .find(({ name }) => name !== place.name)?.index;
  }
  return landmarks;
}
