import type { ReactNode } from 'react';
import { type DirectedProps, usePlatformUi } from '@/contexts/PlatformContext';

/** Lays its children out in `direction`, whatever the app's language. */
export function Directed(props: DirectedProps): ReactNode {
  const { DirectedView } = usePlatformUi();
  return <DirectedView {...props} />;
}
