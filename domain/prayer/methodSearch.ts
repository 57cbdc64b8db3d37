import { memoize } from '../memoize';
import { fold } from '../text/fold';
import { getTwilightAngle } from './method';
import { getPublishedMethod, type MethodId } from './methods';
import type { Site } from './site';

/**
 * Returns a filter for the methods that match every word of a query. A word matches part of the id
 * or of the text from `getText`, or the whole Fajr or Isha angle at `site`.
 */
export function createMethodSearch(
  site: Site,
  getText: (id: MethodId) => string,
): (ids: readonly MethodId[], query: string) => MethodId[] {
  const getSearchKey = memoize((id: MethodId) => fold(`${id} ${getText(id)}`));
  const getAngleKey = memoize((angle: number) => fold(String(angle)));

  function hasAngle(id: MethodId, word: string): boolean {
    if (id === 'Custom' || !/^\d+$/.test(word)) return false;
    const { fajr, isha } = getPublishedMethod(id, site);
    return [fajr, isha].some((twilight) => getAngleKey(getTwilightAngle(twilight)) === word);
  }

  return (ids, query) => {
    const words = query.split(/\s+/).map(fold).filter(Boolean);
    if (words.length === 0) return [];
    return ids.filter((id) =>
      words.every((word) => getSearchKey(id).includes(word) || hasAngle(id, word)),
    );
  };
}
