import { useRoute } from '@react-navigation/native';
import { createContext, type PropsWithChildren, type ReactNode, use } from 'react';
import { Freeze } from 'react-freeze';
import { ScreenBoundary } from './ScreenBoundary';

/** The selected route's key. `useNavigationState` misses a tab that is selected through params. */
export const SelectedTabContext = createContext<string | undefined>(undefined);

/** Suspends rendering while another tab is selected. The tab keeps its state. */
export function TabScene({ children }: PropsWithChildren): ReactNode {
  const isSelected = useRoute().key === use(SelectedTabContext);
  return (
    <Freeze freeze={!isSelected}>
      <ScreenBoundary>{children}</ScreenBoundary>
    </Freeze>
  );
}
