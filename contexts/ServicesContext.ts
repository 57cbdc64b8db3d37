import { useSyncExternalStore } from 'react';
import type { Settings } from '@/domain/settings';
import type { AppServices } from '@/services/appServices';
import type { RecordName, Records } from '@/services/store/records';
import { requiredContext } from './required';

export const [ServicesContext, useServices] = requiredContext<AppServices>('AppServices');

export function useRecord<Name extends RecordName>(name: Name): Records[Name] {
  const { store } = useServices();
  return useSyncExternalStore(store.subscribe, () => store.get(name));
}

/** Subscribes to one setting, so that a change to another does not re-render the caller. */
export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  const { store } = useServices();
  return useSyncExternalStore(store.subscribe, () => store.get('settings')[key]);
}
