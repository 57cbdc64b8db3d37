import { byPrayer } from '../../prayer/prayers';
import { listRange } from '../statistics';
import { type EpochDay, toCivilDate } from '../epochDay';
import { EMPTY_DAY, encodeTableDay, type MosqueTable, type TableDay } from '../table';
import type { CheckedRow } from './checkCells';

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

export function buildTable(
  checkedRows: readonly CheckedRow[],
  repeatsYearly: boolean,
): MosqueTable {
  const timesByDay = new Map(checkedRows.map(({ row, times }) => [row.day, times]));
  const firstDay = checkedRows[0]?.row.day ?? 0;
  const lastDay = checkedRows.at(-1)?.row.day ?? 0;

  function encodeDay(day: EpochDay): string {
    const times = timesByDay.get(day);
    if (times) return encodeTableDay(times);
    const [before, after] = [timesByDay.get(day - 1), timesByDay.get(day + 1)];
    const isLeapDay = repeatsYearly && toCivilDate(day).endsWith('-02-29');
    return isLeapDay && before && after
      ? encodeTableDay(interpolateLeapDay(before, after))
      : EMPTY_DAY;
  }

  const encodedDays = listRange(firstDay, lastDay).map(encodeDay).join('');
  return { kind: 'table', firstDate: toCivilDate(firstDay), repeatsYearly, encodedDays };
}
