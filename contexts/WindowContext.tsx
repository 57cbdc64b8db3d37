import type { PropsWithChildren, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { usePlatformUi } from './PlatformContext';
import { requiredContext } from './required';

interface WindowMetrics {
  width: number;
  height: number;
  fontScale: number;
}

export const [WindowContext, useWindowMetrics] = requiredContext<WindowMetrics>('WindowMetrics');

export function WindowProvider({ children }: PropsWithChildren): ReactNode {
  const window = useWindowDimensions();
  const fontScale = usePlatformUi().getFontScale(window);
  const { width, height } = window;
  return <WindowContext value={{ width, height, fontScale }}>{children}</WindowContext>;
}
