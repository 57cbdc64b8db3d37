import { directionOf, type Language } from '@/domain/language';

/** The code point of zero, for the languages that have their own digits. */
const ZERO_CODE_POINTS: Partial<Record<Language, number>> = { ar: 0x660, fa: 0x6f0, ur: 0x6f0 };

const RIGHT_TO_LEFT_MARK = '\u200F';
const DIGIT_OR_VERBATIM_TEXT = /\u2068[^\u2069]*\u2069|\d/g;
const LATIN_BEFORE_ARABIC = /^[^A-Za-z\u0600-\u06FF]*[A-Za-z].*[\u0600-\u06FF]/;

/** Keeps the order and the digits of a name, such as a user's own, inside right-to-left text. */
export function isolateName(name: string, language: Language): string {
  const needsIsolation = directionOf(language) === 'rtl' && /[A-Za-z\d]/.test(name);
  return needsIsolation ? `\u2068${name}\u2069` : name;
}

function localizeDigits(text: string, language: Language): string {
  const zero = ZERO_CODE_POINTS[language];
  if (zero === undefined) return text;
  return text.replace(DIGIT_OR_VERBATIM_TEXT, (match) =>
    match.length === 1 ? String.fromCharCode(zero + Number(match)) : match,
  );
}

export function formatForDisplay(text: string, language: Language, plainNumerals: boolean): string {
  if (directionOf(language) === 'ltr') return text;
  // Android ignores `writingDirection` and takes a line's direction from its first letter.
  const prefix = LATIN_BEFORE_ARABIC.test(text) ? RIGHT_TO_LEFT_MARK : '';
  return prefix + (plainNumerals ? localizeDigits(text, language) : text);
}
