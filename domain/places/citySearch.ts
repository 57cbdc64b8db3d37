import { memoize } from '../memoize';
import { fold } from '../text/fold';
import { MAX_FIELD_LENGTH, plainText } from '../text/typed';
import { areaOf, type City, cityAt, type Gazetteer, RANK_RADIX } from './cities';

const MAX_RESULTS = 12;
const MAX_AREA_WORDS = 5;

const COUNTRY_NICKNAMES: Partial<Record<string, string[]>> = {
  AE: ['uae', 'emirates'],
  GB: ['uk', 'britain', 'great britain'],
  NL: ['holland'],
  SA: ['ksa', 'السعودية'],
  TR: ['turkey'],
  US: ['usa', 'america', 'united states of america', 'أمريكا'],
};

const foldOnce = memoize(fold);

/** The first cities with a key that starts so. A prefix that ends in a colon is a whole key. */
function ranksOf(keys: Gazetteer['nameKeys'], prefix: string, limit = Infinity): number[] {
  const lines = keys[prefix.charAt(0)] ?? '';
  const ranks = new Set<number>();
  let at = lines.indexOf(`\n${prefix}`);
  while (at >= 0 && ranks.size < limit) {
    const end = lines.indexOf('\n', at + 1);
    ranks.add(parseInt(lines.slice(lines.indexOf(':', at) + 1, end), RANK_RADIX));
    at = lines.indexOf(`\n${prefix}`, end);
  }
  return [...ranks];
}

function byPopulation(...lists: number[][]): number[] {
  return [...new Set(lists.flat())].sort((a, b) => a - b);
}

function called(cities: Gazetteer, key: string): number[] {
  return byPopulation(ranksOf(cities.nameKeys, `${key}:`), ranksOf(cities.aliasKeys, `${key}:`));
}

/** Whether the key starts the city's region, its country, or the one and then the other. */
function liesIn(cities: Gazetteer, rank: number, key: string): boolean {
  const { country, region, code = '' } = areaOf(cities, rank);
  const countryKeys = [
    country,
    ...Object.values(cities.countries[country] ?? {}),
    ...(COUNTRY_NICKNAMES[country] ?? []),
  ].map(foldOnce);
  return ['', region, code]
    .map(foldOnce)
    .some((regionKey) =>
      countryKeys.some((countryKey) => (regionKey + countryKey).startsWith(key)),
    );
}

/** Reads "london ontario" as a whole name followed by where it lies. */
function calledWithin(cities: Gazetteer, words: string[]): number[] {
  const ranks: number[] = [];
  for (let tail = 1; tail < words.length && tail <= MAX_AREA_WORDS; tail++) {
    const area = words.slice(-tail).join('');
    const namesakes = called(cities, words.slice(0, -tail).join(''));
    ranks.push(...namesakes.filter((rank) => liesIn(cities, rank, area)));
  }
  return ranks;
}

/** A city's own name, or a whole alias, comes before an alias that only starts alike. */
export function searchCities(cities: Gazetteer, query: string): City[] {
  if (query.length > MAX_FIELD_LENGTH) return [];
  const words = plainText(query)
    .split(/[\s,;(/]+/)
    .map(fold)
    .filter(Boolean);
  const key = words.join('');
  if (key === '') return [];

  // Whole matches always get a row, or longer names could hide a small town for good.
  const whole = called(cities, key).slice(0, MAX_RESULTS / 2);
  const starting = ranksOf(cities.nameKeys, key, MAX_RESULTS);
  const ranks = new Set([
    ...byPopulation([...new Set([...whole, ...starting])].slice(0, MAX_RESULTS)),
    ...calledWithin(cities, words),
    ...ranksOf(cities.aliasKeys, key, MAX_RESULTS),
  ]);
  return [...ranks].slice(0, MAX_RESULTS).map((rank) => cityAt(cities, rank));
}
