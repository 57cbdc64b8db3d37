// Approximate matching of names across spellings and scripts. Every `key` is a result of `fold`.

const ARABIC_LETTERS = 'ابپتثجچحخدذرزژسشصضطظعغفڤقكگلمنهوي';
const ARABIC_IN_LATIN =
  'a b p t th j ch h kh d dh r z zh s sh s d t z a gh f v q k g l m n h u i'.split(' ');

/** Unicode gives the scripts from Devanagari to Malayalam one layout, in blocks of this size. */
const INDIC_BLOCK_SIZE = 0x80;
/** By offset in the block, sixteen to a line. */
const INDIC_IN_LATIN = [
  ',n,n,h,,a,a,i,i,u,u,ri,li,e,e,e',
  'ai,o,o,o,au,k,kh,g,gh,n,ch,ch,j,jh,n,t',
  'th,d,dh,n,t,th,d,dh,n,n,p,f,b,bh,m,y',
  'r,r,l,l,l,v,sh,sh,s,h,,,,,a,i',
  'i,u,u,ri,ri,e,e,e,ai,o,o,o,au',
].flatMap((line) => line.split(','));

/** Spellings of one consonant. A letter that is not listed stands for itself. */
const CONSONANT_CLASSES: Partial<Record<string, string>> = {
  tch: 's',
  ch: 's',
  dzh: 'j',
  dj: 'j',
  zh: 'j',
  ph: 'f',
  p: 'b',
  c: 'k',
  g: 'k',
  q: 'k',
  x: 'k',
  z: 'j',
};

/** The letters that romanisations vary most, and that Arabic script partly omits. */
const WEAK_LETTERS = 'aeiouywvh';
const WEAK_LETTER_PATTERN = new RegExp(`[${WEAK_LETTERS}]`, 'g');
const MINOR_EDIT_COST = 0.4;

/** Rewrites Arabic and Indic letters in Latin ones, letter by letter. */
export function romanize(key: string): string {
  return key
    .replace(/[\u0600-\u06FF]/g, (letter) => ARABIC_IN_LATIN[ARABIC_LETTERS.indexOf(letter)] ?? '')
    .replace(
      /[\u0900-\u0D7F]/g,
      (letter) => INDIC_IN_LATIN[letter.charCodeAt(0) % INDIC_BLOCK_SIZE] ?? '',
    );
}

/** Returns the consonants that most spellings of a name share: `mk` for Mecca, Makkah and مكة. */
export function getPhoneticKey(key: string): string {
  return romanize(key)
    .replace(/t?ch|d?zh|dj|ph|[pcgqxz]/g, (spelling) => CONSONANT_CLASSES[spelling] ?? spelling)
    .replace(WEAK_LETTER_PATTERN, '')
    .replace(/(.)\1+/g, '$1');
}

interface Letter {
  text: string;
  soundClass: string;
  /** The cost of inserting or deleting it. */
  gapCost: number;
}

function classifyLetters(key: string): Letter[] {
  return [...romanize(key)].map((text, index, letters) => {
    const isWeak = WEAK_LETTERS.includes(text);
    return {
      text,
      soundClass: isWeak ? '' : (CONSONANT_CLASSES[text] ?? text),
      gapCost: isWeak || text === letters[index - 1] ? MINOR_EDIT_COST : 1,
    };
  });
}

function getSubstitutionCost(from: Letter, to: Letter): number {
  if (from.text === to.text) return 0;
  return from.soundClass === to.soundClass ? MINOR_EDIT_COST : 1;
}

/** Levenshtein distance, with weak, doubled and like-sounding letters at MINOR_EDIT_COST. */
export function getSpellingDistance(fromKey: string, toKey: string): number {
  const toLetters = classifyLetters(toKey);
  let previousRow = [0];
  for (const { gapCost } of toLetters) previousRow.push((previousRow.at(-1) ?? 0) + gapCost);

  for (const from of classifyLetters(fromKey)) {
    const row = [(previousRow[0] ?? 0) + from.gapCost];
    toLetters.forEach((to, column) => {
      const substitution = (previousRow[column] ?? 0) + getSubstitutionCost(from, to);
      const deletion = (previousRow[column + 1] ?? 0) + from.gapCost;
      const insertion = (row[column] ?? 0) + to.gapCost;
      row.push(Math.min(substitution, deletion, insertion));
    });
    previousRow = row;
  }
  return previousRow.at(-1) ?? 0;
}
