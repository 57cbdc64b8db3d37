const ARABIC_ARTICLE = /^(?:ال|[ae](?:[dlnrstz]|[dst]h|ch)[ -])(?=..)/i;

/** Removes the Arabic article from the start of `name`: Al Khawr, Ech Chlef, الخور. */
export function removeArticle(name: string): string {
  return name.replace(ARABIC_ARTICLE, '');
}
