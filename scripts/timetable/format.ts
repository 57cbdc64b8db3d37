import { createHijriCalendar } from '@/domain/calendar/hijriCalendar';
import type { HijriDate } from '@/domain/calendar/hijri';
import { createMosque, type MosqueTimes } from '@/domain/mosque/mosque';
import { formatPosition } from '@/domain/places/coordinates';
import { byPrayer, PRAYERS } from '@/domain/prayer/prayers';
import { createTimetable, isEstimated, type PrayerTime } from '@/domain/prayer/timetable';
import { daysBetween, daysFrom, twoDigits } from '@/domain/time/civilDate';
import { clockFace } from '@/domain/time/timeOfDay';
import { dateAt, wallTimeAt, type Zone } from '@/domain/time/zone';
import { formatTable } from '../table';
import type { TimetableOptions } from './options';

/** Returns HH:mm, prefixed by ~ if estimated and suffixed by +1 or -1 if on an adjacent date. */
function formatPrayerTime(time: PrayerTime, zone: Zone): string {
  const prefix = isEstimated(time) ? '~' : '';
  const text = prefix + clockFace(wallTimeAt(time.at, zone), true).digits;
  const dayOffset = daysBetween(time.date, dateAt(time.at, zone));
  if (dayOffset === 0) return text;
  return dayOffset > 0 ? `${text}+${dayOffset}` : `${text}${dayOffset}`;
}

function formatHijriDate(date: HijriDate | null): string | null {
  return date && `${date.year}-${twoDigits(date.month)}-${twoDigits(date.day)}`;
}

function formatMosqueTimes(times: MosqueTimes): string {
  if (times.kind === 'table') return 'imported timetable';
  const { method, asrSchool, customFajrAngle, customIshaAngle } = times.settings;
  const calculation = method === 'Custom' ? `${customFajrAngle}°/${customIshaAngle}°` : method;
  return `matched to ${calculation}, ${asrSchool}`;
}

export function formatTimetable(options: TimetableOptions, mosqueTimes?: MosqueTimes): string {
  const mosque = mosqueTimes && createMosque(mosqueTimes);
  const timetable = createTimetable({ ...options.place, mosque }, options.settings);
  const dates = daysFrom(options.startDate, options.dayCount);
  if (options.json) {
    const calendar = createHijriCalendar(options.place.country, options.settings, []);
    const days = dates.map((date) => ({
      date,
      hijri: formatHijriDate(calendar.getHijriDate(date)),
      ...byPrayer((prayer) => new Date(timetable.day(date)[prayer].at).toISOString()),
    }));
    return JSON.stringify(days, null, 2);
  }

  const { zone, methodId, asrSchool, highLatRule } = timetable;
  const name = options.place.name || formatPosition(options.place);
  const title = [name, zone, methodId, asrSchool, highLatRule];
  if (mosqueTimes) title.push(formatMosqueTimes(mosqueTimes));
  const rows = dates.map((date) => [
    date,
    ...PRAYERS.map((prayer) => formatPrayerTime(timetable.day(date)[prayer], zone)),
  ]);
  return `${title.join(' · ')}\n${formatTable([['date', ...PRAYERS], ...rows])}`;
}
