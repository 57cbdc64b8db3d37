import cities from '@/assets/data/cities.json';
import { describePosition } from '@/domain/places/naming';

test.each([
  [40.7128, -74.006, 'New York'],
  [51.5, -0.12, 'London'],
  [48.8566, 2.3522, 'Paris'],
  [21.4225, 39.8262, 'Makkah'],
  [41.0082, 28.9784, 'Istanbul'],
  [-6.2088, 106.8456, 'Jakarta'],
  [24.8607, 67.0011, 'Karachi'],
  [69.6492, 18.9553, 'Tromsø'],
])('names %d, %d as %s', (lat, lng, expected) => {
  expect(describePosition(cities, { lat, lng }).name).toBe(expected);
});

test('keeps the position’s own coordinates', () => {
  expect(describePosition(cities, { lat: 51.5, lng: -0.12 })).toMatchObject({
    lat: 51.5,
    lng: -0.12,
  });
});

test('the zone hint selects the side of a border', () => {
  const locality = describePosition(cities, { lat: 1.405, lng: 103.902 }, 'Asia/Singapore');
  expect(locality).toMatchObject({ name: 'Singapore', country: 'SG', timezone: 'Asia/Singapore' });
});

test('a zone hint that no nearby city uses is ignored', () => {
  const locality = describePosition(cities, { lat: 41.0082, lng: 28.9784 }, 'America/New_York');
  expect(locality).toMatchObject({ country: 'TR', timezone: 'Europe/Istanbul' });
});

test('far from any city the locality has no name and takes the hinted zone', () => {
  const locality = describePosition(cities, { lat: 30, lng: -45 }, 'Atlantic/Azores');
  expect(locality).toMatchObject({ name: '', country: null, timezone: 'Atlantic/Azores' });
});

test('far from any city and without a hint the zone follows the longitude', () => {
  expect(describePosition(cities, { lat: 30, lng: -45 }).timezone).toBe('Etc/GMT+3');
});

test('finds a city across the antimeridian', () => {
  expect(describePosition(cities, { lat: -16.5, lng: -179.99 }).country).toBe('FJ');
});
