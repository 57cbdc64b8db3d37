import { getShare, getSteps, omitNulls } from '../statistics';
import type { EpochDay } from '../epochDay';
import {
  type DateField,
  type DateReading,
  filterFieldsByRange,
  findDayFields,
  MONTH_RANGE,
  createEpochDay,
  YEAR_RANGE,
} from './dateFields';
import type { GridRow } from './timeGrid';

export interface DateSources {
  rows: readonly GridRow[];
  fields: readonly DateField[];
  currentYear: number;
  /** The year that holds the dates of a table that states none. */
  leapYear: number;
}

type Values = readonly (number | null)[];

/** Some perpetual tables list only every fifth or tenth day. */
const MAX_STEP_DAYS = 10;
const NUMERIC_DATE = /\d+[-./]\d+[-./]\d+/g;
const YEAR = /\b20\d\d\b/g;

/** Ignores a span of two years, a date of printing, and a distant year such as the founding. */
function findHeadingYear({ headings }: GridRow, currentYear: number): number | null {
  if (headings.length === 0) return null;
  const years = new Set(headings.join(' ').replace(NUMERIC_DATE, '').match(YEAR));
  const nearYears = [...years].map(Number).filter((year) => Math.abs(year - currentYear) <= 2);
  return nearYears.length === 1 ? (nearYears[0] ?? null) : null;
}

/**
 * Gives each row the year of the heading above it. Where the rows under one heading run from
 * December into January, the heading's year is that of the middle row.
 */
function readHeadingYears({ rows, currentYear }: DateSources, months: Values): Values | null {
  const headingYears = rows.map((row) => findHeadingYear(row, currentYear));
  if (headingYears[0] === null) return null;

  const sections: { year: number; yearOffsets: number[] }[] = [];
  let yearOffset = 0;
  headingYears.forEach((year, index) => {
    if (year !== null) sections.push({ year, yearOffsets: [] });
    if (months[index - 1] === 12 && months[index] === 1) yearOffset++;
    sections.at(-1)?.yearOffsets.push(yearOffset);
  });
  return sections.flatMap(({ year, yearOffsets }) => {
    const middleOffset = yearOffsets[Math.floor(yearOffsets.length / 2)] ?? 0;
    return yearOffsets.map((offset) => year + offset - middleOffset);
  });
}

/** Reads a four-digit year from any column, or a two-digit year from the day's own cell. */
function readYears(
  fields: readonly DateField[],
  dayField: DateField,
  months: Values,
): Values | null {
  const isBesideDay = (field: DateField): boolean => field.columnIndex === dayField.columnIndex;
  const longYearFields = filterFieldsByRange(fields, YEAR_RANGE);
  const longYearField = longYearFields.find(isBesideDay) ?? longYearFields[0];
  if (longYearField) return longYearField.values;

  const cellFields = filterFieldsByRange(fields.filter(isBesideDay), { min: 0, max: 99 });
  const [shortYearField, ...others] = cellFields.filter(
    (field) => field !== dayField && field.values !== months,
  );
  if (cellFields.length !== 3 || !shortYearField || others.length > 0) return null;
  const { values } = shortYearField;
  const changesYearly = new Set(values).size <= 2 + values.length / 365;
  return changesYearly ? values.map((year) => (year === null ? null : 2000 + year)) : null;
}

/** Combines `dayField` and `months` with whatever year the table states. */
export function combineDates(
  sources: DateSources,
  dayField: DateField,
  months: Values,
): Pick<DateReading, 'days' | 'hasYear'> {
  const years = readYears(sources.fields, dayField, months) ?? readHeadingYears(sources, months);
  const days = dayField.values.map((day, index) => {
    const year = years ? years[index] : sources.leapYear;
    const month = months[index];
    return year && month && day ? createEpochDay(year, month, day) : null;
  });
  return { days, hasYear: years !== null };
}

function areValidDates(days: readonly (EpochDay | null)[]): boolean {
  return getShare(days, (day) => day !== null) >= 0.8;
}

/** Whether nearly all of `days` exist and follow one another, in either direction. */
export function isDateSequence(days: readonly (EpochDay | null)[]): boolean {
  const isNextDay = (step: number): boolean => step !== 0 && Math.abs(step) <= MAX_STEP_DAYS;
  return areValidDates(days) && getShare(getSteps(omitNulls(days)), isNextDay) >= 0.7;
}

/** The range holds lunar and solar Hijri years. */
function hasHijriYear({ fields }: DateSources, dayField: DateField): boolean {
  const cellFields = fields.filter((field) => field.columnIndex === dayField.columnIndex);
  return filterFieldsByRange(cellFields, { min: 1300, max: 1600 }).length > 0;
}

/** Lists each pairing of a day field and a month field whose dates run on. */
export function listWrittenDateReadings(sources: DateSources): DateReading[] {
  const monthFields = filterFieldsByRange(sources.fields, MONTH_RANGE);
  return findDayFields(sources.fields).flatMap((dayField) =>
    monthFields.flatMap((monthField): DateReading[] => {
      if (monthField === dayField) return [];
      const dates = combineDates(sources, dayField, monthField.values);
      const isOneCell = monthField.columnIndex === dayField.columnIndex;
      // A whole date in one cell needs no neighbours, so such rows may come in any order.
      if (!(isOneCell ? areValidDates(dates.days) : isDateSequence(dates.days))) return [];
      if (isOneCell && (monthField.isMonthName || !hasHijriYear(sources, dayField))) {
        return [{ ...dates, monthSource: 'date' }];
      }
      return [{ ...dates, monthSource: monthField.isMonthName ? 'name' : 'number' }];
    }),
  );
}
