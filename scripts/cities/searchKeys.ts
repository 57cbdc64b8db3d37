import { removeArticle } from '@/domain/places/article';
import { MUSLIM_MAJORITY } from '@/domain/places/prominence';
import { memoize } from '@/domain/memoize';
import { fold } from '@/domain/text/fold';
import { getPhoneticKey } from '@/domain/text/spelling';
import { cleanAlias } from './arabicScriptNames';
import { getMainScript } from './countries';
import type { NamedPlace } from './displayNames';

/** The smallest population at which a place keeps each kind of key. They hold the file's size. */
const MIN_POPULATIONS = {
  muslimMajority: { latin: 15_000, arabic: 15_000, native: 0, phonetic: 0 },
  elsewhere: { latin: 200_000, arabic: 200_000, native: 30_000, phonetic: 50_000 },
};

const ARABIC_ALIAS = /^[ء-يپچژکگیٹڈڑںھہۃے \u200C]{3,}$/;
/** Capitals alone are an airport code, and lower case alone is a machine's transliteration. */
const LATIN_ALIAS = /^(?=\p{sc=Latin})\p{Lu}.+\p{Ll}/u;

/** Unicode script names for the ISO 15924 codes that cover several scripts. */
const UNICODE_SCRIPTS: Partial<Record<string, string>> = {
  Hans: 'Han',
  Hant: 'Han',
  Jpan: 'Han',
  Kore: 'Hangul',
};
/** Countries that write in Latin letters, but where many people type in Cyrillic. */
const CYRILLIC_SECOND_SCRIPT = ['AZ', 'TM', 'UZ'];

const getNativeAliasPattern = memoize((country: string): RegExp | undefined => {
  const script = CYRILLIC_SECOND_SCRIPT.includes(country) ? 'Cyrl' : getMainScript(country);
  if (script === 'Latn') return undefined;
  return new RegExp(`^[\\p{scx=${UNICODE_SCRIPTS[script] ?? script}} \\u200C-]+$`, 'u');
});

function getMinPopulations({ country }: NamedPlace): typeof MIN_POPULATIONS.elsewhere {
  return MUSLIM_MAJORITY.has(country) ? MIN_POPULATIONS.muslimMajority : MIN_POPULATIONS.elsewhere;
}

/** Folds `names`, with the shorter and longer forms that people type for them. */
function toKeys(names: string[]): string[] {
  const forms = names.flatMap((name) => [
    name,
    removeArticle(name),
    name.replace(/^(Kota|The|City of) | (City|Town|Cantonment|Cantt)$/g, ''),
    name.replace(/^Sainte?\b/, 'St'),
    name.replace(/^St\.? /, 'Saint '),
  ]);
  return [...new Set(forms.map(fold))].filter((key) => key !== '');
}

export function listNameKeys({ name, otherNames, localNames }: NamedPlace): string[] {
  return toKeys([name, ...otherNames, ...Object.values(localNames)]);
}

/** `areaNames` are those of the country and region that `place` stands for. */
export function listAliasKeys(place: NamedPlace, areaNames: string[]): string[] {
  const { latin, arabic, native } = getMinPopulations(place);
  const population = place.featureCode === 'PPLC' ? Infinity : place.population;
  const [formerName = '', ...aliases] = place.aliases.map(cleanAlias);
  const keptAliases = aliases.filter(
    (alias) =>
      (population >= latin && LATIN_ALIAS.test(alias)) ||
      (population >= arabic && ARABIC_ALIAS.test(alias)) ||
      (population >= native && getNativeAliasPattern(place.country)?.test(alias)),
  );
  const nameKeys = listNameKeys(place);
  return toKeys([formerName, ...keptAliases, ...areaNames]).filter(
    (key) => !nameKeys.includes(key),
  );
}

export function listPhoneticKeys(place: NamedPlace): string[] {
  if (place.population < getMinPopulations(place).phonetic) return [];
  const key = getPhoneticKey(fold(removeArticle(place.name)));
  return key === '' ? [] : [key];
}
