import { useCore, useRecord } from '@/contexts/CoreContext';
import type { Settings } from '@/domain/settings';

export function useSettings(): [Settings, (changes: Partial<Settings>) => void] {
  const { store } = useCore();
  return [
    useRecord('settings'),
    (changes) => void store.set({ settings: { ...store.get('settings'), ...changes } }),
  ];
}
