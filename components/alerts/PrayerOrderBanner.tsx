import type { ReactNode } from 'react';
import { useLocalization } from '@/contexts/LocalizationContext';
import { usePlace } from '@/contexts/PlaceContext';
import { findOrderConflict } from '@/domain/prayer/orderConflict';
import type { PrayerTime } from '@/domain/prayer/timetable';
import { Banner } from '../ui/Banner';

/** Warns when an adjustment has moved `time` onto or past an adjacent prayer. */
export function PrayerOrderBanner({ time }: { time: PrayerTime }): ReactNode {
  const { t, time: formatTime } = useLocalization();
  const { timetable } = usePlace();
  const conflict = findOrderConflict(timetable, time);
  if (!conflict) return null;
  const { relation, other } = conflict;
  const message = t(`basis.order.${relation}`, {
    prayer: t(`prayers.${other.prayer}`),
    time: formatTime(other.at, timetable.zone),
  });
  return <Banner message={message} />;
}
