import { byPrayer, type Prayer, PRAYERS } from '../../prayer/prayers';
import type { CivilDate } from '../../time/civilDate';
import { getTableCoverage, type TableCoverage } from '../coverage';
import { toCivilDate } from '../epochDay';
import { type MosqueTable, type TableDay, TIME_ROLES, type TimeRole } from '../table';
import type { Analysis } from './analyze';
import { buildTable } from './buildTable';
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
      date: toCivilDate(row.day),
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

function applyOverrides(analysis: Analysis, overrides: ColumnOverrides): TableDay<ColumnProfile> {
  function getColumn(
    role: TimeRole,
    prayer: Prayer,
    taken: readonly unknown[] = [],
  ): ColumnProfile | null {
    const override = overrides[`${role}.${prayer}`];
    if (override !== undefined)
      return analysis.columns.find(({ index }) => index === override) ?? null;
    const column = analysis.choices[role][prayer]?.column;
    return column && !taken.includes(column) ? column : null;
  }

  const start = byPrayer((prayer) => getColumn('start', prayer));
  const congregation = byPrayer((prayer) =>
    getColumn('congregation', prayer, Object.values(start)),
  );
  return { start, congregation };
}

/** Lists what is uncertain about the columns that the user has not chosen. */
function reviewChoices(
  { choices }: Analysis,
  overrides: ColumnOverrides,
): Pick<ImportPreview, 'questions' | 'warnings'> {
  const questions: ColumnPair[] = [];
  const warnings: ImportWarning[] = [];
  for (const role of TIME_ROLES) {
    for (const prayer of PRAYERS) {
      if (overrides[`${role}.${prayer}`] !== undefined) continue;
      const choice = choices[role][prayer];
      if (!choice && role === 'start') warnings.push({ kind: 'missingPrayer', prayer });
      if (!choice?.alternative) continue;
      const pair = { role, prayer, column: choice.column, alternative: choice.alternative };
      if (choice.isAmbiguous) questions.push(pair);
      else warnings.push({ kind: 'twoColumns', ...pair });
    }
  }
  return { questions, warnings };
}

/** Builds the table that saving would store, with everything that the user should check first. */
export function buildPreview(
  analysis: Analysis,
  overrides: ColumnOverrides,
  today: CivilDate,
): ImportPreview {
  const columns = applyOverrides(analysis, overrides);
  const { questions, warnings } = reviewChoices(analysis, overrides);
  const checkedRows = checkCells(analysis.rows, columns);
  const table = buildTable(checkedRows, !analysis.hasYear);
  const coverage = getTableCoverage(table, today);
  return {
    table,
    coverage,
    columns,
    questions,
    warnings: [...listTableWarnings(analysis, coverage, today), ...warnings],
    doubtfulCells: listDoubtfulCells(analysis, checkedRows, columns),
  };
}
