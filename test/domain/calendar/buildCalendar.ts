import { createHijriCalendar } from '@/domain/calendar/hijriCalendar';
import { DEFAULT_SETTINGS } from '@/domain/settings';

/** Builds the calendar of `country` with the default settings, merged with `settings`. */
export function buildCalendar({ country = 'US', announcements = [], ...settings } = {}) {
  return createHijriCalendar(country, { ...DEFAULT_SETTINGS, ...settings }, announcements);
}
