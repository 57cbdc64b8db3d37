import { useMemo } from 'react';
import { usePlace } from '@/contexts/PlaceContext';
import { type AdjacentPrayers, getAdjacentPrayers } from '@/domain/prayer/nextPrayer';
import type { PrayerDay, PrayerTime } from '@/domain/prayer/timetable';
import type { CivilDate } from '@/domain/time/civilDate';
import type { Instant } from '@/domain/time/instant';
import { dateAt } from '@/domain/time/zone';
import { useNow } from './useNow';

export interface PrayerSchedule extends AdjacentPrayers {
  now: Instant;
  today: CivilDate;
  /** The prayer whose time it is. Null from sunrise to Dhuhr. */
  current: PrayerTime | null;
  /** Today's times, except that the next prayer's row shows the time being counted down to. */
  rows: PrayerDay;
}

export function usePrayerSchedule(): PrayerSchedule {
  const { timetable } = usePlace();
  const now = useNow();
  return useMemo(() => {
    const today = dateAt(now, timetable.zone);
    const { previous, next } = getAdjacentPrayers(timetable, now);
    const hasFajrEnded =
      previous.prayer === 'fajr' && now >= timetable.day(previous.date).sunrise.at;
    const current = hasFajrEnded ? null : previous;
    return {
      now,
      today,
      current,
      previous,
      next,
      rows: { ...timetable.day(today), [next.prayer]: next },
    };
  }, [timetable, now]);
}
