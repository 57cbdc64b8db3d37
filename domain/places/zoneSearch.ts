import { memoize } from '../memoize';
import { fold } from '../text/fold';
import { MAX_FIELD_LENGTH, plainText } from '../text/typed';
import type { Zone } from '../time/zone';
import type { Gazetteer } from './cities';
import { searchCities } from './citySearch';
import { namesOfZone, usableZone } from './zoneNames';

export type ZoneFault = 'empty' | 'tooLong' | 'unknownZone';

const MAX_SUGGESTIONS = 4;

/** Each zone is found by its whole name or its last part, old or new. */
const keysIn = memoize((cities: Gazetteer) =>
  [...cities.zones, 'UTC'].map((zone) => ({
    zone,
    keys: namesOfZone(zone).flatMap((name) => [fold(name), fold(name.replace(/.*\//, ''))]),
  })),
);

export function parseZone(cities: Gazetteer, typed: string): { zone: Zone } | ZoneFault {
  if (typed.length > MAX_FIELD_LENGTH) return 'tooLong';
  const text = plainText(typed);
  if (text === '') return 'empty';
  const key = fold(text);
  const listed = keysIn(cities).find(({ keys }) => keys.includes(key))?.zone;
  // Intl also takes abbreviations, but reads BST as Bangladesh and gives EST no summer time.
  const name = listed ?? (text.includes('/') ? text : undefined);
  const zone = name && usableZone(name);
  return zone ? { zone } : 'unknownZone';
}

/** Zones whose name holds the text, then the zones of cities so named. */
export function searchZones(cities: Gazetteer, typed: string): string[] {
  const key = fold(typed.slice(0, MAX_FIELD_LENGTH));
  if (key === '') return [];
  const holding = keysIn(cities).filter(({ keys }) => keys.some((one) => one.includes(key)));
  const starting = holding.filter(({ keys }) => keys.some((one) => one.startsWith(key)));
  const zones = [...starting, ...holding].map(({ zone }) => zone);
  const ofCities = searchCities(cities, typed).map(({ timezone }) => timezone);
  return [...new Set([...zones, ...ofCities])].slice(0, MAX_SUGGESTIONS);
}
