import adhkarJson from '@/assets/data/adhkar.json';
import type { DhikrCategory, DhikrItem } from '@/domain/adhkar/dhikr';
import { memoize } from '@/domain/memoize';

export const ADHKAR = adhkarJson as readonly DhikrItem[];

export const listAdhkar = memoize((category: DhikrCategory) =>
  ADHKAR.filter((dhikr) => dhikr.category === category).sort((a, b) => a.order - b.order),
);

export function getDhikr(dhikrId: string): DhikrItem {
  const dhikr = ADHKAR.find(({ id }) => id === dhikrId);
  if (!dhikr) throw new RangeError(`Unknown dhikrId: ${dhikrId}`);
  return dhikr;
}
