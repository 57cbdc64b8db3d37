import { type CivilDate, utcMidnight } from '../time/civilDate';
import { DAY } from '../time/instant';
import { numbersIn } from '../time/zone';

export interface HijriDate {
  year: number;
  /** 1 to 12. */
  month: number;
  day: number;
}

export const HIJRI_OFFSET = { min: -2, max: 2 } as const;

// Hermes on Android rejects the `calendar` option, but takes the calendar in the locale.
const ummAlQura = new Intl.DateTimeFormat('en-US-u-ca-islamic-umalqura', {
  timeZone: 'UTC',
  year: 'numeric',
  month: 'numeric',
  day: 'numeric',
});

/** Null where the phone ignored the calendar and answered with a Gregorian year. */
export function hijriOf(date: CivilDate, offset: number): HijriDate | null {
  const [month, day, year] = numbersIn(ummAlQura.format(utcMidnight(date) + (offset + 0.5) * DAY));
  return month && day && year && year >= 1300 && year <= 1600 ? { year, month, day } : null;
}
