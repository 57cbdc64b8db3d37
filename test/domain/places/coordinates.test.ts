import * as fc from 'fast-check';
import { formatCoordinate, parseCoordinate, splitPair } from '@/domain/places/coordinates';

const coordinateLikeText = fc.string({ unit: fc.constantFrom(...'0159٠۵.,٫-−+°\'" NSEW') });
const anyText = fc.oneof(coordinateLikeText, fc.string({ unit: 'binary' }));

describe('parseCoordinate', () => {
  test.each([
    '-0.12',
    '−0.12',
    '-0,12',
    ' 0.12 W ',
    '0.12°W',
    '-٠٫١٢',
    '-۰.۱۲',
    'w0.12',
    '0,12 BB',
    '0,12° O',
    '-۰/۱۲',
    '0.12 غربًا',
  ])('parses longitude %j as -0.12', (input) => {
    expect(parseCoordinate(input, 'lng')).toBe(-0.12);
  });

  test.each(['33°52′04″S', '-33 52 04', '33 52.067 S', "S 33° 52.067'"])(
    'parses the minutes and seconds of %j',
    (input) => {
      expect(parseCoordinate(input, 'lat')).toBeCloseTo(-33.8678, 4);
    },
  );

  test.each([
    ['lat', '91', 'outOfRange'],
    ['lng', '181', 'outOfRange'],
    ['lat', 'abc', 'notNumber'],
    ['lat', '1e1', 'notNumber'],
    ['lat', '51.5 7', 'notNumber'],
    ['lat', '51, 5', 'ambiguous'],
    ['lat', '51 30', 'ambiguous'],
    ['lat', '', 'empty'],
    ['lat', '51.5 W', 'wrongAxis'],
    ['lng', '-0.12 W', 'twoSigns'],
    ['lat', '1'.repeat(101), 'tooLong'],
  ])('rejects %s %j as %s', (axis, input, expected) => {
    expect(parseCoordinate(input, axis)).toBe(expected);
  });

  test('returns an error code or an in-range number for any text', () => {
    fc.assert(
      fc.property(anyText, (input) => {
        const result = parseCoordinate(input, 'lat');
        expect(typeof result === 'string' || Math.abs(result) <= 90).toBe(true);
      }),
    );
  });

  test('round-trips formatCoordinate', () => {
    fc.assert(
      fc.property(fc.double({ min: -180, max: 180, noNaN: true }), (degrees) => {
        expect(parseCoordinate(formatCoordinate(degrees), 'lng')).toBeCloseTo(degrees, 3);
      }),
    );
  });
});

describe('splitPair', () => {
  test.each([
    '51.5, -0.12',
    '51.5,-0.12',
    '51,5 -0,12',
    '51,5; -0,12',
    '(51.5, -0.12)',
    '51,5° N, 0,12° O',
    '51 30 N 0.12 W',
    'Lat: 51.5, Lng: -0.12',
    '@51.5,-0.12,15z',
    'geo:51.5,-0.12',
    'https://maps.apple.com/?ll=51.5%2C-0.12',
    'https://www.google.com/maps/place/Lambeth/@51.4,-0.2,12z/data=!3m1!4b1!4m6!3m5!1s0x4876046ee0c66e59!8m2!3d51.5!4d-0.12',
    '51.5° N, 0.12° W',
    '٥١٫٥، -٠٫١٢',
  ])('splits %j into 51.5 and -0.12', (input) => {
    const { lat, lng } = splitPair(input);
    expect([parseCoordinate(lat, 'lat'), parseCoordinate(lng, 'lng')]).toEqual([51.5, -0.12]);
  });

  test.each(['51,5', '51, 5', '51 30', '۳۵/۶۸'])(
    'does not split %j, which may be one number',
    (input) => {
      expect(splitPair(input)).toBeNull();
    },
  );

  test('rejects "51,5,12", which splits in two ways', () => {
    expect(splitPair('51,5,12')).toBeNull();
  });

  test('never throws on arbitrary text', () => {
    fc.assert(
      fc.property(anyText, (input) => {
        expect(() => splitPair(input)).not.toThrow();
      }),
    );
  });
});
