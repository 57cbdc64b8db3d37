import { plainText } from './typed';

/** Letters that people type for one another, beyond those that Unicode decomposes. */
const EQUIVALENT_LETTERS = {
  a: 'əаә',
  ae: 'æ',
  b: 'б',
  ch: 'ч',
  d: 'đðд',
  e: 'еэє',
  f: 'ф',
  g: 'гґғ',
  h: 'ħһҳ',
  i: 'ıиі',
  j: 'јҷҗ',
  k: 'кқҡ',
  kh: 'х',
  l: 'łл',
  m: 'м',
  n: 'нң',
  o: 'øоө',
  oe: 'œ',
  p: 'п',
  r: 'р',
  s: 'с',
  sh: 'ш',
  shch: 'щ',
  ss: 'ß',
  t: 'т',
  th: 'þ',
  ts: 'ц',
  u: 'уүұ',
  v: 'в',
  y: 'ы',
  ya: 'я',
  yu: 'ю',
  z: 'з',
  zh: 'ж',
  σ: 'ς',
  ا: 'ٱ',
  ت: 'ٹ',
  د: 'ڈ',
  ر: 'ڑ',
  ك: 'کڪ',
  ن: 'ں',
  ه: 'ةہۃھە',
  ي: 'ىیےې',
} as const;

const PLAIN_LETTERS = new Map(
  Object.entries(EQUIVALENT_LETTERS).flatMap(([plainLetter, letters]) =>
    [...letters].map((letter) => [letter, plainLetter]),
  ),
);

/** All but Latin, Greek, Hebrew, Arabic, Indic, Thai, Hangul, kana and Han letters, and digits. */
const IGNORED_CHARACTERS =
  /[^a-z\dα-ω\u05D0-\u05EA\u0622-\u063F\u0641-\u064A\u0671-\u06D3\u0904-\u0E4E\u1100-\u11FF\u3041-\u9FFF]/g;

/** Returns a search key: no case, accents, vowel marks or spaces, and Cyrillic in Latin letters. */
export function fold(text: string): string {
  return plainText(text)
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^a-z\d]/g, (letter) => PLAIN_LETTERS.get(letter) ?? letter)
    .replace(IGNORED_CHARACTERS, '');
}
