// Hermes stores an ASCII string at one byte a character and reads it in place, so numbers that are
// packed into strings need no parsing when the list loads.

/** The digits run from `#` to `~`, which leaves the space and the newline for separators. */
const ZERO_CHAR_CODE = 35;
const RADIX = 92;

export function encodeInteger(value: number, width: number): string {
  if (!Number.isInteger(value) || value < 0 || value >= RADIX ** width) {
    throw new RangeError(`${value} does not fit in ${width} base-${RADIX} digits`);
  }
  let digits = '';
  for (let rest = value; digits.length < width; rest = Math.floor(rest / RADIX)) {
    digits = String.fromCharCode(ZERO_CHAR_CODE + (rest % RADIX)) + digits;
  }
  return digits;
}

export function decodeInteger(packed: string, offset: number, width: number): number {
  let value = 0;
  for (let index = offset; index < offset + width; index++) {
    value = value * RADIX + packed.charCodeAt(index) - ZERO_CHAR_CODE;
  }
  return value;
}

export const COORDINATE_WIDTH = 3;
const UNITS_PER_DEGREE = 1000;

/** Returns a latitude or longitude as a non-negative integer, precise to about 100 m. */
export function toCoordinateUnits(degrees: number): number {
  return Math.round((degrees + 180) * UNITS_PER_DEGREE);
}

export function toDegrees(units: number): number {
  return (units - 180 * UNITS_PER_DEGREE) / UNITS_PER_DEGREE;
}
