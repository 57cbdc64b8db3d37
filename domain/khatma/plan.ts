import { addDays, type CivilDate, daysBetween } from '../time/civilDate';
import type { Instant } from '../time/instant';

export const KHATMA_UNITS = ['page', 'juz'] as const;
export type KhatmaUnit = (typeof KHATMA_UNITS)[number];

export const KHATMA_STATUSES = ['active', 'completed', 'abandoned'] as const;

/** Pages are those of the Madinah mushaf. */
export const TOTAL_UNITS = { page: 604, juz: 30 } as const;
export const TARGET_DAYS = { min: 1, max: 365, usual: 30 } as const;

export interface KhatmaTerms {
  startDate: CivilDate;
  targetDays: number;
  unit: KhatmaUnit;
}

export interface KhatmaPlan extends KhatmaTerms {
  id: number;
  totalUnits: number;
  completedUnits: number;
  status: (typeof KHATMA_STATUSES)[number];
  createdAt: Instant;
}

export interface Portion {
  fromUnit: number;
  toUnit: number;
}

export interface KhatmaLog extends Portion {
  id: number;
  planId: number;
  date: CivilDate;
}

export function lastDayOf({ startDate, targetDays }: KhatmaTerms): CivilDate {
  return addDays(startDate, targetDays - 1);
}

/** The portion of a day on which the reader is neither behind nor ahead. */
export function paceOf({ unit, targetDays }: KhatmaTerms): number {
  return Math.ceil(TOTAL_UNITS[unit] / targetDays);
}

/** A portion is at least one unit, so more days than units are never used. */
export function finishesEarly({ unit, targetDays }: KhatmaTerms): boolean {
  return targetDays > TOTAL_UNITS[unit];
}

/** What is left, spread over the days that are left: a missed day raises the next portion. */
export function nextPortion(plan: KhatmaPlan, today: CivilDate): Portion {
  const elapsed = Math.max(0, daysBetween(plan.startDate, today));
  const daysLeft = Math.max(1, plan.targetDays - elapsed);
  const size = Math.ceil((plan.totalUnits - plan.completedUnits) / daysLeft);
  return { fromUnit: plan.completedUnits + 1, toUnit: plan.completedUnits + size };
}

/** Terms that finish the rest at the plan's own pace. The start moves up if they would pass a year. */
export function extendedTerms(plan: KhatmaPlan, today: CivilDate): KhatmaTerms {
  const daysNeeded = Math.ceil((plan.totalUnits - plan.completedUnits) / paceOf(plan));
  const span = daysBetween(plan.startDate, today) + daysNeeded;
  const targetDays = Math.min(span, TARGET_DAYS.max);
  return { unit: plan.unit, targetDays, startDate: addDays(plan.startDate, span - targetDays) };
}
