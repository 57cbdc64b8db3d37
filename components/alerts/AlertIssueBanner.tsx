import type { ReactNode } from 'react';
import { useAlertStatus } from '@/hooks/useAlertStatus';
import { obstaclesIn } from '@/services/alerts/health';
import { ObstacleBanner } from './ObstacleBanner';

export function AlertIssueBanner(): ReactNode {
  const status = useAlertStatus();
  const obstacle = status && obstaclesIn(status)[0];
  return obstacle && <ObstacleBanner obstacle={obstacle} />;
}
