import { createMethodSearch } from '@/domain/prayer/methodSearch';
import { PARIS } from '@/test/support/localities';

const TEXTS = {
  Turkey: 'Diyanet Türkiye, Germany',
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
  ['18,5°', ['UmmAlQura']],
  ['16', ['Turkey']],
  ['atlantis', []],
  ['(', []],
])('"%s" finds %j', (query, expected) => {
  const searchMethods = createMethodSearch(PARIS, (id) => TEXTS[id]);
  expect(searchMethods(Object.keys(TEXTS), query)).toEqual(expected);
});
