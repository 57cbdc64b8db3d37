import { plainText } from './typed';

/** Letters that people type for one another, beyond those that Unicode decomposes. */
const ALIKE = {
  a: 'ə',
  ae: 'æ',
  d: 'đð',
  h: 'ħ',
  i: 'ı',
  l: 'ł',
  o: 'ø',
  oe: 'œ',
  ss: 'ß',
  th: 'þ',
  ا: 'ٱ',
  ت: 'ٹ',
  د: 'ڈ',
  ر: 'ڑ',
  ك: 'کڪ',
  ن: 'ں',
  ه: 'ةہۃھە',
  ي: 'ىیےې',
} as const;

const PLAIN_LETTER = new Map(
  Object.entries(ALIKE).flatMap(([plain, letters]) => [...letters].map((one) => [one, plain])),
);

/** A search key: Latin and Arabic letters and digits, with no case, accents, vowel marks or spaces. */
export function fold(text: string): string {
  return plainText(text)
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^a-z\d]/g, (letter) => PLAIN_LETTER.get(letter) ?? letter)
    .replace(/[^a-z\d\u0622-\u063F\u0641-\u064A\u0671-\u06D3]/g, '');
}
