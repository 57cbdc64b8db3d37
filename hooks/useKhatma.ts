import { useEffect, useMemo, useSyncExternalStore } from 'react';
import { useRecord, useServices } from '@/contexts/ServicesContext';
import { deriveProgress, type Khatma } from '@/domain/khatma/khatma';

const RECORD_NAMES = ['khatmaPlans', 'khatmaLogs'] as const;

/** Returns null until loaded. These records grow for years, so they are not loaded at startup. */
export function useKhatma(): Khatma | null {
  const { store } = useServices();
  const khatmaPlans = useRecord('khatmaPlans');
  const khatmaLogs = useRecord('khatmaLogs');
  const isLoaded = useSyncExternalStore(store.subscribe, () => RECORD_NAMES.every(store.isLoaded));
  useEffect(() => void store.load(RECORD_NAMES), [store]);
  return useMemo(
    () => (isLoaded ? deriveProgress({ khatmaPlans, khatmaLogs }) : null),
    [isLoaded, khatmaPlans, khatmaLogs],
  );
}
