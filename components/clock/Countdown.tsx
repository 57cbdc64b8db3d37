import type { ReactNode } from 'react';
import { type Instant, SECOND } from '@/domain/time/instant';
import { countdownDigits } from '@/domain/time/timeOfDay';
import { useNow } from '@/hooks/useNow';

/** Confines the one-second redraw to its child, which screen readers should not be shown. */
export function Countdown({
  to,
  children,
}: {
  to: Instant;
  children(digits: string): ReactNode;
}): ReactNode {
  return children(countdownDigits(to - useNow(SECOND)));
}
