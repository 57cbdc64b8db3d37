import { memoize } from '../memoize';
import { fold } from '../text/fold';
import type { MethodId } from './methods';

const getSearchKey = memoize(fold);

/** The methods whose id or text contains every word of `query`, in the order of `ids`. */
export function searchMethods(
  ids: readonly MethodId[],
  query: string,
  getText: (id: MethodId) => string,
): MethodId[] {
  const words = query
    .split(/[\s,،]+/)
    .map(fold)
    .filter(Boolean);
  if (words.length === 0) return [];
  return ids.filter((id) => {
    const key = getSearchKey(`${id} ${getText(id)}`);
    return words.every((word) => key.includes(word));
  });
}
