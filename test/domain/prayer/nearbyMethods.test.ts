import { METHOD_IDS } from '@/domain/prayer/methods';
import { groupMethodsByDistance } from '@/domain/prayer/nearbyMethods';
import { APIA, LONDON, PARIS } from '@/test/support/localities';

test("the region's method comes first, then the country's", () => {
  expect(groupMethodsByDistance(LONDON).nearby.slice(0, 2)).toEqual(['London', 'Moonsighting']);
});

test("a country's other methods come before its neighbours'", () => {
  expect(groupMethodsByDistance(PARIS).nearby.slice(0, 4)).toEqual([
    'France',
    'France12',
    'ParisMosque',
    'Belgium',
  ]);
});

test('only MWL is nearby far from every publisher', () => {
  expect(groupMethodsByDistance(APIA).nearby).toEqual(['MWL']);
});

test('every method is listed once', () => {
  const { nearby, elsewhere } = groupMethodsByDistance(PARIS);
  expect([...nearby, ...elsewhere].sort()).toEqual([...METHOD_IDS].sort());
});
