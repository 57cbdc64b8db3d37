import { useMemo, useState } from 'react';
import { useLocalization } from '@/contexts/LocalizationContext';
import { usePlace } from '@/contexts/PlaceContext';
import { useSetting } from '@/contexts/ServicesContext';
import { AUTOMATIC, type MethodChoice } from '@/domain/prayer/conventions';
import { searchMethods } from '@/domain/prayer/methodSearch';
import { groupMethodsByDistance } from '@/domain/prayer/nearbyMethods';
import { useChoiceName } from './useChoiceName';
import { useMethodDescription } from './useMethodDescription';

export interface MethodSection {
  key: string;
  title?: string;
  data: MethodChoice[];
}

/** The picker's rows for `query`. With no match, they are the two choices that serve anywhere. */
export function useMethodSections(query: string): { sections: MethodSection[]; hasMatch: boolean } {
  const { t } = useLocalization();
  const { place } = usePlace();
  const getName = useChoiceName('method');
  const describeMethod = useMethodDescription();
  // Fixed when the screen opens, so that no row moves under the finger that picks it.
  const [initialChoice] = useState(useSetting('method'));
  const { nearby, elsewhere } = useMemo(() => groupMethodsByDistance(place), [place]);

  if (query.trim() === '') {
    const pinned = elsewhere.filter((id) => id === initialChoice);
    const others = elsewhere.filter((id) => id !== initialChoice);
    const sections: MethodSection[] = [
      { key: 'top', data: [AUTOMATIC, ...pinned] },
      { key: 'nearby', title: t('calculation.nearby'), data: nearby },
      { key: 'elsewhere', title: t('calculation.elsewhere'), data: others },
    ];
    return { sections, hasMatch: true };
  }

  const matches = searchMethods(
    [...nearby, ...elsewhere],
    query,
    (id) => `${getName(id)} ${describeMethod(id)}`,
  );
  const hasMatch = matches.length > 0;
  return { sections: [{ key: 'top', data: hasMatch ? matches : [AUTOMATIC, 'Custom'] }], hasMatch };
}
