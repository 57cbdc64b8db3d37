import type { Language } from '../language';

export const DHIKR_CATEGORIES = [
  'morning',
  'evening',
  'afterPrayer',
  'sleep',
  'waking',
  'general',
] as const;
export type DhikrCategory = (typeof DHIKR_CATEGORIES)[number];

/** Id suffixes of the adhkar that are said on one occasion. */
const OCCASIONS = [
  'afterAthan',
  'breakingFast',
  'afterWudu',
  'leavingHome',
  'enteringMosque',
  'leavingMosque',
  'distress',
  'inTheNight',
] as const;

/** Id suffixes of the adhkar that have a well-known name. */
const NAMES = [
  'kursi',
  'ikhlas',
  'falaq',
  'nas',
  'istighfar',
  'tasbih',
  'tahmid',
  'takbir',
  'tahlil',
] as const;

type TitleKey =
  `adhkar.when.${(typeof OCCASIONS)[number]}` | `adhkar.names.${(typeof NAMES)[number]}`;

export interface DhikrItem {
  id: string;
  category: DhikrCategory;
  arabic: string;
  translations: { en: string } & Partial<Record<Language, string>>;
  /** Reads `Bukhari 6306; Muslim 2723` or `Qur'an 2:255`. */
  source: string;
  repeat: number;
  order: number;
}

/** Falls back to English. Returns undefined for Arabic, which needs no translation. */
export function getTranslation(dhikr: DhikrItem, language: Language): string | undefined {
  return language === 'ar' ? undefined : (dhikr.translations[language] ?? dhikr.translations.en);
}

function findIdSuffix<Suffix extends string>(
  { id }: DhikrItem,
  suffixes: readonly Suffix[],
): Suffix | undefined {
  return suffixes.find((suffix) => id.endsWith(`.${suffix}`));
}

export function getOccasion(dhikr: DhikrItem): (typeof OCCASIONS)[number] | undefined {
  return findIdSuffix(dhikr, OCCASIONS);
}

/** Returns the message key of the occasion or name of `dhikr`, if it has either. */
export function getTitleKey(dhikr: DhikrItem): TitleKey | undefined {
  const occasion = getOccasion(dhikr);
  if (occasion) return `adhkar.when.${occasion}`;
  const name = findIdSuffix(dhikr, NAMES);
  return name && `adhkar.names.${name}`;
}
