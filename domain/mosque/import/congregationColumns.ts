import { byPrayer, type Prayer } from '../../prayer/prayers';
import { findMinimum, getMedian, getShare } from '../statistics';
import { isPlausibleCongregation } from '../plausibility';
import {
  type ColumnProfile,
  isConstant,
  isMorningPrayer,
  isOnPrayerSide,
  listGaps,
} from './columnProfile';
import { type DatedRow, readUtcMinutes } from './datedRows';
import type { ColumnChoice } from './chooseStart';
import type { StartColumns } from './startColumns';

/** Dhuhr comes first, because its column divides morning from evening. */
const SEARCH_ORDER = ['dhuhr', 'asr', 'maghrib', 'isha', 'fajr'] as const;
const MAX_FIXED_DELAY_MINUTES = 45;
/** A column with fewer cells filled lists a time only when it changes, or only on Fridays. */
const MIN_DENSE_FILL_SHARE = 0.6;

export function isSparse(column: ColumnProfile): boolean {
  return column.fillShare < MIN_DENSE_FILL_SHARE;
}

function isCongregationCandidate(
  column: ColumnProfile,
  prayer: Prayer,
  start: ColumnChoice | null,
  rows: readonly DatedRow[],
): boolean {
  if (column.hint === 'friday' || column.hint === 'precursor') return false;
  if (column.isAfternoon && isMorningPrayer(prayer)) return false;
  if (prayer === 'asr' && column === start?.alternative) return false;

  const delays = start ? listGaps(start.column, column, rows) : [];
  const delay = getMedian(delays);
  const hasFixedDelay = isConstant(delays) && delay <= MAX_FIXED_DELAY_MINUTES;
  if (delay < 0 || !(column.hint === 'congregation' || column.isRounded || hasFixedDelay)) {
    return false;
  }
  const filledRows = rows.filter((row) => row.times[column.index] !== null);
  const plausibleShare = getShare(filledRows, (row) =>
    isPlausibleCongregation(readUtcMinutes(row, column.index, prayer) ?? 0, prayer, row.sun),
  );
  return plausibleShare >= 0.8;
}

export function findCongregationColumns(
  columns: readonly ColumnProfile[],
  starts: StartColumns,
  rows: readonly DatedRow[],
): Record<Prayer, ColumnChoice | null> {
  const usedColumns = new Set(Object.values(starts.choices).map((choice) => choice?.column));
  // One or two sparse columns are Friday or weekend times.
  const allowsSparse = columns.filter((column) => isSparse(column) && column.isRounded).length >= 4;
  const order = { ...starts.order };
  const choices = byPrayer<ColumnChoice | null>(() => null);

  for (const prayer of SEARCH_ORDER) {
    const candidates = columns.filter(
      (column) =>
        !usedColumns.has(column) &&
        (allowsSparse || column.hint === 'congregation' || !isSparse(column)) &&
        isOnPrayerSide(column, prayer, order) &&
        isCongregationCandidate(column, prayer, starts.choices[prayer], rows),
    );
    const column = findMinimum(
      candidates,
      (candidate) => (isSparse(candidate) ? 2 : 0) + (candidate.hint === 'congregation' ? 0 : 1),
    );
    if (!column) continue;
    const alternative = candidates.find((other) =>
      listGaps(column, other, rows).some((gap) => gap !== 0),
    );
    choices[prayer] = { column, alternative };
    usedColumns.add(column);
    if (prayer === 'dhuhr') order.noonIndex = column.index;
  }
  return choices;
}
