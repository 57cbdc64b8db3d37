import { type Prayer, PRAYERS } from '@/domain/prayer/prayers';
import { wrap } from '@/domain/range';
import type { CivilDate } from '@/domain/time/civilDate';
import { DAY, type Instant, MINUTE } from '@/domain/time/instant';
import { wallTimeOf } from '@/domain/time/timeOfDay';
import { instantAt } from '@/domain/time/zone';
import type { PublishedTimetable } from './publishedTimetable';

const TOLERANCE_MS = 2 * MINUTE;

export type TimeCalculator = (date: CivilDate, prayer: Prayer) => Instant;

/** Ratios run from 0 to 1. A value is null where no published time bears on it. */
export interface Score {
  withinTolerance: number | null;
  earlyMaghrib: number | null;
  lateFajr: number | null;
  maxErrorMs: number | null;
}

export interface TimeError {
  prayer: Prayer;
  /** Calculated minus published time. */
  errorMs: number;
}

export function measureErrors(
  published: PublishedTimetable,
  calculateTime: TimeCalculator,
): TimeError[] {
  return published.days.flatMap(([date, ...times]) =>
    PRAYERS.flatMap((prayer, index) => {
      const time = times[index];
      if (!time) return [];
      const expected = instantAt(date, wallTimeOf(time), published.timezone);
      // Wrapped to ±12 hours, because a published time after midnight keeps its row's date.
      const errorMs = wrap(calculateTime(date, prayer) - expected + DAY / 2, DAY) - DAY / 2;
      return { prayer, errorMs };
    }),
  );
}

function calculateMean(values: readonly number[]): number | null {
  return values.length > 0 ? values.reduce((sum, value) => sum + value) / values.length : null;
}

function findMax(values: readonly number[]): number | null {
  return values.length > 0 ? values.reduce((max, value) => Math.max(max, value)) : null;
}

export function scoreErrors(errors: readonly TimeError[]): Score {
  const listErrorsMs = (prayer: Prayer): number[] =>
    errors.filter((error) => error.prayer === prayer).map(({ errorMs }) => errorMs);
  const absoluteErrorsMs = errors.map(({ errorMs }) => Math.abs(errorMs));
  return {
    withinTolerance: calculateMean(absoluteErrorsMs.map((ms) => Number(ms <= TOLERANCE_MS))),
    earlyMaghrib: calculateMean(listErrorsMs('maghrib').map((ms) => Number(ms < 0))),
    lateFajr: calculateMean(listErrorsMs('fajr').map((ms) => Number(ms > TOLERANCE_MS))),
    maxErrorMs: findMax(absoluteErrorsMs),
  };
}

export function averageScores(scores: readonly Score[]): Score {
  const listValues = (key: keyof Score): number[] => scores.flatMap((score) => score[key] ?? []);
  return {
    withinTolerance: calculateMean(listValues('withinTolerance')),
    earlyMaghrib: calculateMean(listValues('earlyMaghrib')),
    lateFajr: calculateMean(listValues('lateFajr')),
    maxErrorMs: findMax(listValues('maxErrorMs')),
  };
}
