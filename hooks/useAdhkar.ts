import ADHKAR from '@/assets/data/adhkar.json';
import { useServices, useRecord } from '@/contexts/ServicesContext';
import type { DhikrCategory, DhikrItem } from '@/domain/adhkar/dhikr';
import { countOf, countOnce, reset } from '@/domain/adhkar/progress';
import { memoize } from '@/domain/memoize';
import { useToday } from './useToday';

const adhkarIn = memoize((category: DhikrCategory) =>
  (ADHKAR as DhikrItem[])
    .filter((dhikr) => dhikr.category === category)
    .sort((a, b) => a.order - b.order),
);

export interface Round {
  adhkar: DhikrItem[];
  /** Those still to finish today. */
  remaining: DhikrItem[];
  countOf(dhikr: DhikrItem): number;
  /** Tells whether the dhikr is now complete. */
  count(dhikr: DhikrItem): boolean;
  reset(): void;
}

export function useAdhkar(category: DhikrCategory): Round {
  const { store } = useServices();
  const progress = useRecord('dhikrProgress');
  const today = useToday();
  const adhkar = adhkarIn(category);
  return {
    adhkar,
    remaining: adhkar.filter((dhikr) => countOf(progress, dhikr, today) < dhikr.repeat),
    countOf: (dhikr) => countOf(progress, dhikr, today),
    count(dhikr) {
      const dhikrProgress = countOnce(store.get('dhikrProgress'), dhikr, today);
      void store.set({ dhikrProgress });
      return countOf(dhikrProgress, dhikr, today) === dhikr.repeat;
    },
    reset: () =>
      void store.set({ dhikrProgress: reset(store.get('dhikrProgress'), adhkar, today) }),
  };
}
