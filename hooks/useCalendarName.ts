import { useLocalization } from '@/contexts/LocalizationContext';
import type { HijriCalendar } from '@/domain/calendar/hijriCalendar';

/** Returns a name such as "Pakistan, expected", or "Umm al-Qura" where `country` is null. */
export function useCalendarName(country: HijriCalendar['country']): string {
  const { t } = useLocalization();
  if (!country) return t('calendar.ummAlQura');
  return t('calendar.expectedIn', { country: t(`calendar.countries.${country}`) });
}
