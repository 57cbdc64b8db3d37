import { readFileSync } from 'node:fs';
import type { Locality } from '@/domain/places/place';
import { fold } from '@/domain/text/fold';
import type { GeoName } from './geonames';

export interface NamedPlace extends GeoName {
  localNames?: Locality['localNames'];
  /** Spellings that are always searchable, however small the town. */
  otherNames: string[];
}

/** Persian and Urdu keyboards have their own yeh and kaf, and no teh marbuta. */
function inPersianLetters(arabic: string): string {
  return arabic.replace(/[يى]/g, 'ی').replace(/ك/g, 'ک').replace(/ة/g, 'ه').replace(/[أإ]/g, 'ا');
}

/**
 * GeoNames' aliases carry no language tag, so displayNames.csv gives ours. An empty Persian or Urdu
 * cell means the name to its left, in that language's letters.
 */
export function withDisplayNames(geoNames: GeoName[]): NamedPlace[] {
  const places = geoNames.map((place): NamedPlace => ({
    ...place,
    otherNames: place.aliases.slice(0, 1),
  }));
  const [, ...lines] = readFileSync('scripts/cities/displayNames.csv', 'utf8').trim().split('\n');
  for (const line of lines) {
    const [country, listed = '', latin, ar = '', persian, urdu] = line.split(',');
    const place = places.find((one) => one.country === country && fold(one.name) === fold(listed));
    if (!place) throw new Error(`GeoNames has no ${listed} in ${country}`);
    const fa = persian || inPersianLetters(ar);
    place.localNames = { ar, fa, ur: urdu || fa.replace(/ه/g, 'ہ') };
    place.otherNames.push(place.name, ...Object.values(place.localNames));
    place.name = latin || place.name;
  }
  return places;
}
