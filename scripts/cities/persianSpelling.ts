// Reverses the BGN/PCGN romanisation of Persian, in which GeoNames gives most Iranian names.

/** Keys are decomposed (NFD) before use. Short vowels are not written. */
// prettier-ignore
const LETTERS: Record<string, string> = {
  ch: 'چ', gh: 'غ', kh: 'خ', sh: 'ش', zh: 'ژ',
  ā: 'ا', á: 'ی', ī: 'ی', ū: 'و',
  ḩ: 'ح', ş: 'ص', s̄: 'ث', ţ: 'ط', z̧: 'ظ', z̄: 'ذ', ẕ: 'ض', '‘': 'ع', '’': 'ئ',
  b: 'ب', d: 'د', f: 'ف', g: 'گ', h: 'ه', j: 'ج', k: 'ک', l: 'ل', m: 'م', n: 'ن', p: 'پ',
  q: 'ق', r: 'ر', s: 'س', t: 'ت', v: 'و', w: 'و', y: 'ی', z: 'ز',
  a: '', e: '', o: '',
};

const PERSIAN_BY_LATIN = new Map(
  Object.entries(LETTERS).map(([latin, persian]) => [latin.normalize('NFD'), persian]),
);
/** A doubled letter is written once. */
const LATIN_LETTER = new RegExp(`(${[...PERSIAN_BY_LATIN.keys()].join('|')})\\1?`, 'g');

/** Returns undefined if the name has a letter that the system lacks, such as a plain i or u. */
export function spellInPersian(romanizedName: string): string | undefined {
  const persian = romanizedName
    .toLowerCase()
    .replace(/-y?e /g, ' ')
    .replace(/ o[dlnrsz]h? /g, ' ال')
    .replace(/ollāh/g, '\u200Cالله')
    .replace(/(?<=\S)ābād/g, '\u200Cآباد')
    .replace(/(?<!\S)ā/g, 'آ')
    .replace(/(?<!\S)(?=[aeoīū])/g, 'ا')
    .replace(/īy/g, 'y')
    .normalize('NFD')
    .replace(LATIN_LETTER, (_, latin: string) => PERSIAN_BY_LATIN.get(latin) ?? latin)
    .normalize('NFC');
  return /^[\p{sc=Arabic} \u200C]+$/u.test(persian) ? persian : undefined;
}
