import * as fc from 'fast-check';
import cities from '@/assets/data/cities.json';
import { getCity } from '@/domain/places/cities';
import { searchCities } from '@/domain/places/citySearch';
import { getProminence } from '@/domain/places/prominence';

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

test.each([
  ['jenin', 'Jenin, PS'],
  ['salmiya', 'Salmiya, KW'],
  ['el jadida', 'El Jadida, MA'],
  ['al khor', 'Al Khor, QA'],
  ['kashan', 'Kashan, IR'],
  ['gazipur', 'Gazipur, BD'],
  ['kajang', 'Kajang, MY'],
  ['ilford', 'Ilford, GB'],
  ['nyc', 'New York, US'],
  ['Mekah', 'Makkah, SA'],
  ['bombay', 'Mumbai, IN'],
  ['el mansoura', 'Mansoura, EG'],
  ['qatif', 'Al Qatif, SA'],
  ['bahrain', 'Manama, BH'],
  ['kocaeli', 'İzmit, TR'],
])('finds the name or alias %j', (query, expected) => {
  expect(findFirstCity(query)).toBe(expected);
});

test.each([
  ['ایبٹ آباد', 'Abbottabad, PK'],
  ['قصور', 'Kasur, PK'],
  ['الفاشر', 'El Fasher, SD'],
  ['کاشان', 'Kashan, IR'],
  ['ঢাকা', 'Dhaka, BD'],
  ['Махачкала', 'Makhachkala, RU'],
  ['Тошкент', 'Tashkent, UZ'],
  ['लखनऊ', 'Lucknow, IN'],
  ['乌鲁木齐', 'Urumqi, CN'],
])('finds %s in its own script', (query, expected) => {
  expect(findFirstCity(query)).toBe(expected);
});

test.each([
  ['mirpur azad kashmir', 'Mirpur, PK'],
  ['fujairah, uae', 'Fujairah, AE'],
  ['attock, pakistan', 'Attock City, PK'],
  ['calgary, ab', 'Calgary, CA'],
  ['sydney nsw', 'Sydney, AU'],
  ['paris tx usa', 'Paris, US'],
  ['frankfurt germany', 'Frankfurt am Main, DE'],
  ['طرابلس لبنان', 'Tripoli, LB'],
  ['jakarta selatan', 'Jakarta, ID'],
  ['ilford, london', 'Ilford, GB'],
])('reads %j as a name and an area', (query, expected) => {
  expect(findFirstCity(query)).toBe(expected);
});

test.each([
  ['a wrong letter', 'peshawqr', 'Peshawar, PK'],
  ['a wrong first letter', 'vradford', 'Bradford, GB'],
  ['a missing letter', 'leiester', 'Leicester, GB'],
  ['an extra letter', 'suravbaya', 'Surabaya, ID'],
  ['swapped letters', 'lodnon', 'London, GB'],
  ['a typo that is another city’s alias', 'karchi', 'Karachi, PK'],
  ['a typo before an area', 'birmingam uk', 'Birmingham, GB'],
  ['a wrong Arabic letter', 'الاسكندزية', 'Alexandria, EG'],
  ['other vowels', 'onaiza', 'Unaizah, SA'],
])('finds a city despite %s', (_, query, expected) => {
  expect(findFirstCity(query)).toBe(expected);
});

test('finds by sound a town that has no alias in the script of the query', () => {
  expect(searchCities(cities, 'গাজীপুর').map(({ name }) => name)).toContain('Gazipur');
});

test.each([
  ['tanta', 'Tanta, EG'],
  ['bethlehem', 'Bethlehem, PS'],
])('the city named %j ranks above a larger one with that alias', (query, expected) => {
  expect(findFirstCity(query)).toBe(expected);
});

test('prefix matches are sorted by prominence', () => {
  const scores = searchCities(cities, 'kar').map((city) =>
    getProminence(city.population, city.country),
  );
  expect(scores).toHaveLength(12);
  expect(scores).toEqual([...scores].sort((a, b) => b - a));
});

test('any city is found by its name, region and country', () => {
  fc.assert(
    fc.property(fc.nat(cities.cityCount - 1), (index) => {
      const city = getCity(cities, index);
      const query = `${city.name}, ${city.regionCode ?? ''} ${city.country}`;
      expect(searchCities(cities, query)).toContainEqual(city);
    }),
  );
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
