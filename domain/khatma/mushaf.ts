import type { Language } from '../language';
import type { KhatmaUnit } from './plan';

const SPELLING = { en: 'en', id: 'en', fr: 'fr', tr: 'tr', ar: 'ar', ur: 'ar', fa: 'ar' } as const;

/** For each page and each juz, the surah and verse that it starts with. */
export interface Mushaf extends Record<KhatmaUnit, number[][]> {
  surahs: Record<(typeof SPELLING)[Language], string>[];
}

export function startOf(
  mushaf: Mushaf,
  unit: KhatmaUnit,
  number: number,
  language: Language,
): { surah: string; verse: number } {
  const [surah = 1, verse = 1] = mushaf[unit][number - 1] ?? [];
  return { surah: mushaf.surahs[surah - 1]?.[SPELLING[language]] ?? '', verse };
}
