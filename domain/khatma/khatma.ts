import { addDays, type CivilDate, daysBetween } from '../time/civilDate';
import {
  type Forecast,
  forecastPlan,
  getTargetDate,
  type KhatmaLog,
  type KhatmaPlan,
  type KhatmaTerms,
} from './plan';

/** Plans and logs change together. Both lists are in insertion order. */
export interface Khatma {
  khatmaPlans: KhatmaPlan[];
  khatmaLogs: KhatmaLog[];
}

export interface FinishedPlan {
  id: number;
  finishedOn: CivilDate;
  /** From the first log to the last, inclusive. */
  dayCount: number;
}

interface DateSpan {
  firstDate: CivilDate;
  lastDate: CivilDate;
}

function listPlanLogs({ khatmaLogs }: Khatma, plan: KhatmaPlan): KhatmaLog[] {
  return khatmaLogs.filter(({ planId }) => planId === plan.id);
}

export function applyProgress(plan: KhatmaPlan, unitCount: number): KhatmaPlan {
  const completedUnits = Math.min(unitCount, plan.totalUnits);
  const status = completedUnits === plan.totalUnits ? 'completed' : 'active';
  return { ...plan, completedUnits, status };
}

/**
 * Recomputes the progress of active plans from their logs. The stored `completedUnits` applies only
 * to a plan without logs, so that it preserves the progress if the logs are lost.
 */
export function deriveProgress(khatma: Khatma): Khatma {
  const khatmaPlans = khatma.khatmaPlans.map((plan) => {
    if (plan.status !== 'active') return plan;
    const toUnits = listPlanLogs(khatma, plan).map(({ toUnit }) => toUnit);
    return applyProgress(plan, toUnits.length > 0 ? Math.max(...toUnits) : plan.completedUnits);
  });
  return { ...khatma, khatmaPlans };
}

export function getActivePlan({ khatmaPlans }: Khatma): KhatmaPlan | undefined {
  return khatmaPlans.find(({ status }) => status === 'active');
}

export function getLastLog({ khatmaLogs }: Khatma, plan: KhatmaPlan): KhatmaLog | undefined {
  return khatmaLogs.findLast(({ planId }) => planId === plan.id);
}

/** Returns the plan's last log if it is dated `date`, or the next day, as after travel westward. */
export function getLogForDate(
  khatma: Khatma,
  plan: KhatmaPlan,
  date: CivilDate,
): KhatmaLog | undefined {
  const log = getLastLog(khatma, plan);
  return log && [date, addDays(date, 1)].includes(log.date) ? log : undefined;
}

export function canMarkDay(khatma: Khatma, plan: KhatmaPlan, date: CivilDate): boolean {
  return date >= plan.startDate && !getLogForDate(khatma, plan, date);
}

/** Returns the active plan, or else the plan that was finished on `date`. */
export function getCurrentPlan(khatma: Khatma, date: CivilDate): KhatmaPlan | undefined {
  const lastPlan = khatma.khatmaPlans.at(-1);
  const wasFinishedOnDate = lastPlan && getLogForDate(khatma, lastPlan, date);
  return getActivePlan(khatma) ?? (wasFinishedOnDate ? lastPlan : undefined);
}

/** Forecasts the active plan, or a new one, under `terms`. */
export function forecastTerms(khatma: Khatma, terms: KhatmaTerms, today: CivilDate): Forecast {
  const plan = getActivePlan(khatma);
  const isTodayMarked = plan && getLogForDate(khatma, plan, today);
  const completedUnits = plan?.completedUnits ?? 0;
  return forecastPlan({ ...terms, completedUnits }, isTodayMarked ? addDays(today, 1) : today);
}

/** Counts consecutive logged days up to the last log. A day that is still markable is no gap. */
export function getStreak(
  khatma: Khatma,
  plan: KhatmaPlan,
  earliestMarkableDate: CivilDate,
): number {
  const lastLog = getLastLog(khatma, plan);
  if (!lastLog || daysBetween(lastLog.date, earliestMarkableDate) > 1) return 0;
  const loggedDates = new Set(listPlanLogs(khatma, plan).map(({ date }) => date));
  let streak = 1;
  while (loggedDates.has(addDays(lastLog.date, -streak))) streak++;
  return streak;
}

function getLogSpansByPlanId(logs: readonly KhatmaLog[]): Map<number, DateSpan> {
  const spans = new Map<number, DateSpan>();
  for (const { planId, date } of logs) {
    const span = spans.get(planId);
    if (!span) spans.set(planId, { firstDate: date, lastDate: date });
    else if (date > span.lastDate) span.lastDate = date;
  }
  return spans;
}

/** Newest first. */
export function listFinishedPlans({ khatmaPlans, khatmaLogs }: Khatma): FinishedPlan[] {
  const spans = getLogSpansByPlanId(khatmaLogs);
  return khatmaPlans
    .filter(({ status }) => status === 'completed')
    .map((plan) => {
      const { firstDate, lastDate } = spans.get(plan.id) ?? {
        firstDate: plan.startDate,
        lastDate: getTargetDate(plan),
      };
      return { id: plan.id, finishedOn: lastDate, dayCount: daysBetween(firstDate, lastDate) + 1 };
    })
    .reverse();
}
