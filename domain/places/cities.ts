import type { Language } from '../language';
import { memoize } from '../memoize';
import type { Territory } from './borders';
import type { KeyIndex } from './keyIndex';
import { type LocalNames, unpackLocalNames } from './localNames';
import { COORDINATE_WIDTH, decodeInteger, toDegrees } from './packing';
import type { Locality, Position } from './place';

/** The number of digits that each city takes in a column. */
export const COLUMN_WIDTHS = {
  lat: COORDINATE_WIDTH,
  lng: COORDINATE_WIDTH,
  areaIndex: 2,
  populationRoot: 2,
  elevation: 2,
  isDistrict: 1,
} as const;
export type Column = keyof typeof COLUMN_WIDTHS;

export const LINES_PER_BLOCK = 32;

export interface Country {
  names: Record<Language, string>;
  /** The folded names, nicknames and ISO code, separated by spaces. */
  keys: string;
  /** In order of each zone's largest city. */
  zones: string[];
}

/** The bundled list. A city is an index into it, in order of latitude band and then of longitude. */
export interface Gazetteer {
  cityCount: number;
  columns: Record<Column, string>;
  /** Blocks of one line for each city. Letters outside ASCII are percent-encoded. */
  names: string[];
  /** Blocks of one line for each city, from `packLocalNames`. */
  localNames: string[];
  /** For a city with a namesake in its region, the index of a larger city nearby. */
  landmarks: Partial<Record<number, number>>;
  /** `country|region code|zone index|territory index` */
  areas: string[];
  /** `name|local names`, by `country.region code`. */
  regions: Partial<Record<string, string>>;
  countries: Record<string, Country>;
  zones: string[];
  territories: Territory[];
  nameIndex: KeyIndex;
  aliasIndex: KeyIndex;
  phoneticIndex: KeyIndex;
}

/** What the cities of one part of a region share. */
export interface Area {
  country: string;
  regionCode: string | null;
  /** May be newer than the device's zone list: see `usableZone`. */
  timezone: string;
  territoryIndex: number;
}

export interface Region {
  name: string;
  localNames: LocalNames;
}

export interface City extends Locality {
  index: number;
  country: string;
  /** An estimate where GeoNames has none. */
  population: number;
}

export function readColumn(cities: Gazetteer, column: Column, index: number): number {
  const width = COLUMN_WIDTHS[column];
  return decodeInteger(cities.columns[column], index * width, width);
}

function readLine(blocks: string[], index: number): string {
  const block = blocks[Math.floor(index / LINES_PER_BLOCK)];
  return block?.split('\n')[index % LINES_PER_BLOCK] ?? '';
}

const getAreaReader = memoize(({ areas, zones }: Gazetteer) =>
  memoize((areaIndex: number): Area => {
    const [country = '', regionCode, zoneIndex, territoryIndex] =
      areas[areaIndex]?.split('|') ?? [];
    return {
      country,
      regionCode: regionCode || null,
      timezone: zones[Number(zoneIndex)] ?? '',
      territoryIndex: Number(territoryIndex),
    };
  }),
);

export function getArea(cities: Gazetteer, index: number): Area {
  return getAreaReader(cities)(readColumn(cities, 'areaIndex', index));
}

export function getRegion(
  cities: Gazetteer,
  { country, regionCode }: Pick<Area, 'country' | 'regionCode'>,
): Region {
  const [name = '', ...localNames] = cities.regions[`${country}.${regionCode}`]?.split('|') ?? [];
  return { name, localNames: unpackLocalNames(localNames.join('|')) };
}

export function getName(cities: Gazetteer, index: number): string {
  return decodeURIComponent(readLine(cities.names, index));
}

export function getPosition(cities: Gazetteer, index: number): Position {
  return {
    lat: toDegrees(readColumn(cities, 'lat', index)),
    lng: toDegrees(readColumn(cities, 'lng', index)),
  };
}

export function getPopulation(cities: Gazetteer, index: number): number {
  return readColumn(cities, 'populationRoot', index) ** 2;
}

export function getCity(cities: Gazetteer, index: number): City {
  const { country, regionCode, timezone } = getArea(cities, index);
  return {
    index,
    name: getName(cities, index),
    localNames: unpackLocalNames(readLine(cities.localNames, index)),
    ...getPosition(cities, index),
    country,
    regionCode,
    timezone,
    elevation: readColumn(cities, 'elevation', index),
    population: getPopulation(cities, index),
  };
}

/** Unpacks every city, most populous first. Too slow for the app: for scripts and tests. */
export function listCities(cities: Gazetteer): City[] {
  const unpacked = Array.from({ length: cities.cityCount }, (_, index) => getCity(cities, index));
  return unpacked.sort((a, b) => b.population - a.population);
}
