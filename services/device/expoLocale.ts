import { getCalendars, getLocales } from 'expo-localization';
import { usableZone } from '@/domain/places/zoneNames';
import type { DeviceLocale } from './Device';

export function readLocale(): DeviceLocale {
  const { uses24hourClock, firstWeekday, timeZone } = getCalendars()[0];
  return {
    languageTags: getLocales().map(({ languageTag }) => languageTag),
    clock24: uses24hourClock ?? true,
    // The library counts from Sunday as 1.
    firstWeekday: (firstWeekday ?? 1) - 1,
    zone: usableZone(timeZone ?? 'UTC') ?? 'UTC',
  };
}
