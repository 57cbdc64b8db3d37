import { useMemo } from 'react';
import { usePlace } from '@/contexts/PlaceContext';
import { useRecord, useSetting } from '@/contexts/ServicesContext';
import { createHijriCalendar, type HijriCalendar } from '@/domain/calendar/hijriCalendar';

/** Returns the same object until the country, a Hijri setting or an announcement changes. */
export function useHijriCalendar(): HijriCalendar {
  const { country } = usePlace().place;
  const hijriCalendar = useSetting('hijriCalendar');
  const hijriOffset = useSetting('hijriOffset');
  const announcements = useRecord('ramadanAnnouncements');
  return useMemo(
    () => createHijriCalendar(country, { hijriCalendar, hijriOffset }, announcements),
    [country, hijriCalendar, hijriOffset, announcements],
  );
}
