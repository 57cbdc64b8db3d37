import { useSyncExternalStore } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import type { AlertStatus } from '@/services/alerts/alarmSync';

export function useAlertStatus(): AlertStatus | null {
  const { sync } = useServices();
  return useSyncExternalStore(sync.subscribe, sync.status);
}
