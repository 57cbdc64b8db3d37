import { addDays, type CivilDate } from '../time/civilDate';
import type { Round } from './round';

export interface DhikrProgress {
  dhikrId: string;
  roundId: string;
  /** The date of the round's latest count. */
  date: CivilDate;
  count: number;
}

/** One count for each item of `Round.adhkar`. */
export type Counts = readonly number[];

/** An entry migrated from version 1 has its date as `roundId`, and matches any round of that date. */
function isInRound({ dhikrId, roundId }: DhikrProgress, round: Round): boolean {
  const isSameRound = roundId === round.id || roundId === round.date;
  return isSameRound && round.adhkar.some(({ id }) => id === dhikrId);
}

export function createEmptyCounts({ adhkar }: Round): Counts {
  return adhkar.map(() => 0);
}

function listUnfinishedIndexes({ adhkar }: Round, counts: Counts): number[] {
  return adhkar.flatMap(({ repeat }, index) => (counts[index] === repeat ? [] : [index]));
}

export function countFinishedAdhkar(round: Round, counts: Counts): number {
  return round.adhkar.length - listUnfinishedIndexes(round, counts).length;
}

/** Searches from `startIndex` and wraps around. Returns the item count if the round is finished. */
export function findUnfinishedIndex(round: Round, counts: Counts, startIndex: number): number {
  const indexes = listUnfinishedIndexes(round, counts);
  return indexes.find((index) => index >= startIndex) ?? indexes[0] ?? round.adhkar.length;
}

/** Resumes at the furthest counted dhikr, not at an earlier one that the user skipped. */
export function findResumeIndex(round: Round, counts: Counts): number {
  const furthestIndex = counts.findLastIndex((count) => count > 0);
  return findUnfinishedIndex(round, counts, furthestIndex);
}

/** A finished round resets at midnight, even if its prayer or night continues. */
export function getCounts(progress: readonly DhikrProgress[], round: Round): Counts {
  const entries = progress.filter((entry) => isInRound(entry, round));
  const counts = round.adhkar.map(({ id, repeat }) =>
    Math.min(entries.find(({ dhikrId }) => dhikrId === id)?.count ?? 0, repeat),
  );
  const isFinished = listUnfinishedIndexes(round, counts).length === 0;
  const isExpired =
    isFinished && entries.every(({ date, roundId }) => date < round.date || roundId !== round.id);
  return isExpired ? createEmptyCounts(round) : counts;
}

export function incrementCount({ adhkar }: Round, counts: Counts, dhikrIndex: number): Counts {
  return counts.map((count, index) =>
    index === dhikrIndex && count !== adhkar[index]?.repeat ? count + 1 : count,
  );
}

/** Also drops the entries from before yesterday, which bounds the record's size. */
export function replaceCounts(
  progress: readonly DhikrProgress[],
  round: Round,
  counts: Counts,
  today: CivilDate,
): DhikrProgress[] {
  const yesterday = addDays(today, -1);
  const otherEntries = progress.filter(
    (entry) => entry.date >= yesterday && !isInRound(entry, round),
  );
  const entries = round.adhkar
    .map(({ id }, index) => ({
      dhikrId: id,
      roundId: round.id,
      date: today,
      count: counts[index] ?? 0,
    }))
    .filter(({ count }) => count > 0);
  return [...otherEntries, ...entries];
}
