// Writes assets/data/quran.json: where each page and juz of the Madinah mushaf starts (quran-meta,
// MIT), and the surah names in each language.
import { readFileSync, writeFileSync } from 'node:fs';
import Papa from 'papaparse';
import { createHafs, type Juz, type Page, type Surah, surahNamesFr } from 'quran-meta';
import type { Mushaf } from '@/domain/khatma/mushaf';
import { TOTAL_UNITS } from '@/domain/khatma/plan';
import type { Language } from '@/domain/language';

type SurahNames = Record<Language, string>;
type CsvRow = { surah: Surah } & Pick<SurahNames, 'en' | 'id' | 'tr'>;

/** Names that quran-meta misspells or that the conversions below get wrong, by surah number. */
const OVERRIDES: Partial<Record<Surah, Partial<SurahNames>>> = {
  3: { fr: 'Âl ’Imrân' },
  20: { ur: 'طٰہٰ' },
  34: { ar: 'سبأ', fa: 'سبأ' },
  36: { ur: 'یٰسین' },
  42: { ar: 'الشورى', ur: 'الشوریٰ' },
  55: { ur: 'الرحمٰن', fa: 'الرحمن' },
  78: { ar: 'النبأ', fa: 'نبأ' },
};

const hafs = createHafs();

function listNumbers(count: number): number[] {
  return Array.from({ length: count }, (_, index) => index + 1);
}

function convertSharedLetters(arabicName: string): string {
  return arabicName.replace(/[أإ]/g, 'ا').replace(/ك/g, 'ک').replace(/ي/g, 'ی');
}

function convertToUrdu(arabicName: string): string {
  return convertSharedLetters(arabicName).replace(/[ةه]/g, 'ہ').replace(/ى/g, 'یٰ');
}

function convertToPersian(arabicName: string): string {
  return convertSharedLetters(arabicName).replace(/^ال/, '').replace(/ة/g, 'ه').replace(/ى/g, 'ی');
}

/** Hyphenates the article, as in Al-Fâtiha. */
function getFrenchName(surah: Surah): string {
  return String(surahNamesFr[surah]?.[0])
    .replace(/'/g, '’')
    .replace(/^(A\w{1,2}) /, '$1-');
}

function getSurahNames({ surah, ...latinNames }: CsvRow): SurahNames {
  const ar = hafs.getSurahMeta(surah).name.replace(/\p{M}/gu, '').trim();
  return {
    ...latinNames,
    ar,
    ur: convertToUrdu(ar),
    fa: convertToPersian(ar),
    fr: getFrenchName(surah),
    ...OVERRIDES[surah],
  };
}

const { data: rows } = Papa.parse<CsvRow>(readFileSync('scripts/surahNames.csv', 'utf8'), {
  header: true,
  dynamicTyping: true,
  skipEmptyLines: true,
});
const mushaf: Mushaf = {
  surahs: rows.map(getSurahNames),
  page: listNumbers(TOTAL_UNITS.page).map((page) => hafs.getPageMeta(page as Page).first),
  juz: listNumbers(TOTAL_UNITS.juz).map((juz) => hafs.getJuzMeta(juz as Juz).first),
};

writeFileSync('assets/data/quran.json', JSON.stringify(mushaf));
