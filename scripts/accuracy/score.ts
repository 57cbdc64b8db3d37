import { type Prayer, PRAYERS } from '@/domain/prayer/prayers';
import { wrap } from '@/domain/range';
import type { CivilDate } from '@/domain/time/civilDate';
import { DAY, type Instant, MINUTE } from '@/domain/time/instant';
import { wallTimeOf } from '@/domain/time/timeOfDay';
import { instantAt } from '@/domain/time/zone';
import type { PublishedTimetable } from './publishedTimetable';

const TOLERANCE_MS = 2 * MINUTE;

export type TimeCalculator = (date: CivilDate, prayer: Prayer) => Instant;

/** Both values are ratios from 0 to 1. */
export interface Score {
  withinTolerance: number;
  earlyMaghrib: number;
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

function calculateMean(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

export function scoreErrors(errors: readonly TimeError[]): Score {
  const maghribErrors = errors.filter(({ prayer }) => prayer === 'maghrib');
  return {
    withinTolerance:
      errors.filter(({ errorMs }) => Math.abs(errorMs) <= TOLERANCE_MS).length / errors.length,
    earlyMaghrib: maghribErrors.filter(({ errorMs }) => errorMs < 0).length / maghribErrors.length,
  };
}

export function averageScores(scores: readonly Score[]): Score {
  return {
    withinTolerance: calculateMean(scores.map((score) => score.withinTolerance)),
    earlyMaghrib: calculateMean(scores.map((score) => score.earlyMaghrib)),
  };
}
