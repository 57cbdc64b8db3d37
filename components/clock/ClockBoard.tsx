import type { ReactNode } from 'react';
import { PRAYERS } from '@/domain/prayer/prayers';
import { usePrayerSchedule } from '@/hooks/usePrayerSchedule';
import { Arch } from './Arch';
import { BoardFooter } from './BoardFooter';
import { Dates } from './Dates';
import { PrayerRow } from './PrayerRow';
import { WallClock } from './WallClock';

export function ClockBoard({ width }: { width: number }): ReactNode {
  const schedule = usePrayerSchedule();
  return (
    <Arch width={width}>
      <WallClock size={Math.round(width * 0.16)} />
      <Dates schedule={schedule} />
      {PRAYERS.map((prayer) => (
        <PrayerRow key={prayer} prayer={prayer} schedule={schedule} />
      ))}
      <BoardFooter schedule={schedule} />
    </Arch>
  );
}
