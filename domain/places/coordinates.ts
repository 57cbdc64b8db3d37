import { MAX_FIELD_LENGTH, plainText } from '../text/typed';
import type { Position } from './place';

export type Axis = keyof Position;

export type CoordinateFault =
  | 'empty'
  | 'tooLong'
  | 'notNumber'
  | 'outOfRange'
  /** East or west on a latitude, or north or south on a longitude. */
  | 'wrongAxis'
  /** A sign together with a compass letter that it may or may not cancel. */
  | 'twoSigns';

export const LIMITS = { lat: 90, lng: 180 } as const;

/** In English, French, Turkish, Indonesian and Arabic script. */
const HEMISPHERES = [
  { axis: 'lat', sign: 1, words: 'n north nord k lu شمال' },
  { axis: 'lat', sign: -1, words: 's south sud g ls جنوب' },
  { axis: 'lng', sign: 1, words: 'e east est d bt شرق مشرق' },
  { axis: 'lng', sign: -1, words: 'w west ouest b bb غرب مغرب' },
] as const;

const WORD = '([a-z\\u0621-\\u064A]*)';
const NUMBER = '(\\d+(?:[.,]\\d*)?|[.,]\\d+)';
const SUBDIVISIONS = `(?:° ?(?:${NUMBER} ?' ?(?:${NUMBER} ?(?:"|''))?)?)?`;
const COORDINATE = new RegExp(`^${WORD} ?([+-]?) ?${NUMBER} ?${SUBDIVISIONS} ?${WORD}$`);

function tidy(typed: string): string {
  return plainText(typed.replace(/[º˚]/g, '°'))
    .toLowerCase()
    .replace(/[′‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/\s+/g, ' ');
}

/** Reads decimal degrees, or degrees, minutes and seconds, with a sign or a compass letter. */
export function parseCoordinate(typed: string, axis: Axis): number | CoordinateFault {
  if (typed.length > MAX_FIELD_LENGTH) return 'tooLong';
  const text = tidy(typed);
  if (text === '') return 'empty';
  const match = COORDINATE.exec(text);
  if (!match) return 'notNumber';

  const [, before, sign, , , , after] = match;
  const word = before || after;
  const hemisphere = HEMISPHERES.find(({ words }) => words.split(' ').some((one) => one === word));
  if ((before && after) || (word && !hemisphere)) return 'notNumber';
  if (hemisphere && hemisphere.axis !== axis) return 'wrongAxis';
  if (hemisphere && sign && (sign === '-' || hemisphere.sign < 0)) return 'twoSigns';

  const [degrees = 0, minutes = 0, seconds = 0] = match
    .slice(3, 6)
    .map((part = '0') => Number(part.replace(',', '.')));
  const size = degrees + minutes / 60 + seconds / 3600;
  if (minutes >= 60 || seconds >= 60) return 'notNumber';
  if (size > LIMITS[axis]) return 'outOfRange';
  return size && size * (sign === '-' ? -1 : (hemisphere?.sign ?? 1));
}

/** The two halves of a pasted pair, if it is no single coordinate and can be split in one way only. */
export function splitPair(typed: string): Record<Axis, string> | null {
  if (parseCoordinate(typed, 'lat') !== 'notNumber') return null;
  const text = tidy(typed).replace(/^[([@]|[)\]]$/g, '');
  const pairs = [...text.matchAll(/ ?[,;/] ?| /g)]
    .map(({ 0: gap, index }) => ({
      lat: text.slice(0, index),
      lng: text.slice(index + gap.length),
    }))
    .filter((pair) =>
      [parseCoordinate(pair.lat, 'lat'), parseCoordinate(pair.lng, 'lng')].every(
        (half) => typeof half === 'number' || half === 'outOfRange',
      ),
    );
  return pairs.length === 1 ? (pairs[0] ?? null) : null;
}

/** Four decimals are about 11 m. */
export function formatCoordinate(degrees: number): string {
  return String(Number(degrees.toFixed(4)));
}

export function formatPosition({ lat, lng }: Position): string {
  return `${lat.toFixed(2)}, ${lng.toFixed(2)}`;
}
