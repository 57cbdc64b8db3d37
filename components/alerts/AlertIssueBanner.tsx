import type { ReactNode } from 'react';
import { useAlertStatus } from '@/hooks/useAlertStatus';
import { IssueBanner } from './IssueBanner';

/** Shows the worst alert issue, and a mute too, so that it can always be ended. */
export function AlertIssueBanner(): ReactNode {
  return useAlertStatus()
    .issues.filter((issue, index) => index === 0 || issue.kind === 'muted')
    .map((issue) => <IssueBanner key={issue.kind} issue={issue} />);
}
