import { type PropsWithChildren, type ReactNode, useDeferredValue } from 'react';

/** Mounts `children` after the first frame, in slices that yield to input. For content below the fold. */
export function Deferred({ children }: PropsWithChildren): ReactNode {
  return useDeferredValue(true, false) && children;
}
