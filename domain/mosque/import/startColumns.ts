import { byPrayer, type Prayer, PRAYERS } from '../../prayer/prayers';
import { followsSun, isPlausibleStart } from '../plausibility';
import { getShare } from '../statistics';
import {
  chooseStart,
  type ColumnChoice,
  type ColumnSearch,
  followsByFixedDelay,
  hasCongregationAfter,
} from './chooseStart';
import {
  type ColumnOrder,
  type ColumnProfile,
  isConstant,
  isMorningPrayer,
  isOnPrayerSide,
  listSunOffsets,
} from './columnProfile';
import { readUtcMinutes } from './datedRows';

export interface StartColumns {
  choices: Record<Prayer, ColumnChoice | null>;
  order: ColumnOrder;
}

const MIN_PLAUSIBLE_SHARE = 0.75;
/** Some mosques join Isha to Maghrib, or fix Fajr, through the summer. */
const MIN_PLAUSIBLE_TWILIGHT_SHARE = 0.6;

function isStartCandidate(
  column: ColumnProfile,
  prayer: Prayer,
  { rows }: ColumnSearch,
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

/** On a 12-hour clock, midnight and a summer Fajr or Isha also read as noon. Position tells them apart. */
function findNoonColumns(search: ColumnSearch): ColumnProfile[] {
  const [first, ...others] = search.columns
    .slice(1, -1)
    .filter((column) => isStartCandidate(column, 'dhuhr', search));
  if (!first) return [];
  const isRelated = (column: ColumnProfile): boolean =>
    first.isRounded ||
    column.index - first.index <= 2 ||
    followsByFixedDelay(column, first, search);
  return [first, ...others.filter(isRelated)];
}

function listCandidates(search: ColumnSearch): Record<Prayer, ColumnProfile[]> {
  const noonColumns = findNoonColumns(search);
  return byPrayer((prayer) => {
    if (prayer === 'dhuhr' && noonColumns.length > 0) return noonColumns;
    const candidates = search.columns.filter(
      (column) => !noonColumns.includes(column) && isStartCandidate(column, prayer, search),
    );
    // Beside a column that says 17:10, one that says 5:10 is in the morning.
    const afternoonColumns = candidates.filter((column) => column.isAfternoon);
    return afternoonColumns.length > 0 ? afternoonColumns : candidates;
  });
}

function findColumnOrder(
  candidates: Record<Prayer, ColumnProfile[]>,
  search: ColumnSearch,
): ColumnOrder {
  // With no Dhuhr column, noon comes after Fajr and sunrise.
  const noonIndex = candidates.dhuhr[0]?.index ?? (search.columns[1]?.index ?? 0) + 0.5;
  const countFound = (direction: number): number =>
    PRAYERS.filter((prayer) =>
      candidates[prayer].some((column) => isOnPrayerSide(column, prayer, { noonIndex, direction })),
    ).length;
  return { noonIndex, direction: countFound(-1) > countFound(1) ? -1 : 1 };
}

function findColumnsBySun(search: ColumnSearch): StartColumns {
  const candidates = listCandidates(search);
  const order = findColumnOrder(candidates, search);
  const onSide = byPrayer((prayer) =>
    candidates[prayer].filter((column) => isOnPrayerSide(column, prayer, order)),
  );
  const claimedColumns = new Set(Object.values(onSide).flat());
  const available = byPrayer((prayer) =>
    onSide[prayer].length > 0
      ? onSide[prayer]
      : candidates[prayer].filter((column) => !claimedColumns.has(column)),
  );
  const isOrderIrregular = PRAYERS.some(
    (prayer) => available[prayer].length > onSide[prayer].length,
  );
  // Neither Asr nor Isha has a precursor, so what follows them is a congregation.
  const listsCongregations = [onSide.asr, onSide.isha].every((starts) =>
    starts.some((start) => hasCongregationAfter(start, search)),
  );

  const choices = byPrayer((prayer) => {
    const choice = chooseStart(prayer, available[prayer], search, listsCongregations);
    // In an irregular order, a column's position does not rule it out.
    const alternative = candidates[prayer].find((column) => !available[prayer].includes(column));
    return choice && alternative && isOrderIrregular
      ? { ...choice, alternative, isAmbiguous: true }
      : choice;
  });
  return { choices, order };
}

/** Reads six columns in the day's order. Returns null unless each is near its prayer. */
function findColumnsByOrder(search: ColumnSearch): StartColumns | null {
  const columns = search.columns.filter(
    (column) => !column.isRounded && column.hint !== 'congregation',
  );
  if (columns.length !== PRAYERS.length) return null;
  const choices = byPrayer((prayer, index) => {
    const column = columns[index];
    return column && isStartCandidate(column, prayer, search, isPlausibleStart) ? { column } : null;
  });
  if (!choices.dhuhr || Object.values(choices).includes(null)) return null;
  return { choices, order: { noonIndex: choices.dhuhr.column.index, direction: 1 } };
}

/** Compares every column with the sun, except where mosques do not keep to the sun. */
export function findStartColumns(search: ColumnSearch): StartColumns {
  const isExtreme = search.rows.some((row) => row.sun.isExtreme);
  return (isExtreme ? findColumnsByOrder(search) : null) ?? findColumnsBySun(search);
}
