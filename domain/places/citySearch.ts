import { fold } from '../text/fold';
import { getPhoneticKey, getSpellingDistance } from '../text/spelling';
import { MAX_FIELD_LENGTH, plainText } from '../text/typed';
import { createAreaFilter } from './areaSearch';
import { removeArticle } from './article';
import { type City, type Gazetteer, getArea, getCity, getName, getPopulation } from './cities';
import { findByKey, findByMistypedKey, findByPrefix } from './keyIndex';
import { getProminence } from './prominence';

const MAX_RESULTS = 12;
/** Leaves rows for longer names, which the user may still be typing. */
const MAX_LEADING_EXACT_RESULTS = 8;
/** With fewer exact and prefix results than this, approximate ones are added. */
const MIN_LITERAL_RESULTS = 4;
const MAX_AREA_WORDS = 5;
const MAX_APPROXIMATE_SPLITS = 2;
const MAX_CANDIDATES = 40;
/** Only a city this large is matched by the first word of a query alone: `jakarta selatan`. */
const MIN_FIRST_WORD_POPULATION = 500_000;

/** How many times larger a city must be to outrank one whose own name is the query. */
const PENALTIES = { alias: 100, mistyped: 2000, extraArticle: 10_000 };
/** The same factor for each unit of spelling distance, on top of an alias's. */
const PENALTY_PER_DISTANCE = 300;

const APPROXIMATE_KEY_LENGTH = { min: 4, max: 24 };
const MAX_DISTANCE_PER_LETTER = 0.3;

interface Match {
  index: number;
  /** Divides the city's prominence. */
  penalty: number;
}

/** One way to read a query: as a name, perhaps followed by the region or country that it is in. */
interface Interpretation {
  key: string;
  keyWithoutArticle: string;
  isInArea(index: number): boolean;
}

function rankMatches(cities: Gazetteer, matches: Match[]): number[] {
  const scored = matches.map(({ index, penalty }) => {
    const prominence = getProminence(getPopulation(cities, index), getArea(cities, index).country);
    return { index, score: prominence / penalty };
  });
  return [...new Set(scored.sort((a, b) => b.score - a.score).map(({ index }) => index))];
}

function toMatches(indexes: number[], penalty = 1): Match[] {
  return indexes.map((index) => ({ index, penalty }));
}

function findExactMatches(cities: Gazetteer, interpretation: Interpretation): Match[] {
  const { key, keyWithoutArticle, isInArea } = interpretation;
  return [
    ...toMatches(findByKey(cities.nameIndex, key)),
    ...toMatches(findByKey(cities.aliasIndex, key), PENALTIES.alias),
    ...toMatches(findByKey(cities.nameIndex, keyWithoutArticle), PENALTIES.extraArticle),
  ].filter(({ index }) => isInArea(index));
}

function rankPrefixMatches(cities: Gazetteer, { key, isInArea }: Interpretation): number[] {
  const limit = key.length < APPROXIMATE_KEY_LENGTH.min ? MAX_RESULTS : MAX_CANDIDATES;
  return [cities.nameIndex, cities.aliasIndex].flatMap((keyIndex) =>
    rankMatches(cities, toMatches(findByPrefix(keyIndex, key, limit).filter(isInArea))),
  );
}

/** Finds names with one mistyped letter, and names that sound alike in any script. */
function findApproximateMatches(cities: Gazetteer, interpretation: Interpretation): Match[] {
  const { key, keyWithoutArticle, isInArea } = interpretation;
  if (key.length < APPROXIMATE_KEY_LENGTH.min || key.length > APPROXIMATE_KEY_LENGTH.max) return [];

  const mistyped = findByMistypedKey(cities.nameIndex, key).filter(isInArea);
  const matches = toMatches(mistyped, PENALTIES.mistyped);
  const homophones = findByKey(cities.phoneticIndex, getPhoneticKey(keyWithoutArticle));
  for (const index of homophones.slice(0, MAX_CANDIDATES).filter(isInArea)) {
    const nameKey = fold(removeArticle(getName(cities, index)));
    const distance = getSpellingDistance(keyWithoutArticle, nameKey);
    if (distance <= MAX_DISTANCE_PER_LETTER * nameKey.length) {
      matches.push({ index, penalty: PENALTIES.alias * PENALTY_PER_DISTANCE ** distance });
    }
  }
  return matches;
}

function interpret(cities: Gazetteer, name: string, areaName: string): Interpretation {
  const areaKey = fold(areaName);
  const filter = createAreaFilter(cities, areaKey);
  return {
    key: fold(name),
    keyWithoutArticle: fold(removeArticle(name)),
    isInArea: (index) => areaKey === '' || filter(getArea(cities, index)),
  };
}

/** Lists each split of `text` into a name and an area, longest name first. */
function listQualifiedInterpretations(cities: Gazetteer, text: string): Interpretation[] {
  const words = text.split(/[\s,;(/]+/).filter((word) => fold(word) !== '');
  const interpretations: Interpretation[] = [];
  for (let count = 1; count < words.length && count <= MAX_AREA_WORDS; count++) {
    const name = words.slice(0, -count).join(' ');
    interpretations.push(interpret(cities, name, words.slice(-count).join(' ')));
  }
  return interpretations;
}

/** Returns exact matches, then names that start with the key, then approximate matches. */
function searchByName(
  cities: Gazetteer,
  interpretation: Interpretation,
  exactInArea: number[],
): number[] {
  const exactMatches = findExactMatches(cities, interpretation);
  const exact = rankMatches(cities, exactMatches);
  const literal = new Set([
    ...exact.slice(0, MAX_LEADING_EXACT_RESULTS),
    ...rankPrefixMatches(cities, interpretation),
    ...exact,
    ...exactInArea,
  ]);
  if (literal.size >= MIN_LITERAL_RESULTS || exactInArea.length > 0) return [...literal];

  const maxPenalty = literal.size > 0 ? PENALTIES.mistyped : Infinity;
  const approximate = findApproximateMatches(cities, interpretation).filter(
    ({ penalty }) => penalty <= maxPenalty,
  );
  const merged = rankMatches(cities, [...exactMatches, ...approximate]);
  // A rare alias of one city can also be a typo for a far larger one: karchi for Qarshi or Karachi.
  const startsAnyName = findByPrefix(cities.nameIndex, interpretation.key, 1).length > 0;
  return startsAnyName ? [...literal, ...merged] : [...merged, ...literal];
}

/** Matches the start of `text` alone, since the rest may be a county or a quarter: `ilford, london`. */
function findLeadingNameMatches(cities: Gazetteer, text: string): Match[] {
  const hasComma = text.includes(',');
  const [name = ''] = text.split(hasComma ? ',' : ' ');
  return findExactMatches(cities, interpret(cities, name, '')).filter(
    ({ index }) => hasComma || getPopulation(cities, index) >= MIN_FIRST_WORD_POPULATION,
  );
}

function findCityIndexes(cities: Gazetteer, text: string): number[] {
  const splits = listQualifiedInterpretations(cities, text);
  const exactInArea = splits.flatMap((split) =>
    rankMatches(cities, findExactMatches(cities, split)),
  );
  const indexes = [
    ...(text.includes(',') ? exactInArea : []),
    ...searchByName(cities, interpret(cities, text, ''), exactInArea),
    ...splits
      .filter(({ key }) => key.length >= APPROXIMATE_KEY_LENGTH.min)
      .flatMap((split) => rankPrefixMatches(cities, split)),
  ];
  if (indexes.length > 0) return indexes;

  const approximateInArea = splits
    .slice(0, MAX_APPROXIMATE_SPLITS)
    .flatMap((split) => findApproximateMatches(cities, split));
  return rankMatches(cities, [...approximateInArea, ...findLeadingNameMatches(cities, text)]);
}

export function searchCities(cities: Gazetteer, query: string): City[] {
  if (query.length > MAX_FIELD_LENGTH || fold(query) === '') return [];
  const indexes = new Set(findCityIndexes(cities, plainText(query)));
  return [...indexes].slice(0, MAX_RESULTS).map((index) => getCity(cities, index));
}
