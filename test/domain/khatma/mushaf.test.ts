import mushaf from '@/assets/data/quran.json';
import { startOf } from '@/domain/khatma/mushaf';

test.each([
  ['page', 1, 'الفاتحة', 1],
  ['page', 22, 'البقرة', 142],
  ['page', 604, 'الإخلاص', 1],
  ['juz', 3, 'البقرة', 253],
  ['juz', 29, 'الملك', 1],
])('%s %d starts at %s, verse %d', (unit, unitNumber, surah, verse) => {
  expect(startOf(mushaf, unit, unitNumber, 'ar')).toEqual({ surah, verse });
});
