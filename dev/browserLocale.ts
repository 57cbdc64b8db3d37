import type { DeviceLocale } from '@/services/device/Device';

type LocaleWithWeekInfo = Intl.Locale & { getWeekInfo?(): { firstDay: number } };

/** expo-localization reports neither the hour cycle nor the first weekday in a browser. */
export function readBrowserLocale(): DeviceLocale {
  const timeFormat = new Intl.DateTimeFormat(undefined, { hour: 'numeric' });
  const { hour12, timeZone } = timeFormat.resolvedOptions();
  const locale: LocaleWithWeekInfo = new Intl.Locale(timeFormat.resolvedOptions().locale);
  // `firstDay` runs from 1 (Monday) to 7 (Sunday). Firefox lacks `getWeekInfo`.
  const firstDay = locale.getWeekInfo?.().firstDay ?? 7;
  return {
    languageTags: [...navigator.languages],
    clock24: !hour12,
    firstWeekday: firstDay % 7,
    zone: timeZone,
  };
}
