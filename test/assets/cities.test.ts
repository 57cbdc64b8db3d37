import { statSync } from 'node:fs';
import cities from '@/assets/data/cities.json';
import { listCities } from '@/domain/places/cities';
import { usableZone } from '@/domain/places/zoneNames';

const ALL_CITIES = listCities(cities);
const findCity = (name) => ALL_CITIES.find((city) => city.name === name);
const listTowns = (country) => ALL_CITIES.filter((city) => city.country === country);

test('the list has at least 80,000 cities', () => {
  expect(cities.cityCount).toBeGreaterThanOrEqual(80_000);
});

test('the file is at most 4.9 MB, which compiles to 5 MB of bytecode', () => {
  expect(statSync('assets/data/cities.json').size).toBeLessThanOrEqual(4_900_000);
});

test('Intl accepts every time zone', () => {
  expect(cities.zones.filter((zone) => !usableZone(zone))).toEqual([]);
});

test.each([
  ['Quvasoy', 'Asia/Tashkent'],
  ['Ciudad Río Bravo', 'America/Matamoros'],
  ['Coyhaique', 'America/Coyhaique'],
])('%s is in %s, whatever GeoNames says', (name, expected) => {
  expect(findCity(name).timezone).toBe(expected);
});

describe.each(['EG', 'SA', 'DZ', 'MA', 'YE', 'IR', 'AF', 'PK'])('the towns of %s', (country) => {
  test('have a name in Arabic script, all but 10% at most', () => {
    const towns = listTowns(country);
    const translated = towns.filter(
      ({ localNames }) => localNames.ar && localNames.fa && localNames.ur,
    );
    expect(translated.length / towns.length).toBeGreaterThan(0.9);
  });

  test('have no transliteration marks', () => {
    expect(listTowns(country).filter(({ name }) => /[āáīūḩşţḑ‘]/.test(name))).toEqual([]);
  });
});

test.each([
  ['Istanbul', 'tr', 'İstanbul'],
  ['Cairo', 'fr', 'Le Caire'],
  ['Zagazig', 'ar', 'الزقازيق'],
  ['Abbottabad', 'ur', 'ایبٹ آباد'],
  ['Farrashband', 'fa', 'فراشبند'],
])('%s in %s is %s', (name, language, expected) => {
  expect(findCity(name).localNames[language]).toBe(expected);
});
