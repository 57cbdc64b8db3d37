import type { ReactNode } from 'react';
import { BOARD } from '@/constants/palette';
import { SECOND } from '@/domain/time/instant';
import { useNow } from '@/hooks/useNow';
import { LedTime } from './LedTime';

export function WallClock({ size }: { size: number }): ReactNode {
  return <LedTime at={useNow(SECOND)} size={size} color={BOARD.clock} withSeconds />;
}
