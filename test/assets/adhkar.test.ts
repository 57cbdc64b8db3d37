import adhkar from '@/assets/data/adhkar.json';
import { citationsIn } from '@/domain/adhkar/citations';

function listFailingIds(isValid) {
  return adhkar.filter((dhikr) => !isValid(dhikr)).map(({ id }) => id);
}

test.each([
  ['morning', 10],
  ['evening', 10],
  ['afterPrayer', 8],
  ['sleep', 6],
  ['waking', 3],
  ['general', 6],
])('category %s has at least %d items', (category, minCount) => {
  expect(adhkar.filter((dhikr) => dhikr.category === category).length).toBeGreaterThanOrEqual(
    minCount,
  );
});

test.each(['general.afterAthan', 'general.breakingFast'])('includes %s', (id) => {
  expect(adhkar.map((dhikr) => dhikr.id)).toContain(id);
});

test('ids are unique', () => {
  expect(new Set(adhkar.map(({ id }) => id)).size).toBe(adhkar.length);
});

test('repeat is an integer from 1 to 100', () => {
  expect(
    listFailingIds(({ repeat }) => Number.isInteger(repeat) && repeat >= 1 && repeat <= 100),
  ).toEqual([]);
});

test('every Arabic word has vowel marks', () => {
  const hasVowelMark = (word) => /[\u064B-\u0652]/.test(word);
  expect(
    listFailingIds(({ arabic }) => arabic.match(/[\p{L}\p{M}]+/gu).every(hasVowelMark)),
  ).toEqual([]);
});

test.each(['en', 'ur', 'fa', 'fr', 'tr', 'id'])('every item has a meaning in %s', (language) => {
  expect(listFailingIds(({ translations }) => translations[language])).toEqual([]);
});

test('every citation names a known book', () => {
  expect(
    listFailingIds(({ source }) => citationsIn(source).length === source.split('; ').length),
  ).toEqual([]);
});

test.each(['ur', 'fa'])('the Prophet’s name carries ﷺ in %s', (language) => {
  expect(listFailingIds(({ translations }) => !/محمد(?! ﷺ)/.test(translations[language]))).toEqual(
    [],
  );
});
