import { wrap } from '../../range';
import { listRange } from '../statistics';
import { type DateField, type DateReading, findDayFields, createEpochDay } from './dateFields';
import { createMonthFinder, mentionsRamadan } from './vocabulary';
import { combineDates, type DateSources, isDateSequence } from './writtenDates';

const MONTHS = listRange(1, 12);

/** Returns the month that each row's headings name, or failing that its cells. */
function readNamedMonths({ rows, fields }: DateSources): (number | undefined)[] {
  const findMonths = createMonthFinder();
  const nameFields = fields.filter((field) => field.isMonthName);
  return rows.map(({ headings }, index) => {
    const headingMonth = headings.flatMap((heading) => findMonths(heading).slice(0, 1)).pop();
    return headingMonth ?? nameFields.flatMap(({ values }) => values[index] ?? [])[0];
  });
}

/** A month starts where the day number drops. It is the named one, or else the next. */
function countMonths(
  dayField: DateField,
  firstMonth: number,
  namedMonths: readonly (number | undefined)[] = [],
): number[] {
  let month = firstMonth;
  let previousDay = 0;
  return dayField.values.map((day, index) => {
    const nextDay = dayField.values[index + 1] ?? 0;
    // A drop that the next row undoes is a typing error.
    const startsMonth = day !== null && Math.max(day, nextDay) < previousDay - 14;
    if (startsMonth) month = namedMonths[index] ?? wrap(month, 12) + 1;
    previousDay = day ?? previousDay;
    return month;
  });
}

/** Whether `dayField` may number the days of a Hijri month, which starts on any civil date. */
function mayCountHijriDays({ rows }: DateSources, { values }: DateField): boolean {
  if (values[0] !== 1 || values.length > 30) return false;
  return values.at(-1) === 29 || (rows[0]?.headings.some(mentionsRamadan) ?? false);
}

/** Lists the readings of a table that numbers its days but has no month on each row. */
function listDayNumberReadings(sources: DateSources, dayField: DateField): DateReading[] {
  const readings = MONTHS.map((month): DateReading => {
    return { ...combineDates(sources, dayField, countMonths(dayField, month)), monthSource: 'sun' };
  });
  const namedMonths = readNamedMonths(sources);
  if (namedMonths[0] !== undefined) {
    const months = countMonths(dayField, namedMonths[0], namedMonths);
    readings.push({ ...combineDates(sources, dayField, months), monthSource: 'name' });
  }
  return readings.filter(({ days }) => isDateSequence(days));
}

/** A table with no dates has a reading only if it has one row for each day of a year. */
function listWholeYearReadings({ rows, leapYear }: DateSources): DateReading[] {
  const firstDay = createEpochDay(leapYear, 1, 1) ?? 0;
  const leapDay = createEpochDay(leapYear, 2, 29);
  const days = listRange(firstDay, firstDay + 365).filter(
    (day) => day !== leapDay || rows.length === 366,
  );
  return days.length === rows.length ? [{ days, hasYear: false, monthSource: 'sun' }] : [];
}

export function listImpliedDateReadings(sources: DateSources): DateReading[] {
  const readings = findDayFields(sources.fields)
    .filter((dayField) => !mayCountHijriDays(sources, dayField))
    .flatMap((dayField) => listDayNumberReadings(sources, dayField));
  return readings.length > 0 ? readings : listWholeYearReadings(sources);
}
