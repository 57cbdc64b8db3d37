import { FRENCH_SPELLING, getMainScript } from './countries';

const FRENCH_LETTERS = /[àâçéèêëîïôû]/i;

function removeMarks(text: string): string {
  return text.normalize('NFD').replace(/\p{M}/gu, '');
}

/** Removes transliteration marks, which only a country with another script has: Al Maḩallah, Ta‘izz. */
export function simplifyLatinName(name: string, country: string): string {
  if (getMainScript(country) === 'Latn') return name;
  const keepsLetter = (letter: string): boolean =>
    country === 'RS' || (FRENCH_SPELLING.has(country) && FRENCH_LETTERS.test(letter));
  return name
    .replace(/(?<=\p{sc=Latin}),? [\p{sc=Arabic}\p{sc=Cyrillic}].*/u, '')
    .replace(/[^ -~]/gu, (letter) => (keepsLetter(letter) ? letter : removeMarks(letter)))
    .replace(/[‘’ʻʼʾʿ`”]/g, "'")
    .replace(/(?<!\p{L})'+|'+(?!\p{L})/gu, '');
}
