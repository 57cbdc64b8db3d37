import { useSyncExternalStore } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import type { Position } from '@/domain/places/place';

export function useDevicePosition(): Position | null {
  const { positionTracker } = useServices();
  return useSyncExternalStore(positionTracker.subscribe, positionTracker.getPosition);
}
