import { memoize } from '../memoize';
import { fold } from '../text/fold';
import { type Area, type Gazetteer, getRegion } from './cities';
import type { AreaFilter } from './nearbyCities';

/** Postal and customary abbreviations that are neither a GeoNames code nor a region's initials. */
const REGION_ABBREVIATIONS: Partial<Record<string, string>> = {
  Alberta: 'ab',
  'Azad Kashmir': 'ajk',
  'Khyber Pakhtunkhwa': 'kpk',
  Manitoba: 'mb',
  Quebec: 'qc',
  Queensland: 'qld',
  Saskatchewan: 'sk',
  Yukon: 'yt',
};

function listRegionKeys(cities: Gazetteer, area: Area): string[] {
  const { name, localNames } = getRegion(cities, area);
  const initials = name.replace(/[^A-Z]/g, '');
  const lastWord = name.replace(/.* /, '');
  const abbreviations = [area.regionCode ?? '', REGION_ABBREVIATIONS[name] ?? '', initials];
  return [...new Set([name, lastWord, ...abbreviations, ...Object.values(localNames)])].map(fold);
}

const getAreaKeyReader = memoize((cities: Gazetteer) =>
  memoize((area: Area) => ({
    regionKeys: listRegionKeys(cities, area),
    countryKeys: ` ${cities.countries[area.country]?.keys}`,
  })),
);

/** Matches an area if `key` starts its region, its country, or the one followed by the other. */
export function createAreaFilter(cities: Gazetteer, key: string): AreaFilter {
  return memoize((area: Area) => {
    const { regionKeys, countryKeys } = getAreaKeyReader(cities)(area);
    return ['', ...regionKeys].some(
      (regionKey) =>
        regionKey.startsWith(key) ||
        (key.startsWith(regionKey) && countryKeys.includes(` ${key.slice(regionKey.length)}`)),
    );
  });
}
