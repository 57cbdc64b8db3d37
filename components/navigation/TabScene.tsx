import { useNavigationState, useRoute } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { Freeze } from 'react-freeze';
import { ScreenBoundary } from './ScreenBoundary';

/** Suspends rendering while another tab is selected. The tab keeps its state. */
export function TabScene({ children }: PropsWithChildren): ReactNode {
  const { key } = useRoute();
  const isSelected = useNavigationState((state) => state.routes[state.index]?.key === key);
  return (
    <Freeze freeze={!isSelected}>
      <ScreenBoundary>{children}</ScreenBoundary>
    </Freeze>
  );
}
