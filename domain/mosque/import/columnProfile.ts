import type { Prayer } from '../../prayer/prayers';
import { resolveHalfDay } from '../clockTime';
import { getMedian, getShare, omitNulls } from '../statistics';
import { getSolarEvent } from '../sunReference';
import { type DatedRow, readUtcMinutes } from './datedRows';
import type { TimeColumn } from './timeGrid';
import { getHeaderHint, type HeaderHint } from './vocabulary';

export interface ColumnProfile extends TimeColumn {
  hint: HeaderHint | null;
  /** The fraction of rows that have a time in the column. */
  fillShare: number;
  /** Nearly all of its times are multiples of 5 minutes, as congregation times are. */
  isRounded: boolean;
  /** It states afternoon times, with 24-hour digits or with pm. */
  isAfternoon: boolean;
}

/** Where a day's columns lie. A 12-hour 7:10 is sunrise on one side of noon, Maghrib on the other. */
export interface ColumnOrder {
  noonIndex: number;
  /** 1 if Fajr comes first, -1 if Isha does. */
  direction: number;
}

export function profileColumn(column: TimeColumn, rows: readonly DatedRow[]): ColumnProfile {
  const times = omitNulls(rows.map((row) => row.times[column.index] ?? null));
  return {
    ...column,
    hint: getHeaderHint(column.header),
    fillShare: times.length / rows.length,
    isRounded: getShare(times, (time) => time % 5 === 0) >= 0.75,
    isAfternoon: getShare(times, (time) => time >= 13 * 60) > 0.5,
  };
}

export function isMorningPrayer(prayer: Prayer): boolean {
  return prayer === 'fajr' || prayer === 'sunrise';
}

export function isOnPrayerSide(column: TimeColumn, prayer: Prayer, order: ColumnOrder): boolean {
  if (prayer === 'dhuhr') return true;
  const isBeforeNoon = (column.index - order.noonIndex) * order.direction < 0;
  return isBeforeNoon === isMorningPrayer(prayer);
}

/** Lists the minutes from `from` to `to` in each row that has both. */
export function listGaps(from: TimeColumn, to: TimeColumn, rows: readonly DatedRow[]): number[] {
  const gaps = rows.map(({ times }) => {
    const start = times[from.index] ?? null;
    const end = times[to.index] ?? null;
    return start === null || end === null ? null : resolveHalfDay(end - start, 0);
  });
  return omitNulls(gaps);
}

/** Lists the minutes from the solar event of `prayer` to each of the column's times. */
export function listSunOffsets(
  columnIndex: number,
  prayer: Prayer,
  rows: readonly DatedRow[],
): number[] {
  const offsets = rows.map((row) => {
    const minutes = readUtcMinutes(row, columnIndex, prayer);
    return minutes === null ? null : minutes - getSolarEvent(prayer, row.sun);
  });
  return omitNulls(offsets);
}

/** Whether nearly all of `values` are within rounding error of one another. */
export function isConstant(values: readonly number[]): boolean {
  const median = getMedian(values);
  return getShare(values, (value) => Math.abs(value - median) <= 1) >= 0.8;
}
