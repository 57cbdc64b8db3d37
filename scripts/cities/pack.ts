import {
  type Column,
  COLUMN_WIDTHS,
  type Gazetteer,
  LINES_PER_BLOCK,
} from '@/domain/places/cities';
import { buildKeyIndex, type KeyIndex } from '@/domain/places/keyIndex';
import { packLocalNames } from '@/domain/places/localNames';
import { comparePositions } from '@/domain/places/nearbyCities';
import { encodeInteger, toCoordinateUnits, toDegrees } from '@/domain/places/packing';
import { getProminence, MUSLIM_MAJORITY } from '@/domain/places/prominence';
import { createCountry } from './countries';
import type { NamedPlace } from './displayNames';
import { groupBy } from './groupBy';
import { findLandmarks } from './landmarks';
import { packRegions } from './regions';
import { listAliasKeys, listNameKeys, listPhoneticKeys } from './searchKeys';
import { assignTerritories, TERRITORIES } from './territories';

function joinInBlocks(lines: string[]): string[] {
  const blocks: string[] = [];
  for (let start = 0; start < lines.length; start += LINES_PER_BLOCK) {
    const block = lines.slice(start, start + LINES_PER_BLOCK);
    blocks.push(block.join('\n').trimEnd());
  }
  return blocks;
}

function indexKeys(places: NamedPlace[], listKeys: (place: NamedPlace) => string[]): KeyIndex {
  const entries = places
    .map((place, index) => ({ place, index, rank: getProminence(place.population, place.country) }))
    .sort((a, b) => b.rank - a.rank)
    .flatMap(({ place, index }) => listKeys(place).map((key): [string, number] => [key, index]));
  return buildKeyIndex(entries);
}

function listZones(places: NamedPlace[]): string[] {
  return [...new Set(places.map(({ zone }) => zone))];
}

function roundPosition(place: NamedPlace): NamedPlace {
  const round = (degrees: number): number => toDegrees(toCoordinateUnits(degrees));
  return { ...place, lat: round(place.lat), lng: round(place.lng) };
}

/** `byPopulation` has the most populous place first. */
export function packGazetteer(
  byPopulation: NamedPlace[],
  regionNames: Map<string, string>,
): Gazetteer {
  const places = assignTerritories(byPopulation.map(roundPosition)).sort(comparePositions);
  type Place = (typeof places)[number];

  const zones = listZones(byPopulation);
  const packArea = ({ country, regionCode, zone, territoryIndex }: Place): string =>
    [country, regionCode, zones.indexOf(zone), territoryIndex].join('|');
  const areas = [...new Set(places.map(packArea))];
  const areaIndexes = new Map(areas.map((area, index) => [area, index]));
  const packColumn = (column: Column, getValue: (place: Place) => number): string =>
    places.map((place) => encodeInteger(getValue(place), COLUMN_WIDTHS[column])).join('');
  const countries = Object.fromEntries(
    [...groupBy(byPopulation, ({ country }) => country)].map(([code, towns]) => [
      code,
      createCountry(code, listZones(towns)),
    ]),
  );

  /** A capital is found by its country's name, and a regional seat by its region's. */
  function listAreaNames({ country, regionCode, featureCode }: NamedPlace): string[] {
    if (featureCode === 'PPLC') return Object.values(countries[country]?.names ?? {});
    const isSeat = featureCode === 'PPLA' && MUSLIM_MAJORITY.has(country);
    return isSeat ? [regionNames.get(`${country}.${regionCode}`) ?? ''] : [];
  }

  return {
    cityCount: places.length,
    columns: {
      lat: packColumn('lat', ({ lat }) => toCoordinateUnits(lat)),
      lng: packColumn('lng', ({ lng }) => toCoordinateUnits(lng)),
      areaIndex: packColumn('areaIndex', (place) => areaIndexes.get(packArea(place)) ?? -1),
      populationRoot: packColumn('populationRoot', (place) =>
        Math.ceil(Math.sqrt(place.population)),
      ),
      elevation: packColumn('elevation', ({ elevation }) => elevation),
      isDistrict: packColumn('isDistrict', ({ isDistrict }) => Number(isDistrict)),
    },
    names: joinInBlocks(places.map(({ name }) => name.replace(/%|[^ -~]/gu, encodeURIComponent))),
    localNames: joinInBlocks(places.map(({ localNames }) => packLocalNames(localNames))),
    landmarks: findLandmarks(places),
    areas,
    regions: packRegions(byPopulation, regionNames),
    countries,
    zones,
    territories: TERRITORIES,
    nameIndex: indexKeys(places, listNameKeys),
    aliasIndex: indexKeys(places, (place) => listAliasKeys(place, listAreaNames(place))),
    phoneticIndex: indexKeys(places, listPhoneticKeys),
  };
}
