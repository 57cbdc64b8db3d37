import { useSyncExternalStore } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import { memoize } from '@/domain/memoize';
import type { Device, DeviceLocale } from '@/services/device/Device';

/** `device.locale()` makes two synchronous native calls, so it runs once for each resume. */
const getLocaleReader = memoize((device: Device): (() => DeviceLocale) => {
  let locale = device.locale();
  device.onForegroundChange(() => {
    locale = device.locale();
  });
  return () => locale;
});

/** Returns the device locale's `key` as of the last resume. */
export function useDeviceLocale<Key extends 'zone' | 'firstWeekday'>(key: Key): DeviceLocale[Key] {
  const { device } = useServices();
  const getLocale = getLocaleReader(device);
  return useSyncExternalStore(device.onForegroundChange, () => getLocale()[key]);
}
