import { readFileSync } from 'node:fs';
import Papa from 'papaparse';
import { type LocalNames, toPersianLetters, toUrduLetters } from '@/domain/places/localNames';
import { getProminence } from '@/domain/places/prominence';
import { expandNativeName, findArabicScriptNames } from './arabicScriptNames';
import { usesArabicScript } from './countries';
import { groupBy } from './groupBy';
import { simplifyLatinName } from './latinNames';
import type { SelectedPlace } from './selection';

export interface NamedPlace extends SelectedPlace {
  localNames: LocalNames;
  /** Spellings that rank like the place's own name. */
  otherNames: string[];
}

/** Outside the countries that use the script, smaller places get no Arabic-script name. */
const MIN_TRANSLATED_PROMINENCE = 50_000;

type CityColumn = 'geoName' | 'en' | 'ar' | 'fa' | 'ur' | 'fr' | 'tr' | 'id' | 'otherNames';

export function readNameTable<Column extends string>(
  tableName: string,
): Record<Column | 'country', string>[] {
  const text = readFileSync(`scripts/cities/names/${tableName}.csv`, 'utf8');
  return Papa.parse<Record<Column | 'country', string>>(text.trim(), { header: true }).data;
}

function deriveNames(place: SelectedPlace): NamedPlace {
  const { name, country, population } = place;
  const isTranslated =
    usesArabicScript(country) || getProminence(population, country) >= MIN_TRANSLATED_PROMINENCE;
  return {
    ...place,
    name: simplifyLatinName(name, country),
    localNames: isTranslated ? findArabicScriptNames(place) : {},
    otherNames: [name],
  };
}

/** An empty Persian or Urdu cell means the name to its left, in that language's letters. */
function applyCityRow(place: NamedPlace, row: Record<CityColumn, string>): void {
  const fa = row.fa || toPersianLetters(row.ar);
  const names = {
    ar: row.ar,
    fa,
    ur: row.ur || toUrduLetters(fa),
    fr: row.fr,
    tr: row.tr,
    id: row.id,
  };
  const givenNames = Object.entries(names).filter(([, name]) => name !== '');
  place.localNames = { ...place.localNames, ...Object.fromEntries(givenNames) };
  place.otherNames.push(...row.otherNames.split(';'));
  place.name = row.en || place.name;
}

/** Derives each place's names from GeoNames, then applies the tables in `names/`. */
export function addDisplayNames(selected: SelectedPlace[]): NamedPlace[] {
  const places = selected.map(deriveNames);
  const byGeoName = groupBy(places, ({ country, otherNames }) => `${country}.${otherNames[0]}`);
  function getNamesakes({ country, geoName }: { country: string; geoName: string }): NamedPlace[] {
    const namesakes = byGeoName.get(`${country}.${geoName}`);
    if (!namesakes) console.warn(`The list has no ${geoName} in ${country}: update its name table`);
    return namesakes ?? [];
  }

  for (const row of readNameTable<'geoName' | 'nativeName'>('towns')) {
    for (const place of getNamesakes(row)) {
      place.localNames = expandNativeName(row.nativeName, row.country);
    }
  }
  for (const row of readNameTable<CityColumn>('cities')) {
    const [largest] = getNamesakes(row);
    if (largest) applyCityRow(largest, row);
  }
  return places;
}
