import type { TFunction } from 'i18next';
import type { HijriDate } from '@/domain/calendar/hijri';
import { type Direction, directionOf, type Language } from '@/domain/language';
import { formatPosition } from '@/domain/places/coordinates';
import type { Locality } from '@/domain/places/place';
import { isEstimated, type PrayerTime } from '@/domain/prayer/timetable';
import type { Settings } from '@/domain/settings';
import { type CivilDate, partsOf, twoDigits, weekdayOf } from '@/domain/time/civilDate';
import { type Instant, MINUTE, SECOND } from '@/domain/time/instant';
import { clockFace } from '@/domain/time/timeOfDay';
import { type WallTime, wallTimeAt, type Zone } from '@/domain/time/zone';
import { formatForDisplay, isolateName } from './displayText';
import { createCachedTranslator, loadLanguage } from './i18n';
import type { Messages } from './keys';

/** Urdu names six parts of the day. The other languages repeat their AM and PM. */
const HOURS_PER_DAY_PERIOD = 4;

/** Formats without Intl, which Hermes has only in part. Digits are 0-9 until `formatForDisplay`. */
export interface Localization {
  t: TFunction;
  language: Language;
  clock24: boolean;
  plainNumerals: boolean;
  direction: Direction;
  /** The last step for any text on screen or in a notification: digits and direction marks. */
  formatForDisplay(text: string): string;
  weekdaysShort: string[];
  face(time: WallTime): { digits: string; period: string | null };
  wallTime(time: WallTime): string;
  time(at: Instant, zone: Zone): string;
  /** Marked where it is an estimate. */
  prayerTime(time: PrayerTime, zone: Zone): string;
  /** In hours and minutes, rounded up. */
  duration(ms: number): string;
  /** The two largest units, abbreviated, so that it cannot be read as a time of day. */
  countdown(ms: number): string;
  shortDate(date: CivilDate): string;
  date(date: CivilDate): string;
  fullDate(date: CivilDate): string;
  month(date: CivilDate): string;
  hijri(date: HijriDate): string;
  hijriMonth(date: HijriDate): string;
  number(value: number): string;
  signed(value: number): string;
  /** Keeps signs and slashes in order inside right-to-left text. */
  leftToRight(text: string): string;
  list(parts: readonly (string | false | null | undefined)[]): string;
  /** For a name that the user typed, whose digits and order must not change. */
  isolateName(name: string): string;
  place(place: Locality & { label?: string | null }): string;
}

export async function loadLocalization({
  language,
  clock24,
  plainNumerals,
}: Pick<Settings, 'language' | 'clock24' | 'plainNumerals'>): Promise<Localization> {
  const i18n = await loadLanguage(language);
  const t = createCachedTranslator(i18n);
  const format: Messages['format'] = i18n.getResource(language, 'translation', 'format');
  function formatDayOfMonth(day: number): string {
    return day === 1 ? format.firstDay : String(day);
  }

  const words: Localization = {
    t,
    language,
    clock24,
    plainNumerals,
    direction: directionOf(language),
    formatForDisplay: (text) => formatForDisplay(text, language, plainNumerals),
    weekdaysShort: format.weekdaysShort,
    face(time) {
      const { digits, period } = clockFace(time, clock24);
      const dayPeriod = format.dayPeriods[Math.floor(time.hour / HOURS_PER_DAY_PERIOD)];
      return { digits, period: period && (dayPeriod ?? null) };
    },
    wallTime(time) {
      const { digits, period } = words.face(time);
      return period ? `${digits} ${period}` : digits;
    },
    time: (at, zone) => words.wallTime(wallTimeAt(at, zone)),
    prayerTime: (time, zone) => `${isEstimated(time) ? '≈ ' : ''}${words.time(time.at, zone)}`,
    duration(ms) {
      const total = Math.ceil(ms / MINUTE);
      const [hours, minutes] = [Math.floor(total / 60), total % 60];
      return words.list([
        hours > 0 && t('units.hours', { count: hours }),
        minutes > 0 && t('units.minutes', { count: minutes }),
      ]);
    },
    countdown(ms) {
      const totalSeconds = Math.max(0, Math.ceil(ms / SECOND));
      const hours = Math.floor(totalSeconds / 3600);
      const minutes = Math.floor(totalSeconds / 60) % 60;
      if (hours > 0) return t('units.hoursMinutes', { hours, minutes });
      return t('units.minutesSeconds', { minutes, seconds: twoDigits(totalSeconds % 60) });
    },
    shortDate: (date) =>
      `${formatDayOfMonth(partsOf(date).day)} ${format.monthsShort[partsOf(date).month - 1]}`,
    date: (date) => `${formatDayOfMonth(partsOf(date).day)} ${words.month(date)}`,
    fullDate: (date) =>
      t('format.withWeekday', {
        weekday: format.weekdays[weekdayOf(date)],
        date: words.date(date),
      }),
    month: (date) => `${format.months[partsOf(date).month - 1]} ${partsOf(date).year}`,
    hijri: (date) => `${formatDayOfMonth(date.day)} ${words.hijriMonth(date)}`,
    hijriMonth: ({ month, year }) => `${format.hijriMonths[month - 1]} ${year}`,
    number: (value) => String(value).replace(/\B(?=(\d{3})+$)/g, format.thousands),
    signed: (value) => words.leftToRight(value > 0 ? `+${value}` : String(value).replace('-', '−')),
    leftToRight: (text) => (words.direction === 'rtl' ? `\u2066${text}\u2069` : text),
    list: (parts) => parts.filter(Boolean).join(format.comma),
    isolateName: (name) => isolateName(name, language),
    place(place) {
      const name = place.label ?? place.localNames[language] ?? place.name;
      return name === '' ? words.leftToRight(formatPosition(place)) : words.isolateName(name);
    },
  };
  return words;
}
