import type { Instant } from '@/domain/time/instant';
import type { AlertStatus } from './alarmSync';
import type { AlertChannel } from './AlertAccess';

export type Obstacle =
  { kind: 'permission' | 'sounds' | 'sync' } | { kind: 'channel'; channel: AlertChannel };

/** Each thing known to stop an athan, worst first. */
export function obstaclesIn({ permission, channels, failed }: AlertStatus): Obstacle[] {
  if (permission?.granted === false) return [{ kind: 'permission' }];
  const obstacles: Obstacle[] = channels
    .filter(({ id, sound }) => sound.type !== 'none' && permission?.blockedChannelIds?.includes(id))
    .map((channel) => ({ kind: 'channel', channel }));
  if (permission?.soundsOn === false) obstacles.unshift({ kind: 'sounds' });
  if (failed) obstacles.unshift({ kind: 'sync' });
  return obstacles;
}

/** The last alert that the user asked for. */
export function alertsSetThrough({ permission, pending }: AlertStatus): Instant | undefined {
  if (permission?.granted === false) return undefined;
  return pending?.findLast(({ kind }) => kind !== 'renew' && kind !== 'test')?.fireAt;
}
