import { type Language, LANGUAGES } from '@/domain/language';
import { memoize } from '@/domain/memoize';
import type { Country } from '@/domain/places/cities';
import { fold } from '@/domain/text/fold';

function parseCodes(codes: string): ReadonlySet<string> {
  return new Set(codes.trim().split(/\s+/));
}

export const LARGE_MUSLIM_MINORITY = parseCodes(`
  AT AU BE BG BJ CA CD CH CM CY DE DK ES ET FR GB GE GH IL IN IT KE LK ME MK MU MW MZ
  NL NO NP PH RU SE SG TG TH TZ UG US ZA`);

export const ARABIC_SPEAKING = parseCodes(
  'AE BH DZ EG EH IQ JO KW LB LY MA MR OM PS QA SA SD SY TN YE',
);
export const PERSIAN_SPEAKING = parseCodes('AF IR');

/** Arabic-speaking countries whose Latin names follow French spelling. */
export const FRENCH_SPELLING = parseCodes('DZ EH KM LB MA MR TD TN');

export function usesArabicScript(country: string): boolean {
  return ARABIC_SPEAKING.has(country) || PERSIAN_SPEAKING.has(country) || country === 'PK';
}

/** Returns the ISO 15924 code of the country's main script, such as `Latn`. */
export const getMainScript = memoize(
  (country: string): string => new Intl.Locale(`und-${country}`).maximize().script ?? 'Latn',
);

const NICKNAMES: Partial<Record<string, string[]>> = {
  AE: ['UAE', 'Emirates', 'الإمارات', 'امارات'],
  BA: ['Bosnia'],
  CI: ['Ivory Coast'],
  GB: ['UK', 'Britain', 'Great Britain', 'بريطانيا'],
  NL: ['Holland'],
  SA: ['KSA', 'Saudi', 'السعودية'],
  TR: ['Turkey'],
  US: ['USA', 'America', 'United States of America', 'أمريكا'],
};

export function createCountry(code: string, zones: string[]): Country {
  const style = ['PS', 'HK', 'MO'].includes(code) ? 'short' : 'long';
  const getName = (language: string): string =>
    new Intl.DisplayNames([language, 'en'], { type: 'region', style }).of(code) ?? code;
  const names = Object.fromEntries(LANGUAGES.map((language) => [language, getName(language)]));
  const nativeName = getName(new Intl.Locale(`und-${code}`).maximize().language);
  const keys = [code, nativeName, ...Object.values(names), ...(NICKNAMES[code] ?? [])].map(fold);
  return { names: names as Record<Language, string>, keys: [...new Set(keys)].join(' '), zones };
}
