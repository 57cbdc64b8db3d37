// GeoNames' aliases carry no language tag, so a name is chosen by its letters and by its sound.
import { removeArticle } from '@/domain/places/article';
import { type LocalNames, toPersianLetters, toUrduLetters } from '@/domain/places/localNames';
import { fold } from '@/domain/text/fold';
import { getSpellingDistance } from '@/domain/text/spelling';
import { ARABIC_SPEAKING, PERSIAN_SPEAKING } from './countries';
import type { GeoName } from './geonames';
import { simplifyLatinName } from './latinNames';
import { spellInPersian } from './persianSpelling';

const ALPHABETS = {
  // Uyghur shares these letters, but has alef maksura inside words and hamza at their start.
  ar: /^(?!ئ|.*ى\S)[ء-غف-ي ]+$/,
  fa: /^[ءآؤئابت-غفقل-وپچژکگی \u200C]+$/,
  ur: /^[ءآؤئابت-غفقلمنوپچژکگیٹڈڑںھہے ]+$/,
};
type ArabicScriptLanguage = keyof typeof ALPHABETS;

/** Abroad, an alias that sounds less like the name is an epithet or a former name. */
const MAX_DISTANCE_PER_LETTER = 0.42;

/** Letters and forms that a transcription of a Latin spelling would not have. */
const NATIVE_SPELLING = /^ال|[ةىأإحصضطظعق]/g;
const NATIVE_SPELLING_BONUS = 0.5;

const ADMINISTRATIVE_PREFIX = /^(بلدية|دائرة|قضاء|شعبية|مركز|ولاية|تحصیل) /;

function toArabicLetters(name: string): string {
  return toPersianLetters(name)
    .replace(/\u200C/g, ' ')
    .replace(/ی/g, 'ي')
    .replace(/ک/g, 'ك')
    .replace(/پ/g, 'ب')
    .replace(/چ/g, 'تش')
    .replace(/ژ/g, 'ج')
    .replace(/گ/g, 'غ');
}

function getNativeLanguage(country: string): ArabicScriptLanguage | undefined {
  if (ARABIC_SPEAKING.has(country)) return 'ar';
  if (PERSIAN_SPEAKING.has(country)) return 'fa';
  return country === 'PK' ? 'ur' : undefined;
}

/** Removes vowel and direction marks, a word such as "municipality", and a trailing qualifier. */
export function cleanAlias(alias: string): string {
  return alias
    .replace(/[\u0640\u064B-\u0652\u0670\u200E\u200F]|[،(].*/g, '')
    .replace(ADMINISTRATIVE_PREFIX, '')
    .trim();
}

function findAlias(place: GeoName, language: ArabicScriptLanguage): string | undefined {
  const nameKey = fold(removeArticle(simplifyLatinName(place.name, place.country)));
  const isNative = language === getNativeLanguage(place.country);
  const candidates = place.aliases
    .map(cleanAlias)
    .filter((alias) => ALPHABETS[language].test(alias))
    .map((alias) => {
      const distances = [alias, removeArticle(alias)].map((form) =>
        getSpellingDistance(fold(form), nameKey),
      );
      const nativeFormCount = isNative ? (alias.match(NATIVE_SPELLING)?.length ?? 0) : 0;
      return { alias, cost: Math.min(...distances) - nativeFormCount * NATIVE_SPELLING_BONUS };
    })
    .filter(({ cost }) => isNative || cost <= MAX_DISTANCE_PER_LETTER * nameKey.length);
  return candidates.sort((a, b) => a.cost - b.cost)[0]?.alias;
}

/** Writes the name that a place has in its own country in the letters of all three languages. */
export function expandNativeName(nativeName: string, country: string): LocalNames {
  const language = getNativeLanguage(country);
  const fa = toPersianLetters(nativeName);
  return {
    ar: language === 'ar' ? nativeName : toArabicLetters(nativeName),
    fa,
    ur: language === 'ur' ? nativeName : toUrduLetters(fa),
  };
}

export function findArabicScriptNames(place: GeoName): LocalNames {
  const language = getNativeLanguage(place.country);
  const nativeName =
    (language && findAlias(place, language)) ??
    (place.country === 'IR' ? spellInPersian(place.name) : undefined);
  if (nativeName) return expandNativeName(nativeName, place.country);

  // Egyptian Arabic leaves a final yeh undotted.
  const ar = findAlias(place, 'ar')?.replace(/ى/g, 'ي');
  const ur = findAlias(place, 'ur');
  const anyName = findAlias(place, 'fa') ?? ur ?? ar;
  if (!anyName) return {};
  const fa = toPersianLetters(anyName);
  return { ar: ar ?? toArabicLetters(fa), fa, ur: ur ?? toUrduLetters(fa) };
}
