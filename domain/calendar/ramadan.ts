import { addDays, type CivilDate } from '../time/civilDate';
import { getMonthIndex, RAMADAN, SHAWWAL } from './hijri';
import { createHijriCalendar, type HijriCalendar, type Ramadan } from './hijriCalendar';
import { getNearestMonthIndex, getUmmAlQuraStart } from './ummAlQura';

/** Days after the Umm al-Qura start. It covers every country's shift combined with every offset. */
export const START_SHIFT = { min: -3, max: 4 } as const;

const ALARM_OFFER_DAYS = 7;

const ummAlQura = createHijriCalendar(null, { hijriCalendar: 'UmmAlQura', hijriOffset: 0 }, []);

export interface EditableRamadan extends Ramadan {
  ummAlQuraStart: CivilDate;
}

export function isUmmAlQuraRamadan(date: CivilDate): boolean {
  return ummAlQura.isRamadan(date);
}

/**
 * A Ramadan stays editable until mid-Shawwal, so that a wrong answer about its end can be corrected.
 * The year does not depend on `calendar`, so an edit never changes which Ramadan is being edited.
 */
export function getEditableRamadan(
  calendar: HijriCalendar,
  today: CivilDate,
): EditableRamadan | null {
  const year = Math.ceil((getNearestMonthIndex(today) - getMonthIndex(0, SHAWWAL)) / 12);
  const ummAlQuraStart = getUmmAlQuraStart(getMonthIndex(year, RAMADAN));
  if (!ummAlQuraStart) return null;
  const ramadan = calendar.getRamadan(ummAlQuraStart);
  return ramadan && { ...ramadan, ummAlQuraStart };
}

/** Returns the id of that year's offer in the week before Ramadan, and otherwise null. */
export function getAlarmOfferId(calendar: HijriCalendar, today: CivilDate): string | null {
  const nextWeek = calendar.getHijriDate(addDays(today, ALARM_OFFER_DAYS));
  if (nextWeek?.month !== RAMADAN || nextWeek.day > ALARM_OFFER_DAYS) return null;
  return `ramadanAlarms.${nextWeek.year}`;
}
