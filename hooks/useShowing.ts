import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { useCore } from '@/contexts/CoreContext';

/** Whether this screen has focus, with the app in the foreground. */
export function useShowing(): boolean {
  const { device } = useCore();
  const foreground = useSyncExternalStore(device.onForegroundChange, device.isForeground);
  return useIsFocused() && foreground;
}
