import type { Gazetteer } from '@/domain/places/cities';
import { packLocalNames } from '@/domain/places/localNames';
import { fold } from '@/domain/text/fold';
import { expandNativeName } from './arabicScriptNames';
import { type NamedPlace, readNameTable } from './displayNames';
import { groupBy } from './groupBy';
import { simplifyLatinName } from './latinNames';

const REGION_TYPE = / (Province|Governorate|Region|Division|District|State|Oblast)$/;

/** A region outside names/regions.csv takes the local names of the city that it is named after. */
export function packRegions(
  places: NamedPlace[],
  regionNames: Map<string, string>,
): Gazetteer['regions'] {
  const tableNames = new Map(
    readNameTable<'regionCode' | 'nativeName'>('regions').map((row) => [
      `${row.country}.${row.regionCode}`,
      expandNativeName(row.nativeName, row.country),
    ]),
  );
  const regions: Gazetteer['regions'] = {};
  for (const [id, towns] of groupBy(places, (place) => `${place.country}.${place.regionCode}`)) {
    const geoName = regionNames.get(id);
    if (!geoName) continue;
    const key = fold(geoName.replace(REGION_TYPE, ''));
    const localNames =
      tableNames.get(id) ?? towns.find(({ name }) => fold(name) === key)?.localNames;
    regions[id] =
      `${simplifyLatinName(geoName, id.slice(0, 2))}|${packLocalNames(localNames ?? {})}`;
  }
  return regions;
}
