import { memoize } from '../../memoize';
import { expandCompactTime, parseClockTime } from '../clockTime';
import { getShare, getSteps, listRange } from '../statistics';
import { isDittoMark, normalizeCell } from './cellText';
import type { Sheet } from './sheet';

export interface GridRow {
  sheetName: string;
  /** Counted from 1, as a spreadsheet shows it. */
  rowNumber: number;
  cells: readonly string[];
  /** The clock reading of each time column in minutes, by column index. */
  times: readonly (number | null | undefined)[];
  /** The text of each line between the previous GridRow and this one. */
  headings: readonly string[];
}

export interface TimeColumn {
  index: number;
  header: string;
}

/** The rows and columns of a sheet that hold times. */
export interface TimeGrid {
  rows: readonly GridRow[];
  columns: readonly TimeColumn[];
}

type Line = readonly string[];
type TimeParser = (cell: string) => number | null;

const MIN_TIMES_PER_ROW = 3;
const MAX_CELL_LENGTH = 200;
/** What is left of text that was not UTF-8. */
const UNDECODED_TEXT = /[\uFFFD\x01-\x08]/;
const BARE_NUMBER = /^\d\d?$/;
const DECIMAL_NUMBER = /^\d\d?[.,]\d\d?$/;

function normalizeLine(line: Line): Line {
  const cells = line
    .map((cell) => normalizeCell(cell.slice(0, MAX_CELL_LENGTH)))
    // Some exports write day 1 as 1.0, which would read as a time.
    .map((cell) => (cell.endsWith('.0') ? cell.slice(0, -2) : cell));
  // A lone 2027 is a year, but a line of such numbers holds times.
  const compactCount = cells.filter((cell) => cell.length <= 4 && Number(cell) >= 100).length;
  return compactCount > MIN_TIMES_PER_ROW ? cells.map(expandCompactTime) : cells;
}

/** Whether `cells` run on as 01.01, 02.01 or as 01.01, 01.02, which also parse as times. */
function isDottedDateColumn(cells: Line): boolean {
  if (getShare(cells, (cell) => DECIMAL_NUMBER.test(cell)) < 0.9) return false;
  const steps = getSteps(cells.map((cell) => Math.round(Number(cell.replace(',', '.')) * 100)));
  return getShare(steps, (step) => Math.abs(step) === 1 || Math.abs(step) === 100) >= 0.8;
}

function findTimeColumnIndexes(lines: readonly Line[], parseTime: TimeParser): number[] {
  const isTime = (cell: string): boolean => parseTime(cell) !== null;
  const timeLines = lines.filter((line) => line.filter(isTime).length >= MIN_TIMES_PER_ROW);
  const columnCount = Math.max(0, ...timeLines.map((line) => line.length));
  let hasNumberColumn = false;
  const indexes: number[] = [];
  for (const index of listRange(0, columnCount - 1)) {
    const cells = timeLines.map((line) => line[index] ?? '');
    const isDate = !hasNumberColumn && isDottedDateColumn(cells);
    // A date with a time of 00:00, and a column of unused 00:00 cells, hold no times.
    const timeShare = getShare(cells, (cell) => (parseTime(cell) ?? 0) > 0);
    if (!isDate && timeShare >= 0.1) indexes.push(index);
    hasNumberColumn ||= getShare(cells, (cell) => /\d/.test(cell)) > 0.5;
  }
  return indexes;
}

/**
 * Returns a stateful reader for one column's cells, top to bottom. A bare number is an hour in a
 * column of decimal times (8.02, 8, 7.59). Elsewhere it is a minute, and the hour carries down.
 */
function createColumnReader(cells: Line, parseTime: TimeParser): TimeParser {
  const bareNumbers = cells.filter((cell) => BARE_NUMBER.test(cell));
  const hasBareHours =
    getShare(bareNumbers, (cell) => Number(cell) <= 24) > 0.9 &&
    cells.some((cell) => DECIMAL_NUMBER.test(cell));
  const hasBareMinutes = bareNumbers.length > cells.filter(Boolean).length / 3;
  let previous: number | null = null;

  function readCell(cell: string): number | null {
    const time = parseTime(cell);
    if (time !== null) return time;
    if (isDittoMark(cell)) return previous;
    if (!BARE_NUMBER.test(cell)) return null;
    const value = Number(cell);
    if (hasBareHours) return value * 60;
    if (!hasBareMinutes || previous === null || value > 59) return null;
    return value + 60 * Math.round((previous - value) / 60);
  }

  return (cell) => {
    const time = readCell(cell);
    previous = time ?? previous;
    return time;
  };
}

/** Joins the two header lines nearest the data. A line with one filled cell is a title. */
function getHeader(linesAbove: readonly Line[], columnIndex: number): string {
  return linesAbove
    .filter((line) => line.filter(Boolean).length > 1)
    .slice(-2)
    .map((line) => line[columnIndex] ?? '')
    .filter((cell) => cell !== '' && cell.length <= 40 && !UNDECODED_TEXT.test(cell))
    .join(' ');
}

export function readTimeGrid(sheet: Sheet): TimeGrid {
  const parseTime = memoize(parseClockTime);
  const lines = sheet.rows.map(normalizeLine);
  const readers = findTimeColumnIndexes(lines, parseTime).map((index) => {
    const cells = lines.map((line) => line[index] ?? '');
    return { index, readCell: createColumnReader(cells, parseTime) };
  });

  const rows: GridRow[] = [];
  let headings = [sheet.name];
  lines.forEach((cells, lineIndex) => {
    const times: (number | null)[] = [];
    for (const { index, readCell } of readers) times[index] = readCell(cells[index] ?? '');
    if (times.filter((time) => time !== null).length < MIN_TIMES_PER_ROW) {
      headings.push(cells.join(' '));
      return;
    }
    rows.push({ sheetName: sheet.name, rowNumber: lineIndex + 1, cells, times, headings });
    headings = [];
  });

  const linesAbove = lines.slice(0, (rows[0]?.rowNumber ?? 1) - 1);
  return {
    rows,
    columns: readers.map(({ index }) => ({ index, header: getHeader(linesAbove, index) })),
  };
}
