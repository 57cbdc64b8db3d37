import type { Gazetteer } from '@/domain/places/cities';
import { describePosition } from '@/domain/places/naming';
import type { Locality, Position } from '@/domain/places/place';
import type { Zone } from '@/domain/time/zone';

/** The list weighs 3 MB, so it is loaded only to choose or name a place. */
export async function loadGazetteer(): Promise<Gazetteer> {
  return (await import('@/assets/data/cities.json')).default;
}

export async function namePosition(position: Position, deviceZone: Zone): Promise<Locality> {
  return describePosition(await loadGazetteer(), position, deviceZone);
}
