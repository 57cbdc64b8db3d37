import { type Counts, getCounts, incrementCount, replaceCounts } from '@/domain/adhkar/progress';
import type { Round } from '@/domain/adhkar/round';
import type { CivilDate } from '@/domain/time/civilDate';
import type { RecordStore } from '../store/recordStore';

export function getDhikrCounts(store: RecordStore, round: Round): Counts {
  return getCounts(store.get('dhikrProgress'), round);
}

export function setDhikrCounts(
  store: RecordStore,
  round: Round,
  counts: Counts,
  today: CivilDate,
): Promise<void> {
  return store.set({
    dhikrProgress: replaceCounts(store.get('dhikrProgress'), round, counts, today),
  });
}

export function incrementDhikrCount(
  store: RecordStore,
  round: Round,
  dhikrIndex: number,
  today: CivilDate,
): Promise<void> {
  const counts = incrementCount(round, getDhikrCounts(store, round), dhikrIndex);
  return setDhikrCounts(store, round, counts, today);
}
