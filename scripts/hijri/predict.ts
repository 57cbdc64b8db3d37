import { Body, MoonPhase, Observer, SearchRiseSet } from 'astronomy-engine';
import type { MonthIndex } from '@/domain/calendar/hijri';
import { getUmmAlQuraStart } from '@/domain/calendar/ummAlQura';
import type { Range } from '@/domain/range';
import { addDays, type CivilDate, daysBetween, utcMidnight } from '@/domain/time/civilDate';
import { DAY } from '@/domain/time/instant';
import type { SightingRule } from './sightingRules';

/** A month's start depends on the one before, so the series begins this many months early. */
const WARM_UP_MONTH_COUNT = 6;

function requireUmmAlQuraStart(monthIndex: MonthIndex): CivilDate {
  const start = getUmmAlQuraStart(monthIndex);
  if (!start) throw new RangeError(`Intl has no Umm al-Qura date for monthIndex ${monthIndex}`);
  return start;
}

function isSighted({ sites, isVisible }: SightingRule, date: CivilDate): boolean {
  return Object.values(sites).some(([lat, lng]) => {
    const observer = new Observer(lat, lng, 0);
    const meanNoon = new Date(utcMidnight(date) + (0.5 - lng / 360) * DAY);
    const sunset = SearchRiseSet(Body.Sun, observer, -1, meanNoon, 1);
    if (!sunset) throw new RangeError(`No sunset at ${lat}, ${lng} on ${date}`);
    const isAfterConjunction = MoonPhase(sunset) < 180;
    return isAfterConjunction && isVisible(observer, sunset);
  });
}

/**
 * Returns the days by which each of `months` starts after Umm al-Qura. A month has 29 days if the
 * crescent is sighted on its 29th evening, and otherwise 30.
 */
export function predictShifts(rule: SightingRule, months: Range): number[] {
  const firstIndex = months.min - WARM_UP_MONTH_COUNT;
  const shifts: number[] = [];
  let start = requireUmmAlQuraStart(firstIndex);
  for (let monthIndex = firstIndex; monthIndex <= months.max; monthIndex++) {
    shifts.push(daysBetween(requireUmmAlQuraStart(monthIndex), start));
    start = addDays(start, isSighted(rule, addDays(start, 28)) ? 29 : 30);
  }
  return shifts.slice(WARM_UP_MONTH_COUNT);
}
