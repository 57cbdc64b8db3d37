import mushaf from '@/assets/data/quran.json';
import { getFirstVerse } from '@/domain/khatma/mushaf';

test.each([
  ['page', 1, 'الفاتحة', 1],
  ['page', 22, 'البقرة', 142],
  ['page', 604, 'الإخلاص', 1],
  ['juz', 3, 'البقرة', 253],
  ['juz', 29, 'الملك', 1],
])('%s %d starts at %s, verse %d', (unit, unitNumber, surah, verse) => {
  expect(getFirstVerse(mushaf, unit, unitNumber, 'ar')).toEqual({ surah, verse });
});

test.each([
  ['en', 1, 'Al-Fatihah'],
  ['en', 2, 'Al-Baqarah'],
  ['id', 187, 'At-Taubah'],
  ['fr', 2, 'Al-Baqarah'],
  ['tr', 538, 'Hadîd'],
  ['ar', 582, 'النبأ'],
  ['ur', 2, 'البقرہ'],
  ['fa', 2, 'بقره'],
])('in %s, the surah on page %d is %s', (language, page, expected) => {
  expect(getFirstVerse(mushaf, 'page', page, language).surah).toBe(expected);
});
