import { addDays, type CivilDate, daysBetween } from '../time/civilDate';
import type { Instant } from '../time/instant';

export const KHATMA_UNITS = ['page', 'juz'] as const;
export type KhatmaUnit = (typeof KHATMA_UNITS)[number];

export const KHATMA_STATUSES = ['active', 'completed', 'abandoned'] as const;

/** Pages are those of the Madinah mushaf. */
export const TOTAL_UNITS = { page: 604, juz: 30 } as const;
export const TARGET_DAYS = { min: 1, max: 365, default: 30 } as const;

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

/** The outcome of a plan if no further day is missed. */
export interface Forecast {
  endDate: CivilDate;
  /** The size of the next portion. Later portions are equal or one unit smaller. */
  dailyUnits: number;
  /** True if none of the target days is left to read on. */
  isOverdue: boolean;
}

type PlanProgress = KhatmaTerms & Pick<KhatmaPlan, 'completedUnits'>;

export function getTargetDate({ startDate, targetDays }: KhatmaTerms): CivilDate {
  return addDays(startDate, targetDays - 1);
}

function countRemainingUnits({ unit, completedUnits }: PlanProgress): number {
  return TOTAL_UNITS[unit] - completedUnits;
}

function countRemainingDays({ startDate, targetDays }: KhatmaTerms, date: CivilDate): number {
  const elapsedDays = Math.max(0, daysBetween(startDate, date));
  return Math.max(1, targetDays - elapsedDays);
}

/** Divides the remaining units by the remaining days, so a missed day raises the next portion. */
export function getNextPortion(plan: PlanProgress, date: CivilDate): Portion {
  const size = Math.ceil(countRemainingUnits(plan) / countRemainingDays(plan, date));
  return { fromUnit: plan.completedUnits + 1, toUnit: plan.completedUnits + size };
}

export function forecastPlan(plan: PlanProgress, firstUnreadDate: CivilDate): Forecast {
  const firstDate = firstUnreadDate > plan.startDate ? firstUnreadDate : plan.startDate;
  // A portion is at least one unit, so a plan with more days than units ends before its target.
  const dayCount = Math.min(countRemainingDays(plan, firstDate), countRemainingUnits(plan));
  return {
    endDate: addDays(firstDate, dayCount - 1),
    dailyUnits: getNextPortion(plan, firstDate).toUnit - plan.completedUnits,
    isOverdue: firstDate > getTargetDate(plan),
  };
}

/** Finishes the rest at the plan's average pace. `startDate` moves if `targetDays` would overflow. */
export function getExtendedTerms(plan: PlanProgress, today: CivilDate): KhatmaTerms {
  const dailyUnits = Math.ceil(TOTAL_UNITS[plan.unit] / plan.targetDays);
  const extraDays = Math.ceil(countRemainingUnits(plan) / dailyUnits);
  const totalDays = daysBetween(plan.startDate, today) + extraDays;
  const targetDays = Math.min(totalDays, TARGET_DAYS.max);
  const startDate = addDays(plan.startDate, totalDays - targetDays);
  return { unit: plan.unit, targetDays, startDate };
}
