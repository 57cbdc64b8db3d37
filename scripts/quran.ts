// Writes assets/data/quran.json: where each page and juz of the Madinah mushaf starts (quran-meta, MIT).
import { writeFileSync } from 'node:fs';
import {
  createHafs,
  type Juz,
  type Page,
  type Surah,
  surahNamesEn,
  surahNamesFr,
  surahNamesTr,
} from 'quran-meta';
import type { Mushaf } from '@/domain/khatma/mushaf';
import { TOTAL_UNITS } from '@/domain/khatma/plan';

const SURAHS = 114;

/** Slips in the package's names, by surah number. */
const CORRECTIONS: Partial<Record<number, object>> = {
  40: { en: 'Ghaafir' },
  42: { ar: 'الشورى' },
};

function oneTo(count: number): number[] {
  return Array.from({ length: count }, (_, index) => index + 1);
}

const hafs = createHafs();
const mushaf: Mushaf = {
  surahs: oneTo(SURAHS).map((surah) => ({
    ar: hafs
      .getSurahMeta(surah as Surah)
      .name.replace(/\p{M}/gu, '')
      .trim(),
    en: String(surahNamesEn[surah]?.[0]),
    fr: String(surahNamesFr[surah]?.[0]),
    tr: String(surahNamesTr[surah]?.[0]),
    ...CORRECTIONS[surah],
  })),
  page: oneTo(TOTAL_UNITS.page).map((page) => hafs.getPageMeta(page as Page).first),
  juz: oneTo(TOTAL_UNITS.juz).map((juz) => hafs.getJuzMeta(juz as Juz).first),
};

writeFileSync('assets/data/quran.json', JSON.stringify(mushaf));
