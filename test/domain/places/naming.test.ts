import cities from '@/assets/data/cities.json';
import { listCities } from '@/domain/places/cities';
import { describePosition } from '@/domain/places/naming';
import { findNearestCity } from '@/domain/places/nearbyCities';

test.each([
  [40.7128, -74.006, 'New York'],
  [51.5, -0.12, 'London'],
  [48.8566, 2.3522, 'Paris'],
  [21.4225, 39.8262, 'Makkah'],
  [41.0082, 28.9784, 'Istanbul'],
  [-6.2088, 106.8456, 'Jakarta'],
  [24.8607, 67.0011, 'Karachi'],
  [69.6492, 18.9553, 'Tromsø'],
  [25.22, 55.42, 'Mirdif'],
  [24.4841, 39.5789, 'Madinah'],
  [29.96, 31.257, 'Cairo'],
  [40.877, 29.235, 'Pendik'],
  [30.013, 31.209, 'Giza'],
  [25.346, 55.42, 'Sharjah'],
  [33.6844, 73.0479, 'Islamabad'],
  [33.5651, 73.0169, 'Rawalpindi'],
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

test.each([
  ['Skardu', 35.2979, 75.6337, 'PK', 'Asia/Karachi'],
  ['Landi Kotal', 34.0988, 71.1411, 'PK', 'Asia/Karachi'],
  ['Taftan', 28.97, 61.59, 'PK', 'Asia/Karachi'],
  ['Kirkenes', 69.727, 30.046, 'NO', 'Europe/Oslo'],
  ['Gilimanuk', -8.165, 114.44, 'ID', 'Asia/Makassar'],
  ['Columbia', 37.1028, -85.3064, 'US', 'America/Chicago'],
])('the border town %s keeps the device’s zone', (name, lat, lng, country, timezone) => {
  expect(describePosition(cities, { lat, lng }, timezone)).toMatchObject({
    name,
    country,
    timezone,
  });
});

test.each([
  ['Gaza', 'Asia/Jerusalem', 31.51, 34.46, 'Asia/Gaza'],
  ['Johor Bahru', 'Asia/Singapore', 1.4655, 103.7578, 'Asia/Kuala_Lumpur'],
  ['Johor Bahru', 'Asia/Singapore', 1.46, 103.77, 'Asia/Kuala_Lumpur'],
  ['Comilla', 'Asia/Kolkata', 23.46, 91.2, 'Asia/Dhaka'],
])('%s keeps its own zone with a device in %s', (name, deviceZone, lat, lng, timezone) => {
  expect(describePosition(cities, { lat, lng }, deviceZone)).toMatchObject({ name, timezone });
});

test('a position takes its own country when the nearest town is across the border', () => {
  const position = { lat: 31.8, lng: 74.5 };
  expect(findNearestCity(cities, position, 40).country).toBe('IN');
  expect(describePosition(cities, position, 'Asia/Kolkata').country).toBe('PK');
});

test('the device’s zone decides between two towns in different zones of one country', () => {
  const position = { lat: 37.22, lng: -85.32 };
  const zones = ['America/Chicago', 'America/New_York'];
  expect(zones.map((zone) => describePosition(cities, position, zone).timezone)).toEqual(zones);
});

test('the centre of each town within 12 km of another zone keeps its country and zone with a device in that zone', () => {
  const borderTowns = listCities(cities).flatMap((city) => {
    const neighbour = findNearestCity(cities, city, 12, (area) => area.timezone !== city.timezone);
    return neighbour ? { city, locality: describePosition(cities, city, neighbour.timezone) } : [];
  });
  expect(borderTowns.length).toBeGreaterThan(1000);
  expect(
    borderTowns.filter(
      ({ city, locality }) =>
        city.country !== locality.country || city.timezone !== locality.timezone,
    ),
  ).toEqual([]);
});

test.each([
  ['al-Aqsa', 31.776, 35.2358, 'PS'],
  ['Laayoune', 27.15, -13.2, 'EH'],
])('%s takes its country from GeoNames, not from the borders', (_, lat, lng, expected) => {
  expect(describePosition(cities, { lat, lng }).country).toBe(expected);
});

test.each([
  ['Bandung', -6.917, 107.619, 714],
  ['Jericho', 31.86, 35.46, 0],
])('a position in %s takes the town’s elevation, at least 0', (_, lat, lng, expected) => {
  expect(describePosition(cities, { lat, lng }).elevation).toBe(expected);
});

test('a position takes the region code of its town', () => {
  expect(describePosition(cities, { lat: 55.8, lng: 49.1 }).regionCode).toBe('73');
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
