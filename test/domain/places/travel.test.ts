import { hasTravelled, withDeclined } from '@/domain/places/travel';
import { LONDON, MAKKAH, PARIS } from '@/test/support/localities';

const KM_PER_DEGREE = 111.195;

test.each([
  [24, false],
  [26, true],
])('at %d km from the Place hasTravelled is %s', (distanceKm, expected) => {
  const position = { ...LONDON, lat: LONDON.lat + distanceKm / KM_PER_DEGREE };
  expect(hasTravelled(position, LONDON, [])).toBe(expected);
});

test('a declined position is not offered again', () => {
  expect(hasTravelled(PARIS, LONDON, withDeclined([], PARIS))).toBe(false);
});

test('declining one position does not suppress another', () => {
  expect(hasTravelled(MAKKAH, LONDON, withDeclined([], PARIS))).toBe(true);
});

test('a declined position is stored to two decimals', () => {
  expect(withDeclined([], PARIS)).toEqual([{ lat: 48.86, lng: 2.35 }]);
});
