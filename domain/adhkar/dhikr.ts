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

/** A dhikr whose id ends in one of these is said at that moment. */
const MOMENTS = [
  'afterAthan',
  'breakingFast',
  'afterWudu',
  'leavingHome',
  'enteringMosque',
  'leavingMosque',
  'distress',
  'inTheNight',
] as const;

export function momentOf({ id }: DhikrItem): (typeof MOMENTS)[number] | undefined {
  return MOMENTS.find((moment) => id.endsWith(`.${moment}`));
}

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
