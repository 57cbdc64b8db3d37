import { distanceKm, KM_PER_DEGREE, RADIANS } from '@/domain/places/geometry';
import type { Position } from '@/domain/places/place';

const CELL_DEGREES = 0.25;
const SEARCH_RADII_KM = [1, 15, 50, 200];

const toCell = (degrees: number): number => Math.floor(degrees / CELL_DEGREES);

export interface CountryPosition extends Position {
  country: string;
}

/** A mutable spatial index whose queries stay inside one country. */
export class PositionGrid<Item extends CountryPosition> {
  private readonly cells = new Map<string, Item[]>();

  constructor(items: readonly Item[]) {
    for (const item of items) this.add(item);
  }

  add(item: Item): void {
    const key = `${item.country}${toCell(item.lat)},${toCell(item.lng)}`;
    this.cells.set(key, [...(this.cells.get(key) ?? []), item]);
  }

  /** Returns the items within `radiusKm` of `centre`, nearest first. */
  findWithin(centre: CountryPosition, radiusKm: number): Item[] {
    const { country, lat, lng } = centre;
    const latSpan = radiusKm / KM_PER_DEGREE;
    const lngSpan = latSpan / Math.cos(lat * RADIANS);
    const items: Item[] = [];
    for (let row = toCell(lat - latSpan); row <= toCell(lat + latSpan); row++) {
      for (let column = toCell(lng - lngSpan); column <= toCell(lng + lngSpan); column++) {
        items.push(...(this.cells.get(`${country}${row},${column}`) ?? []));
      }
    }
    return items
      .map((item) => ({ item, km: distanceKm(centre, item) }))
      .filter(({ km }) => km <= radiusKm)
      .sort((a, b) => a.km - b.km)
      .map(({ item }) => item);
  }

  findNearest(centre: CountryPosition, maxKm = Infinity): Item | undefined {
    for (const radiusKm of SEARCH_RADII_KM) {
      const [nearest] = this.findWithin(centre, Math.min(radiusKm, maxKm));
      if (nearest) return nearest;
    }
    return undefined;
  }
}
