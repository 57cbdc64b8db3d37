import { byPrayer, FIVE_PRAYERS, type Prayer, PRAYERS } from '../prayer/prayers';
import { type CivilDate, daysBetween, utcMidnight } from '../time/civilDate';
import { type Instant, MINUTE } from '../time/instant';

/** An imported timetable. It holds UTC times, so a repeating table follows each year's DST. */
export interface MosqueTable {
  kind: 'table';
  /** In a leap year if `repeatsYearly` is true. */
  firstDate: CivilDate;
  repeatsYearly: boolean;
  /** The output of `encodeTableDay` for each day from `firstDate`, concatenated. */
  encodedDays: string;
}

export const TIME_ROLES = ['start', 'congregation'] as const;
export type TimeRole = (typeof TIME_ROLES)[number];

/** One value for each prayer's start and congregation. Null where the table has none. */
export type TableDay<Value> = Record<TimeRole, Record<Prayer, Value | null>>;

const RADIX = 36;
const EMPTY_CELL = '---';
const CELL_LENGTH = EMPTY_CELL.length;
/** Keeps encoded values positive in zones where Fajr precedes UTC midnight. */
const BIAS_MINUTES = 1440;

export const ENCODED_DAY_LENGTH = (PRAYERS.length + FIVE_PRAYERS.length) * CELL_LENGTH;
export const EMPTY_DAY = '-'.repeat(ENCODED_DAY_LENGTH);

/** `day` holds whole minutes from the date's UTC midnight. */
export function encodeTableDay(day: TableDay<number>): string {
  return [
    ...PRAYERS.map((prayer) => day.start[prayer]),
    ...FIVE_PRAYERS.map((prayer) => day.congregation[prayer]),
  ]
    .map((minutes) =>
      minutes === null
        ? EMPTY_CELL
        : (minutes + BIAS_MINUTES).toString(RADIX).padStart(CELL_LENGTH, '0'),
    )
    .join('');
}

function getEncodedDay(table: MosqueTable, date: CivilDate): string {
  const tableDate = table.repeatsYearly ? table.firstDate.slice(0, 4) + date.slice(4) : date;
  const offset = daysBetween(table.firstDate, tableDate) * ENCODED_DAY_LENGTH;
  if (offset < 0 || offset >= table.encodedDays.length) return EMPTY_DAY;
  return table.encodedDays.slice(offset, offset + ENCODED_DAY_LENGTH);
}

export function hasTableDay(table: MosqueTable, date: CivilDate): boolean {
  return getEncodedDay(table, date) !== EMPTY_DAY;
}

export function decodeTableDay(table: MosqueTable, date: CivilDate): TableDay<Instant> {
  const encodedDay = getEncodedDay(table, date);
  const origin = utcMidnight(date) - BIAS_MINUTES * MINUTE;

  function decodeCell(cellIndex: number): Instant | null {
    const cell = encodedDay.slice(cellIndex * CELL_LENGTH, (cellIndex + 1) * CELL_LENGTH);
    return cell === EMPTY_CELL ? null : origin + parseInt(cell, RADIX) * MINUTE;
  }

  return {
    start: byPrayer((_, index) => decodeCell(index)),
    congregation: byPrayer((prayer) =>
      prayer === 'sunrise' ? null : decodeCell(PRAYERS.length + FIVE_PRAYERS.indexOf(prayer)),
    ),
  };
}
