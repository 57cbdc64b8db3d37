import { useSyncExternalStore } from 'react';
import type { Core } from '@/services/core';
import type { RecordName, Records } from '@/services/store/records';
import { requiredContext } from './required';

export const [CoreContext, useCore] = requiredContext<Core>('Core');

export function useRecord<Name extends RecordName>(name: Name): Records[Name] {
  const { store } = useCore();
  return useSyncExternalStore(store.subscribe, () => store.get(name));
}
