import {
  addDeclinedSpot,
  hasDeviceOffsetChanged,
  hasTravelled,
  isDeclined,
} from '@/domain/places/travel';
import { DAY } from '@/domain/time/instant';
import { LONDON, MAKKAH, moveNorth, PARIS } from '@/test/support/localities';
import { buildPlace } from '@/test/support/records';

const NOW = Date.parse('2027-01-07T10:00Z');

test.each([
  [24, false],
  [26, true],
])('at %d km from the Place hasTravelled is %s', (distanceKm, expected) => {
  expect(hasTravelled([buildPlace(LONDON)], moveNorth(LONDON, distanceKm))).toBe(expected);
});

test('a kept Place is offered when it is nearer than the last GPS fix', () => {
  const home = buildPlace({ ...LONDON, saved: true, active: false });
  const lastFix = buildPlace({ ...moveNorth(LONDON, 30), id: 2, source: 'gps' });
  expect(hasTravelled([home, lastFix], moveNorth(LONDON, 10))).toBe(true);
});

describe('a declined position', () => {
  const spots = addDeclinedSpot([], PARIS, NOW);

  test.each([
    [6, true],
    [7, false],
  ])('after %d days is declined: %s', (dayCount, expected) => {
    expect(isDeclined(spots, PARIS, NOW + dayCount * DAY)).toBe(expected);
  });

  test('does not suppress another', () => {
    expect(isDeclined(spots, MAKKAH, NOW)).toBe(false);
  });

  test('is stored to two decimals', () => {
    expect(spots).toMatchObject([{ lat: 48.86, lng: 2.35 }]);
  });
});

test.each([
  ['stays where Makkah was chosen', 'Europe/London', false],
  ['reaches a zone with the same offset', 'Asia/Qatar', false],
  ['moves to a third offset', 'Asia/Karachi', true],
])(
  'with the Place in Makkah, a device that %s (%s) has changed offset: %s',
  (_, zone, expected) => {
    const place = buildPlace({ ...MAKKAH, deviceZone: 'Europe/London' });
    expect(hasDeviceOffsetChanged(place, zone, NOW)).toBe(expected);
  },
);

test('daylight saving time on the device is not travel', () => {
  const place = buildPlace({ ...MAKKAH, deviceZone: 'Europe/London' });
  expect(hasDeviceOffsetChanged(place, 'Europe/London', NOW + 180 * DAY)).toBe(false);
});
