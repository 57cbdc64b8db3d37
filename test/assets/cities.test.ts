import { statSync } from 'node:fs';
import cities from '@/assets/data/cities.json';
import { usableZone } from '@/domain/places/zoneNames';

test('the list has at least 50,000 cities', () => {
  expect(cities.rows.length).toBeGreaterThanOrEqual(50_000);
});

test('the file is at most 3.5 MB', () => {
  expect(statSync('assets/data/cities.json').size).toBeLessThanOrEqual(3_500_000);
});

test('Intl accepts every time zone', () => {
  expect(cities.zones.filter((zone) => !usableZone(zone))).toEqual([]);
});
