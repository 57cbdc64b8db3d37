import { wrap } from '../range';
import { addDays, type CivilDate, partsOf } from '../time/civilDate';
import { findMinimum, listRange } from './statistics';
import { EMPTY_DAY, ENCODED_DAY_LENGTH, type MosqueTable } from './table';

export interface TableCoverage {
  firstDate: CivilDate;
  lastDate: CivilDate;
  /** Days from `firstDate` to `lastDate` that have no times. */
  missingDayCount: number;
  /** The table repeats with no gap between one year and the next, so it never ends. */
  isPerpetual: boolean;
}

const LEAP_YEAR_DAYS = 366;
/** A shorter gap in a repeating table is a few missing rows, not its end. */
const MIN_END_GAP_DAYS = 7;

/** Moves `date` to `year`. 29 February becomes the 28th in a common year. */
function moveToYear(date: CivilDate, year: number): CivilDate {
  const monthAndDay = date.slice(4);
  return monthAndDay === '-02-29' ? addDays(`${year}-03-01`, -1) : year + monthAndDay;
}

/** For a repeating table, returns the period that holds `today`, or else the next one. */
export function getTableCoverage(table: MosqueTable, today: CivilDate): TableCoverage {
  const dayCount = table.encodedDays.length / ENCODED_DAY_LENGTH;
  const filledIndexes = listRange(0, dayCount - 1).filter(
    (index) => !table.encodedDays.startsWith(EMPTY_DAY, index * ENCODED_DAY_LENGTH),
  );
  if (!table.repeatsYearly) {
    return {
      firstDate: table.firstDate,
      lastDate: addDays(table.firstDate, dayCount - 1),
      missingDayCount: dayCount - filledIndexes.length,
      isPerpetual: false,
    };
  }

  // The period starts after the longest gap, which lets it run from June to the next June.
  const gaps = filledIndexes.map((lastIndex, position) => {
    const firstIndex = filledIndexes[(position + 1) % filledIndexes.length] ?? 0;
    return { firstIndex, lastIndex, length: wrap(firstIndex - lastIndex - 1, LEAP_YEAR_DAYS) };
  });
  const gap = findMinimum(gaps, ({ length }) => -length);
  const { year } = partsOf(today);
  const emptyDayCount = LEAP_YEAR_DAYS - filledIndexes.length;
  if (!gap || gap.length < MIN_END_GAP_DAYS) {
    return {
      firstDate: `${year}-01-01`,
      lastDate: `${year}-12-31`,
      missingDayCount: emptyDayCount,
      isPerpetual: true,
    };
  }
  const first = addDays(table.firstDate, gap.firstIndex);
  const last = addDays(table.firstDate, gap.lastIndex);
  const lastYear = moveToYear(last, year) >= today ? year : year + 1;
  return {
    firstDate: moveToYear(first, first <= last ? lastYear : lastYear - 1),
    lastDate: moveToYear(last, lastYear),
    missingDayCount: emptyDayCount - gap.length,
    isPerpetual: false,
  };
}
