// Writes assets/data/cities.json from GeoNames (CC BY 4.0).
import { writeFileSync } from 'node:fs';
import { type Language, LANGUAGES } from '@/domain/language';
import { COORDINATE_SCALE, type Gazetteer, RANK_RADIX } from '@/domain/places/cities';
import { namesOfZone } from '@/domain/places/zoneNames';
import { fold } from '@/domain/text/fold';
import { type NamedPlace, withDisplayNames } from './displayNames';
import { readGeoNames } from './geonames';

const OUTPUT = 'assets/data/cities.json';

/** Smaller towns keep only aliases in their own script, which holds the file under 3.5 MB. */
const ALL_ALIASES_FROM = 150_000;
const ARABIC_SCRIPT_COUNTRIES =
  'AE AF BH DJ DZ EG EH IL IQ IR JO KM KW LB LY MA MR OM PK PS QA SA SD SO SY TD TN YE';

const ARABIC_ALIAS = /^\p{sc=Arabic}.{2}/u;
/** Capitals alone are an airport code, and lower case alone is a machine's transliteration. */
const LATIN_ALIAS = /^(?=\p{sc=Latin})\p{Lu}.+\p{Ll}/u;
const ARTICLE = /^(ال|[AE](?:[dlnrstzşţḑẓ]|[dst]h)[ -])/;

function aliasesOf(place: NamedPlace): string[] {
  const large = place.isCapital || place.population >= ALL_ALIASES_FROM;
  const keepsArabic = large || ARABIC_SCRIPT_COUNTRIES.includes(place.country);
  const listed = place.aliases.filter(
    (alias) => (keepsArabic && ARABIC_ALIAS.test(alias)) || (large && LATIN_ALIAS.test(alias)),
  );
  return [place.name, ...place.otherNames, ...listed].flatMap((name) => [
    name,
    name.replace(ARTICLE, ''),
    name.replace(/^Sainte?\b/, 'St'),
    name.replace(/^St\.? /, 'Saint '),
  ]);
}

function keyLines(keysByRank: string[][]): Record<string, string> {
  const lines: Record<string, string> = {};
  keysByRank.forEach((keys, rank) => {
    for (const key of new Set(keys.filter(Boolean))) {
      const letter = key.charAt(0);
      lines[letter] = `${lines[letter] ?? '\n'}${key}:${rank.toString(RANK_RADIX)}\n`;
    }
  });
  return lines;
}

function countryNames(country: string): Record<Language, string> {
  const style = ['PS', 'HK', 'MO'].includes(country) ? 'short' : 'long';
  const names = LANGUAGES.map((language) => [
    language,
    new Intl.DisplayNames(language, { type: 'region', style }).of(country),
  ]);
  return Object.fromEntries(names);
}

function indexOfEach(values: string[]): Map<string, number> {
  return new Map([...new Set(values)].map((value, index) => [value, index]));
}

const places = withDisplayNames(readGeoNames());
const zoneOf = (place: NamedPlace): string => namesOfZone(place.zone)[0] ?? place.zone;
const zones = indexOfEach(places.map(zoneOf));
const areaOf = (place: NamedPlace): string =>
  [place.country, place.region, place.regionCode, zones.get(zoneOf(place))].join('|');
const areas = indexOfEach(places.map(areaOf));

const gazetteer: Gazetteer = {
  countries: Object.fromEntries(
    [...new Set(places.map(({ country }) => country))].map((code) => [code, countryNames(code)]),
  ),
  zones: [...zones.keys()],
  areas: [...areas.keys()],
  rows: places.map((place) => {
    const row = `${place.name}|${areas.get(areaOf(place))}|${Math.round(place.population / 1000)}|${place.elevation}`;
    return place.isDistrict ? `${row}|d` : row;
  }),
  lats: places.map(({ lat }) => Math.round(lat * COORDINATE_SCALE)),
  lngs: places.map(({ lng }) => Math.round(lng * COORDINATE_SCALE)),
  nameKeys: keyLines(places.map(({ name }) => [fold(name)])),
  aliasKeys: keyLines(
    places.map((place) =>
      aliasesOf(place)
        .map(fold)
        .filter((key) => key !== fold(place.name)),
    ),
  ),
  localNames: Object.fromEntries(
    places.flatMap(({ localNames }, rank) => (localNames ? [[rank, localNames]] : [])),
  ),
};

const json = JSON.stringify(gazetteer);
writeFileSync(OUTPUT, json);
console.log(`${OUTPUT}: ${places.length} cities, ${Buffer.byteLength(json)} bytes`);
