import { formatZoneName } from '@/domain/places/zoneNames';

test.each([
  ['America/New_York', 'New York'],
  ['America/Argentina/Buenos_Aires', 'Buenos Aires'],
  ['Asia/Calcutta', 'Kolkata'],
  ['Etc/GMT-3', 'UTC+3'],
  ['Etc/GMT+11', 'UTC−11'],
  ['Etc/GMT+0', 'UTC'],
  ['UTC', 'UTC'],
])('formats %s as %s', (zone, expected) => {
  expect(formatZoneName(zone)).toBe(expected);
});
