import { HOUR } from '@/domain/time/instant';
import { dateAt, instantAt, offsetAt } from '@/domain/time/zone';

afterEach(() => jest.restoreAllMocks());

test.each([
  ['2027-01-07T00:00Z', 'Asia/Kathmandu', 5.75],
  ['2027-01-07T00:00Z', 'Pacific/Kiritimati', 14],
  ['2027-03-14T06:59:59Z', 'America/Toronto', -5],
  ['2027-03-14T07:00:00Z', 'America/Toronto', -4],
])('the UTC offset at %s in %s is %d hours', (instant, zone, expectedHours) => {
  expect(offsetAt(Date.parse(instant), zone)).toBe(expectedHours * HOUR);
});

test('the date changes at the zone’s midnight', () => {
  const midnight = Date.parse('2027-01-08T00:00+03:00');
  expect([dateAt(midnight - 1, 'Asia/Riyadh'), dateAt(midnight, 'Asia/Riyadh')]).toEqual([
    '2027-01-07',
    '2027-01-08',
  ]);
});

test('a wall time that DST skips moves forward', () => {
  expect(instantAt('2027-03-14', { hour: 2, minute: 30 }, 'America/Toronto')).toBe(
    Date.parse('2027-03-14T03:30-04:00'),
  );
});

test('a wall time that DST repeats resolves to its first occurrence', () => {
  expect(instantAt('2027-11-07', { hour: 1, minute: 30 }, 'America/Toronto')).toBe(
    Date.parse('2027-11-07T01:30-04:00'),
  );
});

test('hour 24, which Android prints at midnight, is read as hour 0', () => {
  const format = (instant) =>
    new Date(instant).toLocaleString('en-US', { timeZone: 'UTC', hourCycle: 'h24' });
  jest.spyOn(Intl, 'DateTimeFormat').mockReturnValue({ format });
  expect(offsetAt(Date.parse('2027-01-07T00:00Z'), 'Africa/Accra')).toBe(0);
});

test('constructs one formatter per zone', () => {
  const constructorSpy = jest.spyOn(Intl, 'DateTimeFormat');
  offsetAt(Date.parse('2027-01-07'), 'Asia/Dubai');
  offsetAt(Date.parse('2027-06-07'), 'Asia/Dubai');
  expect(constructorSpy).toHaveBeenCalledTimes(1);
});
