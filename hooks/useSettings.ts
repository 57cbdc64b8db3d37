import { useRecord, useServices } from '@/contexts/ServicesContext';
import type { Settings } from '@/domain/settings';
import { updateSettings } from '@/services/actions/settings';

export function useSettings(): [Settings, (changes: Partial<Settings>) => void] {
  const { store } = useServices();
  return [useRecord('settings'), (changes) => void updateSettings(store, changes)];
}
