type JsonObject = Record<string, unknown>;

export function isJsonObject(value: unknown): value is JsonObject {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** Deep equality, except that the objects in `superset` may have additional keys. */
export function isDeepSubset(subset: unknown, superset: unknown): boolean {
  if (subset === superset) return true;
  if (Array.isArray(subset) && Array.isArray(superset)) {
    return (
      subset.length === superset.length &&
      subset.every((item, index) => isDeepSubset(item, superset[index]))
    );
  }
  if (!isJsonObject(subset) || !isJsonObject(superset)) return false;
  for (const key in subset) {
    if (subset[key] !== superset[key] && !isDeepSubset(subset[key], superset[key])) return false;
  }
  return true;
}
