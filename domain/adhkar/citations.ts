const BOOKS = [
  ["Qur'an", 'quran'],
  ['Bukhari', 'bukhari'],
  ['Muslim', 'muslim'],
  ['Abu Dawud', 'abuDawud'],
  ['Tirmidhi', 'tirmidhi'],
  ["Nasa'i", 'nasai'],
  ['Ibn Majah', 'ibnMajah'],
] as const;

export interface Citation {
  book: (typeof BOOKS)[number][1];
  number: string;
}

export function citationsIn(source: string): Citation[] {
  return source.split('; ').flatMap((citation) =>
    BOOKS.filter(([name]) => citation.startsWith(`${name} `)).map(([name, book]) => ({
      book,
      number: citation.slice(name.length + 1),
    })),
  );
}
