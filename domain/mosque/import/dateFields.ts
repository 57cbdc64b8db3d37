import type { Range } from '../../range';
import { partsOf } from '../../time/civilDate';
import { DAY } from '../../time/instant';
import { getShare, listRange } from '../statistics';
import { type EpochDay, toCivilDate } from '../epochDay';
import type { TimeGrid } from './timeGrid';
import { createMonthFinder } from './vocabulary';

/** The numbers at one position of a column's cells, or the months that the cells name. */
export interface DateField {
  columnIndex: number;
  isMonthName: boolean;
  /** One for each row of the grid. */
  values: readonly (number | null)[];
}

/** One reading of a grid's dates. */
export interface DateReading {
  /** One for each row of the grid. Null where the row has no valid date. */
  days: readonly (EpochDay | null)[];
  /** If false, `days` lie in a leap year that stands for every year. */
  hasYear: boolean;
  /** What gave the month. `date` and `name` leave no doubt that it is a Gregorian month. */
  monthSource: 'date' | 'name' | 'number' | 'sun' | 'user';
}

export const DAY_RANGE = { min: 1, max: 31 };
export const MONTH_RANGE = { min: 1, max: 12 };
export const YEAR_RANGE = { min: 1970, max: 2150 };

const MAX_NUMBERS_PER_CELL = 8;
/** Excel's serial number for 1970-01-01. */
const EXCEL_EPOCH_SERIAL = 25569;

/** Returns null if the date does not exist. */
export function createEpochDay(year: number, month: number, day: number): EpochDay | null {
  const midnight = Date.UTC(year, month - 1, day);
  const exists = month >= 1 && month <= 12 && day >= 1 && midnight < Date.UTC(year, month, 1);
  return exists && year >= YEAR_RANGE.min && year <= YEAR_RANGE.max ? midnight / DAY : null;
}

/** Also splits 20270105 and an Excel serial date into year, month and day. */
function parseNumbers(cell: string): number[] {
  if (/^[3-6]\d{4}(?:\.0+)?$/.test(cell)) {
    const { year, month, day } = partsOf(toCivilDate(Number(cell) - EXCEL_EPOCH_SERIAL));
    return [year, month, day];
  }
  const digitGroups = /^(\d{4})(\d\d)(\d\d)$/.exec(cell)?.slice(1) ?? cell.match(/\d+/g) ?? [];
  return digitGroups.slice(0, MAX_NUMBERS_PER_CELL).map(Number);
}

export function readDateFields({ rows, columns }: TimeGrid): DateField[] {
  const findMonths = createMonthFinder();
  const columnCount = Math.max(...rows.map((row) => row.cells.length));
  return listRange(0, columnCount - 1)
    .filter((columnIndex) => !columns.some(({ index }) => index === columnIndex))
    .flatMap((columnIndex) => {
      const cells = rows.map((row) => row.cells[columnIndex] ?? '');
      const numbers = cells.map(parseNumbers);
      const positionCount = Math.max(...numbers.map((cellNumbers) => cellNumbers.length));
      const numberFields = listRange(0, positionCount - 1).map((position) => ({
        columnIndex,
        isMonthName: false,
        values: numbers.map((cellNumbers) => cellNumbers[position] ?? null),
      }));
      // The last name counts, because "mar." before a date is the French for Tuesday.
      const months = cells.map((cell) => findMonths(cell).pop() ?? null);
      return [...numberFields, { columnIndex, isMonthName: true, values: months }];
    });
}

/** Returns the fields that nearly every row fills with a value in the range. */
export function filterFieldsByRange(
  fields: readonly DateField[],
  { min, max }: Range,
): DateField[] {
  const isInRange = (value: number | null): boolean =>
    value !== null && value >= min && value <= max;
  return fields.filter(({ values }) => getShare(values, isInRange) >= 0.8);
}

/** Bounds the search, which tries each day field with each month field. */
const MAX_DAY_FIELD_COUNT = 8;

export function findDayFields(fields: readonly DateField[]): DateField[] {
  return filterFieldsByRange(fields, DAY_RANGE)
    .filter(({ isMonthName, values }) => !isMonthName && new Set(values).size >= 3)
    .slice(0, MAX_DAY_FIELD_COUNT);
}
