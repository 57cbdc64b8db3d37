import type { Gazetteer } from '@/domain/places/cities';
import { searchCities } from '@/domain/places/citySearch';
import { describePosition, localityOf } from '@/domain/places/naming';
import type { Locality, Position } from '@/domain/places/place';
import type { Zone } from '@/domain/time/zone';

/** The list weighs 5 MB, so it is loaded only to choose or name a place. */
export async function loadGazetteer(): Promise<Gazetteer> {
  return (await import('@/assets/data/cities.json')).default;
}

export async function namePosition(position: Position, deviceZone?: Zone): Promise<Locality> {
  return describePosition(await loadGazetteer(), position, deviceZone);
}

/** Returns the first search result for `text`. */
export async function findCity(
  text: string,
  deviceZone: Zone = 'UTC',
): Promise<Locality | undefined> {
  const [city] = searchCities(await loadGazetteer(), text);
  return city && localityOf(city, deviceZone);
}
