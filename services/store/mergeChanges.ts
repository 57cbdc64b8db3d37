import { isJsonObject } from './json';

function getItemId(item: unknown): unknown {
  return isJsonObject(item) ? item.id : undefined;
}

function indexById(items: readonly unknown[]): Map<unknown, unknown> {
  const itemsById = new Map<unknown, unknown>();
  for (const item of items) itemsById.set(getItemId(item), item);
  itemsById.delete(undefined);
  return itemsById;
}

function mergeLists(stored: unknown[], parsed: unknown[], updated: unknown[]): unknown[] {
  const storedById = indexById(stored);
  const parsedById = indexById(parsed);
  const merged = updated.map((item) => {
    const id = getItemId(item);
    return mergeChanges(storedById.get(id), parsedById.get(id), item);
  });
  if (stored.length === parsed.length) return merged;

  const updatedById = indexById(updated);
  const unparsedItems = [...storedById]
    .filter(([id]) => !parsedById.has(id) && !updatedById.has(id))
    .map(([, item]) => item);
  return [...merged, ...unparsedItems];
}

/**
 * A three-way merge that applies the difference between `parsed` and `updated` to `stored`. Keys
 * and values that the schema rejected therefore survive. List items are matched by `id`.
 */
export function mergeChanges(stored: unknown, parsed: unknown, updated: unknown): unknown {
  if (stored === undefined) return updated;
  if (updated === parsed) return stored;
  if (Array.isArray(stored) && Array.isArray(parsed) && Array.isArray(updated)) {
    return mergeLists(stored, parsed, updated);
  }
  if (!isJsonObject(stored) || !isJsonObject(parsed) || !isJsonObject(updated)) return updated;

  const unknownEntries = Object.entries(stored).filter(([key]) => !(key in parsed));
  const knownEntries = Object.entries(updated).map(([key, value]) => [
    key,
    mergeChanges(stored[key], parsed[key], value),
  ]);
  return Object.fromEntries([...unknownEntries, ...knownEntries]);
}
