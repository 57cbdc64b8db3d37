import { deriveProgress, type Khatma } from '@/domain/khatma/khatma';
import type { KhatmaPlan, KhatmaTerms } from '@/domain/khatma/plan';
import { applyTerms, markDay, removeLastLog, removePlan } from '@/domain/khatma/updates';
import type { CivilDate } from '@/domain/time/civilDate';
import type { Instant } from '@/domain/time/instant';
import type { RecordStore } from '../store/recordStore';

function getKhatma(store: RecordStore): Khatma {
  return deriveProgress({
    khatmaPlans: store.get('khatmaPlans'),
    khatmaLogs: store.get('khatmaLogs'),
  });
}

export function saveKhatmaTerms(
  store: RecordStore,
  terms: KhatmaTerms,
  now: Instant,
): Promise<void> {
  return store.set(applyTerms(getKhatma(store), terms, now));
}

export function markKhatmaDay(store: RecordStore, date: CivilDate): Promise<void> {
  return store.set(markDay(getKhatma(store), date));
}

export function undoLastKhatmaDay(store: RecordStore, plan: KhatmaPlan): Promise<void> {
  return store.set(removeLastLog(getKhatma(store), plan));
}

export function deleteKhatmaPlan(store: RecordStore, planId: number): Promise<void> {
  return store.set(removePlan(getKhatma(store), planId));
}
