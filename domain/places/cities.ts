import type { Language } from '../language';
import type { Locality } from './place';

export interface Area {
  country: string;
  region: string;
  /** The GeoNames admin1 code. */
  code?: string;
  zone: string;
}

/**
 * The bundled list, most populous first, so that a city's rank is its index. Rows stay packed until
 * one is needed, which makes loading a single JSON parse.
 */
export interface Gazetteer {
  countries: Record<string, Record<Language, string>>;
  zones: string[];
  /** `country|region|code|zone index` */
  areas: string[];
  /** `name|area index|thousands of people|elevation`, then `|d` for a district of a larger city. */
  rows: string[];
  /** In thousandths of a degree. */
  lats: number[];
  lngs: number[];
  /** By first letter: a line of `folded key:rank in base 36` for each, in order of rank. */
  nameKeys: Record<string, string>;
  aliasKeys: Record<string, string>;
  localNames: Record<number, Locality['localNames']>;
}

export const COORDINATE_SCALE = 1000;
export const RANK_RADIX = 36;

/** Its `timezone` may be newer than the phone: see `localityOf`. */
export interface City extends Locality {
  rank: number;
  country: string;
  region: string;
  population: number;
  isDistrict: boolean;
}

function fieldsOf(packed: string | undefined): string[] {
  return (packed ?? '').split('|');
}

export function areaOf(cities: Gazetteer, rank: number): Area {
  const area = cities.areas[Number(fieldsOf(cities.rows[rank])[1])];
  const [country = '', region = '', code, zone] = fieldsOf(area);
  return { country, region, code, zone: cities.zones[Number(zone)] ?? '' };
}

export function cityAt(cities: Gazetteer, rank: number): City {
  const [name = '', , thousands, elevation, district] = fieldsOf(cities.rows[rank]);
  const { country, region, code, zone } = areaOf(cities, rank);
  return {
    rank,
    name,
    localNames: cities.localNames[rank] ?? {},
    lat: Number(cities.lats[rank]) / COORDINATE_SCALE,
    lng: Number(cities.lngs[rank]) / COORDINATE_SCALE,
    timezone: zone,
    country,
    region,
    regionCode: code || null,
    elevation: Number(elevation),
    population: Number(thousands) * 1000,
    isDistrict: district !== undefined,
  };
}

/** Unpacks every row, which is too slow for the app: for scripts and tests. */
export function listCities(cities: Gazetteer): City[] {
  return cities.rows.map((_, rank) => cityAt(cities, rank));
}
