import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { useServices } from '@/contexts/ServicesContext';

/** Whether this screen has focus, with the app in the foreground. */
export function useShowing(): boolean {
  const { device } = useServices();
  const foreground = useSyncExternalStore(device.onForegroundChange, device.isForeground);
  return useIsFocused() && foreground;
}
