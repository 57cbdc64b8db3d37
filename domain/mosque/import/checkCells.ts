import { byPrayer, type Prayer, PRAYERS } from '../../prayer/prayers';
import { isPlausibleCongregation, isPlausibleStart } from '../plausibility';
import { getMedian } from '../statistics';
import type { EpochDay } from '../epochDay';
import { getSolarEvent } from '../sunReference';
import type { TableDay, TimeRole } from '../table';
import type { ColumnProfile } from './columnProfile';
import { isSparse } from './congregationColumns';
import { type DatedRow, readUtcMinutes } from './datedRows';

export type CellFault = 'unreadable' | 'farFromSun' | 'farFromAdjacentDays' | 'outOfOrder' | 'row';

export interface CheckedRow {
  row: DatedRow;
  /** Whole minutes from UTC midnight. Null for a cell in `faults`. */
  times: TableDay<number>;
  faults: { role: TimeRole; prayer: Prayer; fault: CellFault }[];
}

interface Point {
  checkedRow: CheckedRow;
  day: EpochDay;
  /** Minutes from the prayer's solar event, which changes slowly from day to day. */
  sunOffset: number;
}

const WINDOW_RADIUS = 3;
const MAX_DEVIATION_MINUTES = 4.5;
/** A row with this many faulty starts is shifted or belongs to another day. */
const MAX_FAULTS_PER_ROW = 3;
/** In a sparse column a blank repeats the time above, until the column seems to have been abandoned. */
const MAX_REPEATED_BLANK_DAYS = 15;

function rejectCell(checked: CheckedRow, role: TimeRole, prayer: Prayer, fault: CellFault): void {
  checked.times[role][prayer] = null;
  checked.faults.push({ role, prayer, fault });
}

/** Maghrib ends the fast, so its seconds round up. */
function readWholeMinutes(row: DatedRow, column: ColumnProfile, prayer: Prayer): number | null {
  const minutes = readUtcMinutes(row, column.index, prayer);
  if (minutes === null) return null;
  return prayer === 'maghrib' ? Math.ceil(minutes) : Math.round(minutes);
}

/** Whether `point` continues the line through `far` and `near`, as steep summer twilight does. */
function continuesTrend(point: Point, near?: Point, far?: Point): boolean {
  if (!near || !far) return false;
  const slope = (near.sunOffset - far.sunOffset) / (near.day - far.day);
  const expected = near.sunOffset + slope * (point.day - near.day);
  return Math.abs(point.sunOffset - expected) <= MAX_DEVIATION_MINUTES;
}

/** A median passes a lasting step, such as a later Isha through Ramadan, but not a spike. */
function isFarFromMedian(point: Point, index: number, points: readonly Point[]): boolean {
  const window = points.slice(Math.max(0, index - WINDOW_RADIUS), index + WINDOW_RADIUS + 1);
  const median = getMedian(window.map(({ sunOffset }) => sunOffset));
  return Math.abs(point.sunOffset - median) > MAX_DEVIATION_MINUTES;
}

function findOutliers(points: readonly Point[]): Set<Point> {
  const outliers = new Set(points.filter(isFarFromMedian));
  for (const sequence of [points, [...points].reverse()]) {
    const accepted: Point[] = [];
    for (const point of sequence) {
      if (outliers.has(point) && !continuesTrend(point, accepted.at(-1), accepted.at(-2))) continue;
      outliers.delete(point);
      accepted.push(point);
    }
  }
  return outliers;
}

function readStarts(
  checkedRows: readonly CheckedRow[],
  prayer: Prayer,
  column: ColumnProfile,
): void {
  // The user may choose a fixed time as the start, such as a Dhuhr at 13:00 all year.
  const isPlausible = column.isRounded ? isPlausibleCongregation : isPlausibleStart;
  // Sunrise and sunset jump where the polar day or night begins, and noon does not.
  const anchor = checkedRows.some(({ row }) => row.sun.isExtreme) ? 'dhuhr' : prayer;
  const points: Point[] = [];
  for (const checkedRow of checkedRows) {
    const { day, sun } = checkedRow.row;
    const minutes = readWholeMinutes(checkedRow.row, column, prayer);
    if (minutes === null) {
      rejectCell(checkedRow, 'start', prayer, 'unreadable');
    } else if (isPlausible(minutes, prayer, sun)) {
      checkedRow.times.start[prayer] = minutes;
      points.push({ checkedRow, day, sunOffset: minutes - getSolarEvent(anchor, sun) });
    } else {
      rejectCell(checkedRow, 'start', prayer, 'farFromSun');
    }
  }
  for (const { checkedRow } of findOutliers(points)) {
    rejectCell(checkedRow, 'start', prayer, 'farFromAdjacentDays');
  }
}

function checkRowStarts(checkedRow: CheckedRow): void {
  const { start } = checkedRow.times;
  const isFaulty =
    checkedRow.faults.filter(({ fault }) => fault !== 'unreadable').length >= MAX_FAULTS_PER_ROW;
  let previous = -Infinity;
  for (const prayer of PRAYERS) {
    const minutes = start[prayer];
    if (minutes === null) continue;
    if (isFaulty) rejectCell(checkedRow, 'start', prayer, 'row');
    else if (minutes <= previous) rejectCell(checkedRow, 'start', prayer, 'outOfOrder');
    else previous = minutes;
  }
}

function readCongregations(
  checkedRows: readonly CheckedRow[],
  prayer: Prayer,
  column: ColumnProfile,
): void {
  const nextPrayer = PRAYERS[PRAYERS.indexOf(prayer) + 1];
  const maxBlankDays = isSparse(column) ? MAX_REPEATED_BLANK_DAYS : 0;
  let lastFilledRow: DatedRow | null = null;
  for (const checkedRow of checkedRows) {
    const { row, times } = checkedRow;
    const cell = row.cells[column.index] ?? '';
    if (cell !== '') lastFilledRow = row;
    if (!lastFilledRow || row.day - lastFilledRow.day > maxBlankDays) continue;
    const minutes = readWholeMinutes({ ...row, times: lastFilledRow.times }, column, prayer);
    if (minutes === null) {
      if (/\d/.test(cell)) rejectCell(checkedRow, 'congregation', prayer, 'unreadable');
      continue;
    }
    const start = times.start[prayer];
    const end = (nextPrayer && times.start[nextPrayer]) ?? Infinity;
    const isAfterStart =
      start === null ? isPlausibleCongregation(minutes, prayer, row.sun) : minutes >= start;
    if (isAfterStart && minutes < end) times.congregation[prayer] = minutes;
    else rejectCell(checkedRow, 'congregation', prayer, 'outOfOrder');
  }
}

/** Reads the cells of `columns`, and rejects each one that is doubtful. */
export function checkCells(
  rows: readonly DatedRow[],
  columns: TableDay<ColumnProfile>,
): CheckedRow[] {
  const noTimes = byPrayer(() => null);
  const checkedRows = rows.map((row): CheckedRow => {
    return { row, times: { start: { ...noTimes }, congregation: { ...noTimes } }, faults: [] };
  });
  for (const prayer of PRAYERS) {
    const column = columns.start[prayer];
    if (column) readStarts(checkedRows, prayer, column);
  }
  checkedRows.forEach(checkRowStarts);
  for (const prayer of PRAYERS) {
    const column = columns.congregation[prayer];
    if (column) readCongregations(checkedRows, prayer, column);
  }
  return checkedRows;
}
