import type { AsrSchool } from '../../prayer/conventions';
import { byPrayer, type Prayer, PRAYERS } from '../../prayer/prayers';
import { findMinimum, getMedian, getShare } from '../statistics';
import { followsSun, isPlausibleStart } from '../plausibility';
import {
  type ColumnOrder,
  type ColumnProfile,
  isConstant,
  isMorningPrayer,
  isOnPrayerSide,
  listGaps,
  listSunOffsets,
} from './columnProfile';
import { type DatedRow, readUtcMinutes } from './datedRows';

export interface ColumnChoice {
  column: ColumnProfile;
  /** Another column that could hold the same time. */
  alternative?: ColumnProfile;
  /** Only the user can choose between `column` and `alternative`. */
  isAmbiguous?: boolean;
}

export interface StartColumns {
  choices: Record<Prayer, ColumnChoice | null>;
  order: ColumnOrder;
}

interface Table {
  rows: readonly DatedRow[];
  columns: readonly ColumnProfile[];
  asrSchool: AsrSchool;
}

const MIN_PLAUSIBLE_SHARE = 0.75;
/** Some mosques join Isha to Maghrib, or fix Fajr, through the summer. */
const MIN_PLAUSIBLE_TWILIGHT_SHARE = 0.6;
/** The most minutes by which Imsak precedes Fajr, the zenith Dhuhr, and sunset Maghrib. */
const MAX_PRECURSOR_MINUTES: Partial<Record<Prayer, number>> = { fajr: 15, dhuhr: 15, maghrib: 35 };

function isStartCandidate(
  column: ColumnProfile,
  prayer: Prayer,
  { rows }: Table,
  isPlausible = followsSun,
): boolean {
  if (column.hint === 'congregation' || column.hint === 'friday') return false;
  if (column.fillShare < 0.5 || (column.isAfternoon && isMorningPrayer(prayer))) return false;
  const filledRows = rows.filter((row) => row.times[column.index] !== null);
  const plausibleShare = getShare(filledRows, (row) =>
    isPlausible(readUtcMinutes(row, column.index, prayer) ?? 0, prayer, row.sun),
  );
  const isTwilight = prayer === 'fajr' || prayer === 'isha';
  if (plausibleShare < (isTwilight ? MIN_PLAUSIBLE_TWILIGHT_SHARE : MIN_PLAUSIBLE_SHARE)) {
    return false;
  }
  // A start can stay on 12:30 for a week or two, but only while the sun stays still too.
  return !column.isRounded || isConstant(listSunOffsets(column.index, prayer, rows));
}

/** Whether `column` is a fixed 5, 10, 15… minutes after `start`, as an iqamah often is. */
function followsByFixedDelay(start: ColumnProfile, column: ColumnProfile, table: Table): boolean {
  const gaps = listGaps(start, column, table.rows);
  const delay = getMedian(gaps);
  return delay > 0 && delay % 5 === 0 && getShare(gaps, (gap) => gap === delay) >= 0.9;
}

/** Whether a column other than `excluded` could be the congregation that follows `start`. */
function hasCongregationAfter(
  start: ColumnProfile,
  table: Table,
  excluded?: ColumnProfile,
): boolean {
  return table.columns.some((column) => {
    if (column === start || column === excluded) return false;
    const delay = getMedian(listGaps(start, column, table.rows));
    if (delay < 0 || delay > 100) return false;
    if (column.hint === 'congregation' || column.isRounded) return true;
    return delay <= 45 && followsByFixedDelay(start, column, table);
  });
}

/** Sorts by time, and keeps the first of columns that repeat one another. */
function listDistinctCandidates(candidates: ColumnProfile[], { rows }: Table): ColumnProfile[] {
  const unrounded = candidates.filter((column) => !column.isRounded);
  const preferred = unrounded.length > 0 ? unrounded : candidates;
  const compare = (a: ColumnProfile, b: ColumnProfile): number => getMedian(listGaps(b, a, rows));
  return preferred
    .filter((column) => preferred.find((other) => compare(column, other) === 0) === column)
    .sort(compare);
}

function chooseAsr(earlier: ColumnProfile, laterOnes: ColumnProfile[], table: Table): ColumnChoice {
  const schoolGap = getMedian(table.rows.map(({ sun }) => sun.hanafiAsr - sun.shafiAsr));
  const hanafi = laterOnes.find(
    (column) => Math.abs(getMedian(listGaps(earlier, column, table.rows)) - schoolGap) <= 5,
  );
  if (hanafi && table.asrSchool === 'Hanafi') return { column: hanafi, alternative: earlier };
  return { column: earlier, alternative: hanafi };
}

function chooseStart(
  prayer: Prayer,
  candidates: ColumnProfile[],
  table: Table,
  listsCongregations: boolean,
): ColumnChoice | null {
  const [earlier, ...laterOnes] = listDistinctCandidates(candidates, table);
  const [later] = laterOnes;
  if (!earlier) return null;
  if (!later) return { column: earlier };
  if (prayer === 'asr') return chooseAsr(earlier, laterOnes, table);
  if (prayer === 'sunrise') {
    const getDistance = ({ index }: ColumnProfile): number =>
      Math.abs(getMedian(listSunOffsets(index, prayer, table.rows)));
    return { column: findMinimum(candidates, getDistance) ?? earlier };
  }

  // The pair is a precursor and the start, or the start and its congregation.
  const isLaterCongregation =
    earlier.hint !== 'precursor' &&
    listsCongregations &&
    (prayer === 'maghrib' || !hasCongregationAfter(later, table, earlier));
  if (isLaterCongregation) return { column: earlier, alternative: later };
  const gap = getMedian(listGaps(earlier, later, table.rows));
  if (gap <= (MAX_PRECURSOR_MINUTES[prayer] ?? 0)) return { column: later, alternative: earlier };
  return { column: earlier, alternative: later, isAmbiguous: true };
}

function findColumnsBySun(table: Table): StartColumns {
  // On a 12-hour clock a summer Fajr or Isha near midnight reads as noon, but is an outer column.
  const noonColumns = table.columns
    .slice(1, -1)
    .filter((column) => isStartCandidate(column, 'dhuhr', table));
  const candidates = byPrayer((prayer) =>
    prayer === 'dhuhr' && noonColumns.length > 0
      ? noonColumns
      : table.columns.filter(
          (column) => !noonColumns.includes(column) && isStartCandidate(column, prayer, table),
        ),
  );
  const listOnSide = (prayer: Prayer, order: ColumnOrder): ColumnProfile[] =>
    candidates[prayer].filter((column) => isOnPrayerSide(column, prayer, order));
  const countFound = (order: ColumnOrder): number =>
    PRAYERS.filter((prayer) => listOnSide(prayer, order).length > 0).length;

  // A table with no Dhuhr has its noon after Fajr and sunrise.
  const noonIndex = candidates.dhuhr[0]?.index ?? (table.columns[1]?.index ?? 0) + 0.5;
  const forward = { noonIndex, direction: 1 };
  const backward = { noonIndex, direction: -1 };
  const order = countFound(backward) > countFound(forward) ? backward : forward;

  const onSide = byPrayer((prayer) => listOnSide(prayer, order));
  const claimedColumns = new Set(Object.values(onSide).flat());
  // Neither Asr nor Isha has a precursor, so what follows them is a congregation.
  const listsCongregations = [onSide.asr, onSide.isha].every((starts) =>
    starts.some((start) => hasCongregationAfter(start, table)),
  );
  const choices = byPrayer((prayer) => {
    const unclaimed = candidates[prayer].filter((column) => !claimedColumns.has(column));
    const available = onSide[prayer].length > 0 ? onSide[prayer] : unclaimed;
    return chooseStart(prayer, available, table, listsCongregations);
  });
  return { choices, order };
}

/** Reads six columns in the day's order. Returns null unless each is near its prayer. */
function findColumnsByOrder(table: Table): StartColumns | null {
  const columns = table.columns.filter(
    (column) => !column.isRounded && column.hint !== 'congregation',
  );
  if (columns.length !== PRAYERS.length) return null;
  const choices = byPrayer((prayer, index) => {
    const column = columns[index];
    return column && isStartCandidate(column, prayer, table, isPlausibleStart) ? { column } : null;
  });
  if (!choices.dhuhr || Object.values(choices).includes(null)) return null;
  return { choices, order: { noonIndex: choices.dhuhr.column.index, direction: 1 } };
}

/** Compares every column with the sun, except where mosques do not keep to the sun. */
export function findStartColumns(table: Table): StartColumns {
  const isExtreme = table.rows.some((row) => row.sun.isExtreme);
  return (isExtreme ? findColumnsByOrder(table) : null) ?? findColumnsBySun(table);
}
