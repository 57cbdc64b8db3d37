import type { Language } from '../language';
import type { KhatmaUnit } from './plan';

/** For each page and each juz, the surah and verse that it starts with. */
export interface Mushaf extends Record<KhatmaUnit, number[][]> {
  surahs: Record<Language, string>[];
}

export function getFirstVerse(
  mushaf: Mushaf,
  unit: KhatmaUnit,
  unitNumber: number,
  language: Language,
): { surah: string; verse: number } {
  const [surah = 1, verse = 1] = mushaf[unit][unitNumber - 1] ?? [];
  return { surah: mushaf.surahs[surah - 1]?.[language] ?? '', verse };
}
