import type { AsrSchool } from '../../prayer/conventions';
import type { Prayer } from '../../prayer/prayers';
import { findMinimum, getMedian, getShare } from '../statistics';
import { type ColumnProfile, listGaps, listSunOffsets } from './columnProfile';
import type { DatedRow } from './datedRows';

export interface ColumnChoice {
  column: ColumnProfile;
  /** Another column that could hold the same time. */
  alternative?: ColumnProfile;
  /** Only the user can choose between `column` and `alternative`. */
  isAmbiguous?: boolean;
}

export interface ColumnSearch {
  rows: readonly DatedRow[];
  columns: readonly ColumnProfile[];
  asrSchool: AsrSchool;
}

/** The most minutes by which Imsak precedes Fajr, the zenith Dhuhr, and sunset Maghrib. */
const MAX_PRECURSOR_MINUTES: Partial<Record<Prayer, number>> = { fajr: 15, dhuhr: 15, maghrib: 35 };

/** Whether `column` is a fixed 5, 10, 15… minutes after `start`, as an iqamah often is. */
export function followsByFixedDelay(
  start: ColumnProfile,
  column: ColumnProfile,
  search: ColumnSearch,
): boolean {
  const gaps = listGaps(start, column, search.rows);
  const delay = getMedian(gaps);
  return delay > 0 && delay % 5 === 0 && getShare(gaps, (gap) => gap === delay) >= 0.9;
}

/** Whether a column other than `excluded` could be the congregation that follows `start`. */
export function hasCongregationAfter(
  start: ColumnProfile,
  search: ColumnSearch,
  excluded?: ColumnProfile,
): boolean {
  return search.columns.some((column) => {
    if (column === start || column === excluded) return false;
    const delay = getMedian(listGaps(start, column, search.rows));
    if (delay < 0 || delay > 100) return false;
    if (column.hint === 'congregation' || column.isRounded) return true;
    return delay <= 45 && followsByFixedDelay(start, column, search);
  });
}

/** Sorts by time, and keeps the first of columns that repeat one another. */
function listDistinctCandidates(
  candidates: ColumnProfile[],
  { rows }: ColumnSearch,
): ColumnProfile[] {
  const unrounded = candidates.filter((column) => !column.isRounded);
  const preferred = unrounded.length > 0 ? unrounded : candidates;
  const compare = (a: ColumnProfile, b: ColumnProfile): number => getMedian(listGaps(b, a, rows));
  return preferred
    .filter((column) => preferred.find((other) => compare(column, other) === 0) === column)
    .sort(compare);
}

function chooseAsr(
  earlier: ColumnProfile,
  laterOnes: ColumnProfile[],
  search: ColumnSearch,
): ColumnChoice {
  const schoolGap = getMedian(search.rows.map(({ sun }) => sun.hanafiAsr - sun.shafiAsr));
  const hanafi = laterOnes.find(
    (column) => Math.abs(getMedian(listGaps(earlier, column, search.rows)) - schoolGap) <= 8,
  );
  if (hanafi && search.asrSchool === 'Hanafi') return { column: hanafi, alternative: earlier };
  return { column: earlier, alternative: hanafi ?? laterOnes[0] };
}

/** Chooses among columns that the sun allows as the start of `prayer`. */
export function chooseStart(
  prayer: Prayer,
  candidates: ColumnProfile[],
  search: ColumnSearch,
  listsCongregations: boolean,
): ColumnChoice | null {
  const [earlier, ...laterOnes] = listDistinctCandidates(candidates, search);
  const [later] = laterOnes;
  if (!earlier) return null;
  if (!later) return { column: earlier };
  if (prayer === 'asr') {
    const isCongregation = (column: ColumnProfile): boolean =>
      listsCongregations &&
      followsByFixedDelay(earlier, column, search) &&
      !hasCongregationAfter(earlier, search, column);
    return chooseAsr(
      earlier,
      laterOnes.filter((column) => !isCongregation(column)),
      search,
    );
  }
  if (prayer === 'sunrise') {
    const getDistance = ({ index }: ColumnProfile): number =>
      Math.abs(getMedian(listSunOffsets(index, prayer, search.rows)));
    return { column: findMinimum(candidates, getDistance) ?? earlier };
  }

  // The pair is a precursor and the start, or the start and its congregation.
  const isLaterCongregation =
    earlier.hint !== 'precursor' &&
    listsCongregations &&
    (prayer === 'maghrib' || !hasCongregationAfter(later, search, earlier));
  if (isLaterCongregation) return { column: earlier, alternative: later };
  const gap = getMedian(listGaps(earlier, later, search.rows));
  if (gap <= (MAX_PRECURSOR_MINUTES[prayer] ?? 0)) return { column: later, alternative: earlier };
  return { column: earlier, alternative: later, isAmbiguous: true };
}
