export const LANGUAGES = ['en', 'ar', 'ur', 'fa', 'fr', 'tr', 'id'] as const;
export type Language = (typeof LANGUAGES)[number];

export type Direction = 'ltr' | 'rtl';

const RIGHT_TO_LEFT: readonly Language[] = ['ar', 'ur', 'fa'];

export function directionOf(language: Language): Direction {
  return RIGHT_TO_LEFT.includes(language) ? 'rtl' : 'ltr';
}

/** The first of the phone's language tags that the app speaks, else English. */
export function preferredLanguage(tags: readonly string[]): Language {
  const spoken = tags.map((tag) => LANGUAGES.find((language) => language === tag.split('-')[0]));
  return spoken.find((language) => language !== undefined) ?? 'en';
}
