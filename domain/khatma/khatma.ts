import { addDays, type CivilDate, daysBetween } from '../time/civilDate';
import type { Instant } from '../time/instant';
import {
  type KhatmaLog,
  type KhatmaPlan,
  type KhatmaTerms,
  lastDayOf,
  nextPortion,
  TOTAL_UNITS,
} from './plan';

/** Plans and logs change together. Both lists run oldest first. */
export interface Khatma {
  khatmaPlans: KhatmaPlan[];
  khatmaLogs: KhatmaLog[];
}

export function activePlan({ khatmaPlans }: Khatma): KhatmaPlan | undefined {
  return khatmaPlans.find(({ status }) => status === 'active');
}

export interface FinishedPlan {
  id: number;
  finishedOn: CivilDate;
  days: number;
}

/** Newest first. */
export function finishedPlans({ khatmaPlans, khatmaLogs }: Khatma): FinishedPlan[] {
  const lastRead = new Map<number, CivilDate>();
  for (const { planId, date } of khatmaLogs) lastRead.set(planId, date);
  return khatmaPlans
    .filter(({ status }) => status === 'completed')
    .map((plan) => {
      const finishedOn = lastRead.get(plan.id) ?? lastDayOf(plan);
      return { id: plan.id, finishedOn, days: daysBetween(plan.startDate, finishedOn) + 1 };
    })
    .reverse();
}

/** A log dated tomorrow counts too: travel westward can bring a day back. */
export function todaysLog(
  khatma: Khatma,
  plan: KhatmaPlan,
  today: CivilDate,
): KhatmaLog | undefined {
  const last = khatma.khatmaLogs.findLast(({ planId }) => planId === plan.id);
  return last && [today, addDays(today, 1)].includes(last.date) ? last : undefined;
}

/** The active plan, or else the one that was finished today. */
export function currentPlan(khatma: Khatma, today: CivilDate): KhatmaPlan | undefined {
  const last = khatma.khatmaPlans.at(-1);
  return activePlan(khatma) ?? (last && todaysLog(khatma, last, today) && last);
}

/** Consecutive days of reading that end today or yesterday. */
export function streakOf({ khatmaLogs }: Khatma, plan: KhatmaPlan, today: CivilDate): number {
  const read = new Set(
    khatmaLogs.filter(({ planId }) => planId === plan.id).map(({ date }) => date),
  );
  const end = read.has(today) ? today : addDays(today, -1);
  let streak = 0;
  while (read.has(addDays(end, -streak))) streak++;
  return streak;
}

function withPlan({ khatmaPlans }: Khatma, plan: KhatmaPlan): KhatmaPlan[] {
  return khatmaPlans.map((other) => (other.id === plan.id ? plan : other));
}

/** Edits the active plan, or starts one. The unit is locked once there is progress. */
export function saveTerms(khatma: Khatma, terms: KhatmaTerms, now: Instant): Khatma {
  const active = activePlan(khatma);
  const unit = active?.completedUnits ? active.unit : terms.unit;
  const agreed = { ...terms, unit, totalUnits: TOTAL_UNITS[unit] };
  if (active) return { ...khatma, khatmaPlans: withPlan(khatma, { ...active, ...agreed }) };

  const id =
    Math.max(khatma.khatmaPlans.at(-1)?.id ?? 0, khatma.khatmaLogs.at(-1)?.planId ?? 0) + 1;
  const plan: KhatmaPlan = { ...agreed, id, completedUnits: 0, status: 'active', createdAt: now };
  return { ...khatma, khatmaPlans: [...khatma.khatmaPlans, plan] };
}

export function markToday(khatma: Khatma, today: CivilDate): Khatma {
  const plan = activePlan(khatma);
  if (!plan || today < plan.startDate || todaysLog(khatma, plan, today)) return khatma;
  const portion = nextPortion(plan, today);
  const status = portion.toUnit === plan.totalUnits ? 'completed' : 'active';
  const id = (khatma.khatmaLogs.at(-1)?.id ?? 0) + 1;
  return {
    khatmaPlans: withPlan(khatma, { ...plan, completedUnits: portion.toUnit, status }),
    khatmaLogs: [...khatma.khatmaLogs, { id, planId: plan.id, date: today, ...portion }],
  };
}

export function undoToday(khatma: Khatma, today: CivilDate): Khatma {
  const plan = currentPlan(khatma, today);
  const log = plan && todaysLog(khatma, plan, today);
  if (!plan || !log) return khatma;
  return {
    khatmaPlans: withPlan(khatma, { ...plan, completedUnits: log.fromUnit - 1, status: 'active' }),
    khatmaLogs: khatma.khatmaLogs.filter((other) => other !== log),
  };
}

export function deletePlan(khatma: Khatma, id: number): Khatma {
  return {
    khatmaPlans: khatma.khatmaPlans.filter((plan) => plan.id !== id),
    khatmaLogs: khatma.khatmaLogs.filter((log) => log.planId !== id),
  };
}
