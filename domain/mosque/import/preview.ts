import { byPrayer, type Prayer, PRAYERS } from '../../prayer/prayers';
import { type CivilDate, utcDateOf } from '../../time/civilDate';
import { DAY } from '../../time/instant';
import { getTableCoverage, type TableCoverage } from '../coverage';
import { listRange } from '../statistics';
import type { EpochDay } from '../sunReference';
import {
  EMPTY_DAY,
  encodeTableDay,
  type MosqueTable,
  type TableDay,
  TIME_ROLES,
  type TimeRole,
} from '../table';
import type { Analysis } from './analyze';
import { type CellFault, checkCells, type CheckedRow } from './checkCells';
import type { ColumnProfile } from './columnProfile';
import type { TimeColumn } from './timeGrid';

/** One of the times that a column can hold. */
export interface TimeSlot {
  role: TimeRole;
  prayer: Prayer;
}

/** The column index that the user chose for a slot. Null means that no column holds it. */
export type ColumnOverrides = Partial<Record<`${TimeRole}.${Prayer}`, number | null>>;

/** A cell, or with no `slot` a whole row, that is left out of the table. */
export interface DoubtfulCell {
  sheetName: string;
  rowNumber: number;
  text: string;
  fault: CellFault | 'date';
  date?: CivilDate;
  slot?: TimeSlot;
}

export interface ColumnPair extends TimeSlot {
  column: TimeColumn;
  alternative: TimeColumn;
}

export type ImportWarning =
  | { kind: 'datesFromSun' | 'nearbyPlace' | 'ended' }
  | { kind: 'otherSheets'; sheetName: string }
  | { kind: 'clockShift' | 'missingDays'; dayCount: number }
  | { kind: 'missingPrayer'; prayer: Prayer }
  | ({ kind: 'twoColumns' } & ColumnPair);

export interface ImportPreview {
  table: MosqueTable;
  coverage: TableCoverage;
  columns: TableDay<TimeColumn>;
  /** Slots whose column the user must choose before the table is saved. */
  questions: ColumnPair[];
  warnings: ImportWarning[];
  doubtfulCells: DoubtfulCell[];
}

/** The most days on which two years' DST dates differ, summed over spring and autumn. */
const MAX_DST_DRIFT_DAYS = 16;

function toDate(day: EpochDay): CivilDate {
  return utcDateOf(day * DAY);
}

/** A table made for a common year gets its 29 February from the days on either side. */
function interpolateLeapDay(before: TableDay<number>, after: TableDay<number>): TableDay<number> {
  const start = byPrayer((prayer) => {
    const [first, second] = [before.start[prayer], after.start[prayer]];
    return first === null || second === null ? null : Math.ceil((first + second) / 2);
  });
  const congregation = byPrayer((prayer) => {
    const minutes = before.congregation[prayer];
    return minutes === null ? null : Math.max(minutes, start[prayer] ?? minutes);
  });
  return { start, congregation };
}

function buildTable(checkedRows: readonly CheckedRow[], repeatsYearly: boolean): MosqueTable {
  const timesByDay = new Map(checkedRows.map(({ row, times }) => [row.day, times]));
  const firstDay = checkedRows[0]?.row.day ?? 0;
  const lastDay = checkedRows.at(-1)?.row.day ?? 0;

  function encodeDay(day: EpochDay): string {
    const times = timesByDay.get(day);
    if (times) return encodeTableDay(times);
    const [before, after] = [timesByDay.get(day - 1), timesByDay.get(day + 1)];
    const isLeapDay = repeatsYearly && toDate(day).endsWith('-02-29');
    return isLeapDay && before && after
      ? encodeTableDay(interpolateLeapDay(before, after))
      : EMPTY_DAY;
  }

  const encodedDays = listRange(firstDay, lastDay).map(encodeDay).join('');
  return { kind: 'table', firstDate: toDate(firstDay), repeatsYearly, encodedDays };
}

function listDoubtfulCells(
  { misdatedRows, conflictingRows }: Analysis,
  checkedRows: readonly CheckedRow[],
  columns: TableDay<TimeColumn>,
): DoubtfulCell[] {
  const rows = [...misdatedRows, ...conflictingRows].map(
    ({ sheetName, rowNumber, cells }): DoubtfulCell => {
      return {
        sheetName,
        rowNumber,
        text: cells.filter(Boolean).slice(0, 3).join(' '),
        fault: 'date',
      };
    },
  );
  const cells = checkedRows.flatMap(({ row, faults }) =>
    faults.map(({ role, prayer, fault }) => ({
      sheetName: row.sheetName,
      rowNumber: row.rowNumber,
      text: row.cells[columns[role][prayer]?.index ?? -1] ?? '',
      fault,
      date: toDate(row.day),
      slot: { role, prayer },
    })),
  );
  const cellsByRole = TIME_ROLES.flatMap((role) => cells.filter(({ slot }) => slot.role === role));
  return [...rows, ...cellsByRole];
}

function listTableWarnings(
  analysis: Analysis,
  coverage: TableCoverage,
  today: CivilDate,
): ImportWarning[] {
  const { rows, hasYear, monthSource, hasUnreadSheets, sheetName } = analysis;
  const shiftedDayCount = rows.filter((row) => row.clockShift !== 0).length;
  const { missingDayCount } = coverage;
  const warnings: ImportWarning[] = [];
  if (coverage.lastDate < today) warnings.push({ kind: 'ended' });
  if (analysis.siteFit === 'nearbyPlace') warnings.push({ kind: 'nearbyPlace' });
  if (monthSource === 'sun') warnings.push({ kind: 'datesFromSun' });
  if (hasUnreadSheets) warnings.push({ kind: 'otherSheets', sheetName });
  if (shiftedDayCount > (hasYear ? 0 : MAX_DST_DRIFT_DAYS)) {
    warnings.push({ kind: 'clockShift', dayCount: shiftedDayCount });
  }
  if (missingDayCount > 0) warnings.push({ kind: 'missingDays', dayCount: missingDayCount });
  return warnings;
}

/** Builds the table that saving would store, with everything that the user should check first. */
export function buildPreview(
  analysis: Analysis,
  overrides: ColumnOverrides,
  today: CivilDate,
): ImportPreview {
  const columns: TableDay<ColumnProfile> = {
    start: byPrayer(() => null),
    congregation: byPrayer(() => null),
  };
  const questions: ColumnPair[] = [];
  const columnWarnings: ImportWarning[] = [];
  for (const role of TIME_ROLES) {
    for (const prayer of PRAYERS) {
      const override = overrides[`${role}.${prayer}`];
      const choice = analysis.choices[role][prayer];
      if (override !== undefined) {
        columns[role][prayer] = analysis.columns.find(({ index }) => index === override) ?? null;
      } else if (choice) {
        const { column, alternative, isAmbiguous } = choice;
        columns[role][prayer] = column;
        if (!alternative) continue;
        const pair = { role, prayer, column, alternative };
        if (isAmbiguous) questions.push(pair);
        else columnWarnings.push({ kind: 'twoColumns', ...pair });
      } else if (role === 'start') {
        columnWarnings.push({ kind: 'missingPrayer', prayer });
      }
    }
  }

  const checkedRows = checkCells(analysis.rows, columns);
  const table = buildTable(checkedRows, !analysis.hasYear);
  const coverage = getTableCoverage(table, today);
  return {
    table,
    coverage,
    columns,
    questions,
    warnings: [...listTableWarnings(analysis, coverage, today), ...columnWarnings],
    doubtfulCells: listDoubtfulCells(analysis, checkedRows, columns),
  };
}
