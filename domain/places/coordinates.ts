import { MAX_FIELD_LENGTH, plainText } from '../text/typed';
import type { Position } from './place';

export type Axis = keyof Position;

export type CoordinateFault =
  | 'empty'
  | 'tooLong'
  | 'notNumber'
  /** Two numbers that could be a decimal, degrees and minutes, or a pair: `51, 5` or `51 30`. */
  | 'ambiguous'
  | 'outOfRange'
  /** East or west on a latitude, or north or south on a longitude. */
  | 'wrongAxis'
  /** A sign together with a compass letter that it may or may not cancel. */
  | 'twoSigns';

export const LIMITS = { lat: 90, lng: 180 } as const;

const MAX_LINK_LENGTH = 2000;

/** In English, French, Turkish, Indonesian and Arabic script. */
const HEMISPHERES = [
  { axis: 'lat', sign: 1, pattern: /^(n|north|nord|k|kuzey|lu|utara|شمال[ايی]?)$/ },
  { axis: 'lat', sign: -1, pattern: /^(s|south|sud|g|güney|ls|selatan|جنوب[ايی]?)$/ },
  { axis: 'lng', sign: 1, pattern: /^(e|east|est|d|doğu|bt|timur|م?شرق[ايی]?)$/ },
  { axis: 'lng', sign: -1, pattern: /^(w|west|o|ouest|b|batı|bb|barat|م?غرب[ايی]?)$/ },
] as const;

const WORD = '([a-zğıü\\u0621-\\u064A\\u06CC]*)';
const NUMBER = '(\\d+(?:[.,]\\d*)?|[.,]\\d+)';
const MINUTES = `(?:(?: ?° ?| )${NUMBER}`;
const SECONDS = `(?:(?: ?' ?| )${NUMBER}`;
const UNIT = `(?:[°'"]|'')?`;
const COORDINATE = new RegExp(
  `^${WORD} ?([+-]?) ?${NUMBER}${MINUTES}${SECONDS})?)? ?${UNIT} ?${WORD}$`,
);
const TWO_BARE_NUMBERS = /^[+-]?\d+(?: [0-5]?\d(?:[.,]\d+)?|(?: ,|, | , )\d+)$/;

/** In a Google Maps link `!3d…!4d…` is the pin, and `@` only the centre of the view. */
const LINK_PATTERNS = [
  /!3d(-?[\d.]+)!4d(-?[\d.]+)/,
  /(?:@|geo:|[?&](?:q|query|ll|coordinate)=)(-?[\d.]+)(?:,|%2c)[ +]?(-?[\d.]+)/,
  /#map=\d+\/(-?[\d.]+)\/(-?[\d.]+)/,
];

function normalizeText(typed: string): string {
  return plainText(typed.replace(/[º˚]/g, '°'))
    .toLowerCase()
    .replace(/[′‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/\u064B|\b(?:latitude|longitude|lat|long?|lng)\b\s*[:=]?/g, '')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Reads decimal degrees, or degrees, minutes and seconds, with a sign or a compass letter. */
export function parseCoordinate(typed: string, axis: Axis): number | CoordinateFault {
  if (typed.length > MAX_FIELD_LENGTH) return 'tooLong';
  // Persian writes the decimal point as a slash.
  const text = normalizeText(typed).replace(/(\d)\/(\d)/, '$1.$2');
  if (text === '') return 'empty';
  if (TWO_BARE_NUMBERS.test(text)) return 'ambiguous';
  const match = COORDINATE.exec(text);
  if (!match) return 'notNumber';

  const [, before, sign, , , , after] = match;
  const word = before || after || '';
  const hemisphere = HEMISPHERES.find(({ pattern }) => pattern.test(word));
  if ((before && after) || (word && !hemisphere)) return 'notNumber';

  const parts = match.slice(3, 6).filter((part) => part !== undefined);
  const [degrees = 0, minutes = 0, seconds = 0] = parts.map((part) =>
    Number(part.replace(',', '.')),
  );
  const hasInnerFraction = parts.slice(0, -1).some((part) => /[.,]/.test(part));
  if (hasInnerFraction || minutes >= 60 || seconds >= 60) return 'notNumber';
  if (hemisphere && hemisphere.axis !== axis) return 'wrongAxis';
  if (hemisphere && sign && (sign === '-' || hemisphere.sign < 0)) return 'twoSigns';

  const magnitude = degrees + minutes / 60 + seconds / 3600;
  if (magnitude > LIMITS[axis]) return 'outOfRange';
  const isNegative = sign === '-' || hemisphere?.sign === -1;
  return isNegative && magnitude > 0 ? -magnitude : magnitude;
}

function findPairInLink(link: string): Record<Axis, string> | null {
  for (const pattern of LINK_PATTERNS) {
    const [, lat, lng] = pattern.exec(link) ?? [];
    if (lat && lng) return { lat, lng };
  }
  return null;
}

function isNumeric(text: string, axis: Axis): boolean {
  const result = parseCoordinate(text, axis);
  return typeof result === 'number' || result === 'outOfRange';
}

/** Returns the halves of a map link, or of a text that is no coordinate and splits in one way only. */
export function splitPair(typed: string): Record<Axis, string> | null {
  if (typed.length > MAX_LINK_LENGTH) return null;
  const text = normalizeText(typed).replace(/^[([]|[)\]]$/g, '');
  const linkedPair = findPairInLink(text);
  if (linkedPair) return linkedPair;
  if (parseCoordinate(text, 'lat') !== 'notNumber') return null;

  const pairs = [...text.matchAll(/ ?[,;/] ?| /g)]
    .map(({ 0: separator, index }) => ({
      lat: text.slice(0, index),
      lng: text.slice(index + separator.length),
    }))
    .filter(({ lat, lng }) => isNumeric(lat, 'lat') && isNumeric(lng, 'lng'));
  return pairs.length === 1 ? (pairs[0] ?? null) : null;
}

/** Four decimals are about 11 m. */
export function formatCoordinate(degrees: number): string {
  return String(Number(degrees.toFixed(4)));
}

export function formatPosition({ lat, lng }: Position): string {
  return `${lat.toFixed(2)}, ${lng.toFixed(2)}`;
}
