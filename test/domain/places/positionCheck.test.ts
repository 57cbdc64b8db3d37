import cities from '@/assets/data/cities.json';
import { checkPosition } from '@/domain/places/positionCheck';

function getWarning(lat, lng, zone, deviceZone = 'UTC') {
  return checkPosition(cities, { lat, lng }, { zone, deviceZone, now: Date.UTC(2027, 0, 8) });
}

test.each([
  [40.7128, 74.006, 'America/New_York', 'lngSign'],
  [40.7128, 74.006, 'Etc/GMT+5', 'lngSign'],
  [33.5731, 7.5898, 'Africa/Casablanca', 'lngSign'],
  [53.48, 2.24, 'Europe/London', 'lngSign'],
  [6.2088, 106.8456, 'Asia/Jakarta', 'latSign'],
  [23.55, 46.63, 'America/Sao_Paulo', 'bothSigns'],
  [67.0011, 24.8607, 'Asia/Karachi', 'swapped'],
  [51.5, -0.12, 'Asia/Tokyo', 'zoneMismatch'],
])('%d, %d in %s gives the warning %s', (lat, lng, zone, expected) => {
  expect(getWarning(lat, lng, zone).cause).toBe(expected);
});

test('a position far from any town is checked against the device’s zone', () => {
  expect(getWarning(40.7128, 74.006, 'Asia/Bishkek', 'America/New_York')).toEqual({
    cause: 'lngSign',
    corrected: { lat: 40.7128, lng: -74.006 },
  });
});

test.each([
  ['a town whose mirror image is in the device’s zone', 51.22, 4.4, 'Europe/Brussels'],
  ['the neighbouring zone', 40.7128, -74.006, 'America/Chicago'],
  ['a zone three hours from the sun', 39.47, 75.99, 'Asia/Shanghai'],
  ['a zone across the date line', -13.83, -171.76, 'Pacific/Apia'],
])('accepts %s', (_, lat, lng, zone) => {
  expect(getWarning(lat, lng, zone, 'Europe/London')).toBeUndefined();
});
