export const PRAYER_ICONS = {
  fajr: 'weather-sunset-up',
  sunrise: 'white-balance-sunny',
  dhuhr: 'weather-sunny',
  asr: 'weather-partly-cloudy',
  maghrib: 'weather-sunset-down',
  isha: 'weather-night',
} as const;

export const MODE_ICONS = {
  silent: 'bell-off-outline',
  notify: 'bell-outline',
  athan: 'volume-high',
} as const;

export const CATEGORY_ICONS = {
  morning: 'weather-sunset-up',
  evening: 'weather-sunset-down',
  afterPrayer: 'tasbih',
  sleep: 'bed-outline',
  waking: 'alarm',
  general: 'format-list-bulleted',
} as const;

export const TAB_ICONS = {
  home: 'mosque',
  qibla: 'compass-outline',
  adhkar: 'tasbih',
  calendar: 'calendar-month-outline',
  ramadan: 'moon-waning-crescent',
  khatma: 'book-open-page-variant-outline',
  settings: 'cog-outline',
} as const;
