import { useMemo, useState } from 'react';
import { useLocalization } from '@/contexts/LocalizationContext';
import { usePlace } from '@/contexts/PlaceContext';
import { useSetting } from '@/contexts/ServicesContext';
import { AUTOMATIC, type MethodChoice } from '@/domain/prayer/conventions';
import { createMethodSearch } from '@/domain/prayer/methodSearch';
import { groupMethodsByDistance } from '@/domain/prayer/nearbyMethods';

export type MethodListItem = MethodChoice | 'nearby' | 'elsewhere';

/** The picker's headings and rows for `query`. With no match: the two choices that serve anywhere. */
export function useMethodList(query: string): { items: MethodListItem[]; hasMatch: boolean } {
  const { t } = useLocalization();
  const { place } = usePlace();
  // Fixed when the screen opens, so that no row moves under the finger that picks it.
  const [initialChoice] = useState(useSetting('method'));
  const { nearby, elsewhere } = useMemo(() => groupMethodsByDistance(place), [place]);
  const searchMethods = useMemo(
    () =>
      createMethodSearch(
        place,
        (id) => `${t(`methods.${id}`)} ${t(`methodAreas.${id}`, { defaultValue: '' })}`,
      ),
    [place, t],
  );

  if (query.trim() === '') {
    const pinned = elsewhere.filter((id) => id === initialChoice);
    const others = elsewhere.filter((id) => id !== initialChoice);
    return {
      items: [AUTOMATIC, ...pinned, 'nearby', ...nearby, 'elsewhere', ...others],
      hasMatch: true,
    };
  }

  const matches = searchMethods([...nearby, ...elsewhere], query);
  const hasMatch = matches.length > 0;
  return { items: hasMatch ? matches : [AUTOMATIC, 'Custom'], hasMatch };
}
