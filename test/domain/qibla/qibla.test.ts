import { turnBetween } from '@/domain/places/geometry';
import { declinationAt } from '@/domain/qibla/declination';
import { isAligned, qiblaFrom } from '@/domain/qibla/qibla';
import { LONDON, NEW_YORK } from '@/test/support/localities';

test.each([
  [NEW_YORK, 58.48],
  [LONDON, 118.99],
  [{ lat: -33.8688, lng: 151.2093 }, 277.5],
])('the bearing from %j is %d', (position, expected) => {
  expect(qiblaFrom(position).bearing).toBeCloseTo(expected, 1);
});

test('New York is 10,306 km from the Kaaba', () => {
  expect(Math.round(qiblaFrom(NEW_YORK).distanceKm)).toBe(10_306);
});

test.each([
  [21.43, true],
  [21.44, false],
])('at latitude %d on the Kaaba’s meridian atKaaba is %s', (lat, expected) => {
  expect(qiblaFrom({ lat, lng: 39.8262 }).atKaaba).toBe(expected);
});

test.each([
  [3, false, true],
  [5, false, false],
  [5, true, true],
  [-7, true, false],
])('isAligned(%d, %s) is %s', (turn, wasAligned, expected) => {
  expect(isAligned(turn, wasAligned)).toBe(expected);
});

test('a turn across north takes the short direction', () => {
  expect([turnBetween(350, 10), turnBetween(10, 350)]).toEqual([20, -20]);
});

test('the declination in New York is about 12.5° west', () => {
  expect(declinationAt(NEW_YORK, Date.parse('2027-01-07'))).toBeCloseTo(-12.5, 0);
});
