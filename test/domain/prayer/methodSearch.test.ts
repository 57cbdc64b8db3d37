import { searchMethods } from '@/domain/prayer/methodSearch';

const TEXTS = {
  Turkey: 'Diyanet Türkiye, Germany · Fajr at 18°',
  France12: 'France (12°)',
  ParisMosque: 'Grande Mosquée de Paris France',
  UmmAlQura: 'أم القرى السعودية',
};

test.each([
  ['DİYANET', ['Turkey']],
  ['turkiye', ['Turkey']],
  ['turkey', ['Turkey']],
  ['france', ['France12', 'ParisMosque']],
  [' paris,  mosquee ', ['ParisMosque']],
  ['١٢', ['France12']],
  ['ام القري', ['UmmAlQura']],
  ['atlantis', []],
  ['(', []],
])('"%s" finds %j', (query, expected) => {
  expect(searchMethods(Object.keys(TEXTS), query, (id) => TEXTS[id])).toEqual(expected);
});
