import * as fc from 'fast-check';
import cities from '@/assets/data/cities.json';
import { searchCities } from '@/domain/places/citySearch';

function findFirstCity(query) {
  const [city] = searchCities(cities, query);
  return `${city?.name}, ${city?.country}`;
}

describe.each([
  ['Makkah, SA', ['Makkah', 'mecca', 'مكة', 'مكه', 'مَكَّة', 'مکہ']],
  ['Madinah, SA', ['madinah', 'Medina', 'المدينة المنورة']],
  ['Istanbul, TR', ['İstanbul', 'istanbul', 'ISTANBUL', 'ıstanbul']],
  ['Lahore, PK', ['Lahore', 'لاہور', 'لاهور']],
  ['São Paulo, BR', ['sao paulo', 'São Paulo', '  SAO   PAULO ']],
  ['London, CA', ['London, Canada', 'london ontario']],
  ['London, GB', ['lond', 'London', 'london uk']],
  ['Tehran, IR', ['تهران', 'طهران']],
])('%s', (expected, queries) => {
  test.each(queries)('is the first result for %j', (query) => {
    expect(findFirstCity(query)).toBe(expected);
  });
});

test('a matching name ranks above a larger city whose alias only shares the prefix', () => {
  const names = searchCities(cities, 'london').map(({ name }) => name);
  expect(names.filter((name) => ['Londontowne', 'Brent'].includes(name))).toEqual([
    'Londontowne',
    'Brent',
  ]);
});

test('prefix matches are sorted by population', () => {
  const populations = searchCities(cities, 'kar').map(({ population }) => population);
  expect(populations).toHaveLength(12);
  expect(populations).toEqual([...populations].sort((a, b) => b - a));
});

test.each(['', '   ', ':', '.*', 'zzzzqq', `London${' '.repeat(100)}`])(
  'returns nothing for %j',
  (query) => {
    expect(searchCities(cities, query)).toEqual([]);
  },
);

test('never throws on arbitrary text', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), (query) => {
      expect(() => searchCities(cities, query)).not.toThrow();
    }),
  );
});
