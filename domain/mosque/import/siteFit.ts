import { getMedian, getPercentile, omitNulls } from '../statistics';
import type { TableDay } from '../table';
import { type ColumnProfile, listSunOffsets } from './columnProfile';
import type { DatedRow } from './datedRows';
import type { ColumnChoice } from './chooseStart';

export type SiteFit = 'samePlace' | 'nearbyPlace' | 'otherPlace';

/** Shia tables often leave out Asr and Isha. */
export const MIN_START_COLUMN_COUNT = 4;

/** Every publisher keeps these a fixed margin from the sun. */
const ANCHOR_PRAYERS = ['sunrise', 'dhuhr', 'maghrib'] as const;

/** A margin that drifts by more minutes through the table comes from another latitude. */
const MAX_DRIFT_MINUTES = { samePlace: 6, nearbyPlace: 11 };

/** Another place's times drift smoothly, so an offset far from both its neighbours is a typo. */
function omitTypos(offsets: readonly number[]): number[] {
  const isNear = (offset: number, other = Infinity): boolean => Math.abs(offset - other) <= 3;
  return offsets.filter(
    (offset, index) => isNear(offset, offsets[index - 1]) || isNear(offset, offsets[index + 1]),
  );
}

function getDrift(offsets: readonly number[]): number {
  return getPercentile(offsets, 0.9) - getPercentile(offsets, 0.1);
}

/** Judges whether a table with these columns was made for the site that `rows` were dated at. */
export function judgeSiteFit(
  { start, congregation }: TableDay<ColumnChoice>,
  columns: readonly ColumnProfile[],
  rows: readonly DatedRow[],
): SiteFit {
  const startChoices = omitNulls(Object.values(start));
  if (startChoices.length < MIN_START_COLUMN_COUNT) return 'otherPlace';
  const startColumns = new Set(startChoices.map(({ column }) => column));
  if (startColumns.size < startChoices.length) return 'otherPlace';
  if (!start.sunrise && !start.maghrib) return 'otherPlace';

  // If an anchor has no column while a column has no prayer, that column is the anchor elsewhere.
  const choices = [...startChoices, ...omitNulls(Object.values(congregation))];
  const explained = new Set(choices.flatMap(({ column, alternative }) => [column, alternative]));
  const hasUnexplainedColumn = columns.some(
    (column) => !explained.has(column) && !column.isRounded && column.hint === null,
  );
  if (hasUnexplainedColumn && ANCHOR_PRAYERS.some((prayer) => !start[prayer])) return 'otherPlace';

  const ordinaryRows = rows.filter((row) => !row.sun.isExtreme);
  const [sunrise = [], dhuhr = [], maghrib = []] = ANCHOR_PRAYERS.map((prayer) => {
    const choice = start[prayer];
    return choice ? omitTypos(listSunOffsets(choice.column.index, prayer, ordinaryRows)) : [];
  });
  const drift = Math.max(getDrift(sunrise), getDrift(maghrib));
  // With no sunrise to check, a table from further west shows only as late margins.
  const isLate = sunrise.length === 0 && getMedian(dhuhr) > 10 && getMedian(maghrib) > 10;
  if (isLate || drift > MAX_DRIFT_MINUTES.nearbyPlace) return 'otherPlace';

  // Margins only lengthen the day, and by a few minutes.
  const isDayShort = getPercentile(maghrib, 0.15) < -2.5 || getPercentile(sunrise, 0.85) > 3;
  const isDayLong = getMedian(sunrise) < -11;
  return isDayShort || isDayLong || drift > MAX_DRIFT_MINUTES.samePlace
    ? 'nearbyPlace'
    : 'samePlace';
}
