import { useEffect, useSyncExternalStore } from 'react';
import { useServices, useRecord } from '@/contexts/ServicesContext';
import type { Khatma } from '@/domain/khatma/khatma';

const NAMES = ['khatmaPlans', 'khatmaLogs'] as const;

/** Null until read. These records grow for years, so the app's start does not read them. */
export function useKhatma(): [Khatma | null, (change: (khatma: Khatma) => Khatma) => void] {
  const { store } = useServices();
  const khatma = { khatmaPlans: useRecord('khatmaPlans'), khatmaLogs: useRecord('khatmaLogs') };
  const ready = useSyncExternalStore(store.subscribe, () => NAMES.every(store.isLoaded));
  useEffect(() => void store.load(NAMES), [store]);
  return [
    ready ? khatma : null,
    (change) =>
      void store.set(
        change({ khatmaPlans: store.get('khatmaPlans'), khatmaLogs: store.get('khatmaLogs') }),
      ),
  ];
}
