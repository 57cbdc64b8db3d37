import type { ReactNode } from 'react';
import { PRAYERS } from '@/domain/prayer/prayers';
import { useBoard } from '@/hooks/useBoard';
import { Arch } from './Arch';
import { BoardFooter } from './BoardFooter';
import { Dates } from './Dates';
import { PrayerRow } from './PrayerRow';
import { WallClock } from './WallClock';

export function ClockBoard({ width }: { width: number }): ReactNode {
  const board = useBoard();
  return (
    <Arch width={width}>
      <WallClock size={Math.round(width * 0.16)} />
      <Dates board={board} />
      {PRAYERS.map((prayer) => (
        <PrayerRow key={prayer} prayer={prayer} board={board} />
      ))}
      <BoardFooter board={board} />
    </Arch>
  );
}
