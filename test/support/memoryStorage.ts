/** An in-memory KeyValueStorage. Each method is a Jest mock, so that a test can make it reject. */
export function createMemoryStorage(initialEntries = []) {
  const entries = new Map(initialEntries);
  return {
    entries,
    getItem: jest.fn(async (key) => entries.get(key) ?? null),
    getAllKeys: jest.fn(async () => [...entries.keys()]),
    multiSet: jest.fn(async (pairs) => pairs.forEach(([key, value]) => entries.set(key, value))),
    multiRemove: jest.fn(async (keys) => keys.forEach((key) => entries.delete(key))),
  };
}
