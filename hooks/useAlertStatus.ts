import { useSyncExternalStore } from 'react';
import { useCore } from '@/contexts/CoreContext';
import type { AlertStatus } from '@/services/alerts/alarmSync';

export function useAlertStatus(): AlertStatus | null {
  const { sync } = useCore();
  return useSyncExternalStore(sync.subscribe, sync.status);
}
