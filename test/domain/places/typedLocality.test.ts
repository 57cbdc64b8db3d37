import cities from '@/assets/data/cities.json';
import { createTypedLocality } from '@/domain/places/typedLocality';

const PARIS = { lat: 48.8566, lng: 2.3522 };
const JANUARY = Date.UTC(2027, 0, 8);

test('a typed UTC offset that matches the position’s zone becomes that zone', () => {
  expect(createTypedLocality(cities, PARIS, 'Etc/GMT-1', JANUARY).timezone).toBe('Europe/Paris');
});

test.each(['Etc/GMT-2', 'Africa/Algiers'])('the typed zone %s is kept', (zone) => {
  expect(createTypedLocality(cities, PARIS, zone, JANUARY).timezone).toBe(zone);
});
