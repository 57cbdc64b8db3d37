import { memoize } from '../memoize';
import { addDays, type CivilDate, daysBetween, utcMidnight } from '../time/civilDate';
import { DAY } from '../time/instant';
import { numbersIn } from '../time/zone';
import type { MonthIndex } from './hijri';

const MEAN_MONTH_DAYS = 29.530588;
/** 1 Muharram 1440. */
const EPOCH = { monthIndex: 1440 * 12, date: '2018-09-11' };
/** The years for which Umm al-Qura is defined. */
const YEARS = { min: 1300, max: 1600 };

// Hermes on Android rejects the `calendar` option, but takes the calendar in the locale.
const formatter = new Intl.DateTimeFormat('en-US-u-ca-islamic-umalqura', {
  timeZone: 'UTC',
  year: 'numeric',
  month: 'numeric',
  day: 'numeric',
});

/** Returns the month whose mean start is nearest to `date`, before or after it. */
export function getNearestMonthIndex(date: CivilDate): MonthIndex {
  return EPOCH.monthIndex + Math.round(daysBetween(EPOCH.date, date) / MEAN_MONTH_DAYS);
}

/** Returns null outside `YEARS`, and where Intl ignores the calendar and formats a Gregorian year. */
export const getUmmAlQuraStart = memoize((monthIndex: MonthIndex): CivilDate | null => {
  const meanDaysSinceEpoch = (monthIndex + 0.5 - EPOCH.monthIndex) * MEAN_MONTH_DAYS;
  const midMonth = addDays(EPOCH.date, Math.round(meanDaysSinceEpoch));
  const [, day, year] = numbersIn(formatter.format(utcMidnight(midMonth) + DAY / 2));
  return day && year && year >= YEARS.min && year <= YEARS.max ? addDays(midMonth, 1 - day) : null;
});
