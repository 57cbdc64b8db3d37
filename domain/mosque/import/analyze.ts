import type { Site } from '../../prayer/calculator';
import type { AsrSchool } from '../../prayer/conventions';
import { PRAYERS } from '../../prayer/prayers';
import type { CivilDate } from '../../time/civilDate';
import { toCivilDate } from '../epochDay';
import { getShare, sampleEvenly } from '../statistics';
import { createSunReference } from '../sunReference';
import type { TableDay } from '../table';
import type { ColumnChoice } from './chooseStart';
import { type ColumnProfile, profileColumn } from './columnProfile';
import { findCongregationColumns } from './congregationColumns';
import type { DateReading } from './dateFields';
import { attachDates, type DatedRows } from './datedRows';
import { type DateSearch, findDates, type FoundDates } from './findDates';
import { createRefusal, MAX_ROW_COUNT, type Refusal, type Sheet } from './sheet';
import { judgeSiteFit, MIN_START_COLUMN_COUNT, type SiteFit } from './siteFit';
import { findStartColumns } from './startColumns';
import { readTimeGrid, type TimeGrid } from './timeGrid';

export interface ImportOptions {
  site: Site;
  /** Chooses between two Asr columns. */
  asrSchool: AsrSchool;
  today: CivilDate;
  /** The user's answer to a StartDateQuestion. Ignored unless it is one of the options. */
  startDate?: CivilDate;
  /** The sheet that the user chose. */
  sheetName?: string;
}

export interface StartDateQuestion {
  status: 'needsStartDate';
  options: CivilDate[];
}

/** A table's dates and columns, before its cells are checked. */
export interface Analysis extends DatedRows, Omit<DateReading, 'days'> {
  status: 'analyzed';
  columns: ColumnProfile[];
  choices: TableDay<ColumnChoice>;
  siteFit: SiteFit;
  sheetName: string;
  hasUnreadSheets: boolean;
}

export type AnalysisResult = Analysis | StartDateQuestion | Refusal;

interface DatedGrid {
  grid: TimeGrid;
  dates: FoundDates;
}

const MIN_ROW_COUNT = 3;
const MAX_TIMES_PER_DAY = 29;
const COLUMN_SAMPLE_ROW_COUNT = 90;

/** Detects months printed in parallel, by too many times or by day numbers between two days' times. */
function isSideBySide({ rows, columns }: TimeGrid): boolean {
  if (columns.length > MAX_TIMES_PER_DAY) return true;
  const [first = [], second = []] = rows.map((row) => row.cells);
  const dayColumnIndexes = first.flatMap((cell, index) => {
    const isDay = /^0?1(?!\d)/.test(cell) && /^0?2(?!\d)/.test(second[index] ?? '');
    return isDay && !columns.some((column) => column.index === index) ? index : [];
  });
  return dayColumnIndexes.some((dayIndex) => {
    const countBefore = columns.filter(({ index }) => index < dayIndex).length;
    return Math.min(countBefore, columns.length - countBefore) >= PRAYERS.length;
  });
}

/** Adds each sheet that continues `first` in the same layout, as with one sheet for each month. */
function joinSheets(first: DatedGrid, others: readonly Sheet[], search: DateSearch): DatedGrid[] {
  if (first.grid.rows.length >= 365 || first.dates.monthSource === 'user') return [first];
  const getLayout = ({ columns }: TimeGrid): string => columns.map(({ index }) => index).join();
  const parts = [first];
  for (const sheet of others) {
    const grid = readTimeGrid(sheet);
    if (grid.rows.length < MIN_ROW_COUNT || getLayout(grid) !== getLayout(first.grid)) continue;
    const dates = findDates(grid, search);
    if (dates.monthSource === 'user' || dates.hasYear !== first.dates.hasYear) continue;
    const coveredDays = new Set(parts.flatMap((part) => part.dates.days));
    if (getShare(dates.days, (day) => coveredDays.has(day)) < 0.2) parts.push({ grid, dates });
  }
  return parts;
}

function analyzeSheet(
  sheet: Sheet,
  otherSheets: readonly Sheet[],
  search: DateSearch,
  asrSchool: AsrSchool,
): AnalysisResult {
  const grid = readTimeGrid(sheet);
  if (grid.rows.length < MIN_ROW_COUNT || grid.columns.length < MIN_START_COLUMN_COUNT) {
    return createRefusal('noTimes');
  }
  if (grid.rows.length > MAX_ROW_COUNT) return createRefusal('tooManyRows');
  if (isSideBySide(grid)) return createRefusal('sideBySide');

  const dates = findDates(grid, search);
  const parts = joinSheets({ grid, dates }, otherSheets, search);
  const datedRows = attachDates(
    parts.flatMap((part) => part.grid.rows),
    parts.flatMap((part) => part.dates.days),
    search.getSun,
  );
  const { rows, conflictingRows } = datedRows;
  const spanDays = (rows.at(-1)?.day ?? 0) - (rows[0]?.day ?? 0);
  if (spanDays >= MAX_ROW_COUNT) return createRefusal('tooManyRows');
  if (conflictingRows.length > 0.2 * rows.length) return createRefusal('repeatedDates');

  const ordinaryRows = rows.filter((row) => !row.sun.isExtreme);
  const comparableRows = ordinaryRows.length >= MIN_ROW_COUNT ? ordinaryRows : rows;
  const sampleRows = sampleEvenly(comparableRows, COLUMN_SAMPLE_ROW_COUNT);
  const columns = grid.columns.map((column) => profileColumn(column, rows));
  const starts = findStartColumns({ rows: sampleRows, columns, asrSchool });
  const congregation = findCongregationColumns(columns, starts, sampleRows);
  const choices = { start: starts.choices, congregation };
  const siteFit = judgeSiteFit(choices, columns, sampleRows);
  if (siteFit === 'otherPlace') return createRefusal('otherPlace');
  // A table in winter time all year agrees with the zone for a third of its rows.
  if (getShare(rows, (row) => row.clockShift === 0) < 0.25) return createRefusal('otherClock');

  if (dates.startDayOptions) {
    return {
      status: 'needsStartDate',
      options: dates.startDayOptions.map(toCivilDate),
    };
  }
  return {
    ...datedRows,
    status: 'analyzed',
    hasYear: dates.hasYear,
    monthSource: dates.monthSource,
    columns,
    choices,
    siteFit,
    sheetName: sheet.name,
    hasUnreadSheets: parts.length <= otherSheets.length,
  };
}

/** Finds the dates and columns of the first sheet that holds a timetable for `options.site`. */
export function analyzeTimetable(sheets: readonly Sheet[], options: ImportOptions): AnalysisResult {
  const { site, asrSchool, today, startDate, sheetName } = options;
  const search = { getSun: createSunReference(site), today, startDate };
  // A short sheet before the main one is a cover or an extract.
  const maxRowCount = Math.max(...sheets.map((sheet) => sheet.rows.length));
  const isShort = (sheet: Sheet): boolean => sheet.rows.length < maxRowCount / 2;
  const candidates = sheets
    .filter((sheet) => sheetName === undefined || sheet.name === sheetName)
    .sort((a, b) => Number(isShort(a)) - Number(isShort(b)));

  let refusal = createRefusal('noTimes');
  for (const sheet of candidates) {
    const otherSheets = sheets.filter((other) => other !== sheet);
    const result = analyzeSheet(sheet, otherSheets, search, asrSchool);
    if (result.status !== 'refused') return result;
    if (refusal.reason === 'noTimes') refusal = result;
  }
  return refusal;
}
