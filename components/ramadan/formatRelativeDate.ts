import { addDays, type CivilDate } from '@/domain/time/civilDate';
import type { Localization } from '@/locales/localization';

/** Returns "Today, 8 Feb", "Tomorrow, 9 Feb" or "10 Feb". */
export function formatRelativeDate(
  { t, list, shortDate }: Localization,
  date: CivilDate,
  today: CivilDate,
): string {
  return list([
    date === today && t('common.today'),
    date === addDays(today, 1) && t('common.tomorrow'),
    shortDate(date),
  ]);
}
