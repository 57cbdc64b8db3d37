import { useSyncExternalStore } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import type { DeviceLocale } from '@/services/device/Device';

/**
 * Returns the device locale's `key`, and reads it again when the app resumes. React Compiler would
 * cache a direct `device.locale()` call during render.
 */
export function useDeviceLocale<Key extends 'zone' | 'firstWeekday'>(key: Key): DeviceLocale[Key] {
  const { device } = useServices();
  return useSyncExternalStore(device.onForegroundChange, () => device.locale()[key]);
}
