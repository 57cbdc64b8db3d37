/** Returns the fraction of `items` that pass `predicate`, or 0 if there are none. */
export function getShare<Item>(items: readonly Item[], predicate: (item: Item) => boolean): number {
  return items.length === 0 ? 0 : items.filter(predicate).length / items.length;
}

/** `fraction` is from 0 up to 1, exclusive. Returns 0 if `values` is empty. */
export function getPercentile(values: readonly number[], fraction: number): number {
  return [...values].sort((a, b) => a - b)[Math.floor(values.length * fraction)] ?? 0;
}

export function getMedian(values: readonly number[]): number {
  return getPercentile(values, 0.5);
}

/** Returns the first item with the lowest cost. */
export function findMinimum<Item>(
  items: readonly Item[],
  getCost: (item: Item) => number,
): Item | undefined {
  const costs = items.map(getCost);
  return items[costs.indexOf(Math.min(...costs))];
}

/** Returns up to `count` evenly spaced items, the first and the last among them. */
export function sampleEvenly<Item>(items: readonly Item[], count: number): readonly Item[] {
  if (items.length <= count) return items;
  const step = (items.length - 1) / (count - 1);
  return Array.from({ length: count }, (_, index) => items[Math.round(index * step)] as Item);
}

/** Returns the difference between each value and the one before it. */
export function getSteps(values: readonly number[]): number[] {
  return values.slice(1).map((value, index) => value - (values[index] as number));
}

/** Returns `min`, `min + step` and so on, up to `max`. */
export function listRange(min: number, max: number, step = 1): number[] {
  const length = Math.floor((max - min) / step) + 1;
  return Array.from({ length }, (_, index) => min + index * step);
}

export function omitNulls<Item>(items: readonly (Item | null)[]): Item[] {
  return items.filter((item) => item !== null);
}
