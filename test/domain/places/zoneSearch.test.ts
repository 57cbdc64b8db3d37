import cities from '@/assets/data/cities.json';
import { parseZone, searchZones } from '@/domain/places/zoneSearch';

afterEach(() => jest.restoreAllMocks());

test.each([
  ['Europe/London', 'Europe/London'],
  ['europe/london', 'Europe/London'],
  ['london', 'Europe/London'],
  [' new york ', 'America/New_York'],
  ['Asia/Kolkata', 'Asia/Kolkata'],
  ['Asia/Calcutta', 'Asia/Kolkata'],
  ['Etc/GMT+7', 'Etc/GMT+7'],
  ['UTC+3', 'Etc/GMT-3'],
  ['gmt −05:00', 'Etc/GMT+5'],
  ['+5:30', 'Asia/Kolkata'],
  ['India', 'Asia/Kolkata'],
  ['مصر', 'Africa/Cairo'],
])('parses %j as %s', (input, zone) => {
  expect(parseZone(cities, input)).toEqual({ zone });
});

test.each([
  ['Mars/Base', 'unknownZone'],
  ['UTC+15', 'unknownZone'],
  ['Indonesia', 'unknownZone'],
  ['ET', 'unknownZone'],
  ['BST', 'unknownZone'],
  ['', 'empty'],
  ['a'.repeat(101), 'tooLong'],
])('rejects %j as %s', (input, expected) => {
  expect(parseZone(cities, input)).toBe(expected);
});

test('uses the old name of a zone on a device that lacks the new name', () => {
  jest.spyOn(Intl, 'DateTimeFormat').mockImplementation((_, { timeZone }) => {
    if (timeZone === 'Europe/Kyiv') throw new RangeError(`Invalid timeZone ${timeZone}`);
  });
  expect(parseZone(cities, 'kyiv')).toEqual({ zone: 'Europe/Kiev' });
});

test.each([
  ['lond', 'Europe/London'],
  ['Indonesia', 'Asia/Jakarta'],
  ['Manchester', 'Europe/London'],
  ['مكة', 'Asia/Riyadh'],
])('the first suggestion for %j is %s', (input, expected) => {
  expect(searchZones(cities, input)[0]).toBe(expected);
});
