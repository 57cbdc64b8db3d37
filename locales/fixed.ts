import type { Language } from '@/domain/language';
import type { Prayer } from '@/domain/prayer/prayers';

// Text that reads the same whatever the app's language.

export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  ar: 'العربية',
  ur: 'اردو',
  fa: 'فارسی',
  fr: 'Français',
  tr: 'Türkçe',
  id: 'Bahasa Indonesia',
};

export const ARABIC_ATHAN_NAME = 'الأذان';

export const ARABIC_PRAYER_NAMES: Record<Prayer, string> = {
  fajr: 'الفجر',
  sunrise: 'الشروق',
  dhuhr: 'الظهر',
  asr: 'العصر',
  maghrib: 'المغرب',
  isha: 'العشاء',
};

export const CREDITS = [
  ['astronomy', 'Adhan, Batoul Apps; Astronomy Engine, Don Cross (MIT)'],
  [
    'cities',
    'GeoNames, geonames.org (CC BY 4.0); country-coder (ISC); timezone-boundary-builder, © OpenStreetMap contributors (ODbL)',
  ],
  ['mushaf', 'quran-meta (MIT)'],
  ['declination', 'World Magnetic Model 2025, magvar (MIT)'],
  ['fonts', 'DSEG, keshikan; Scheherazade New, SIL (OFL 1.1)'],
  ['icons', 'Material Design Icons, Pictogrammers (Apache 2.0)'],
] as const;
