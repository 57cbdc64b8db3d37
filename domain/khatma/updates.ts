import type { CivilDate } from '../time/civilDate';
import type { Instant } from '../time/instant';
import { applyProgress, canMarkDay, getActivePlan, getLastLog, type Khatma } from './khatma';
import { getNextPortion, type KhatmaPlan, type KhatmaTerms, TOTAL_UNITS } from './plan';

function replacePlan({ khatmaPlans }: Khatma, plan: KhatmaPlan): KhatmaPlan[] {
  return khatmaPlans.map((other) => (other.id === plan.id ? plan : other));
}

/** Edits the active plan, or starts one. The unit is locked once there is progress. */
export function applyTerms(khatma: Khatma, terms: KhatmaTerms, now: Instant): Khatma {
  const activePlan = getActivePlan(khatma);
  const unit = activePlan?.completedUnits ? activePlan.unit : terms.unit;
  const fields = { ...terms, unit, totalUnits: TOTAL_UNITS[unit] };
  if (activePlan) {
    return { ...khatma, khatmaPlans: replacePlan(khatma, { ...activePlan, ...fields }) };
  }

  // The logs of a damaged plan remain, and must not become the new plan's progress.
  const id =
    Math.max(khatma.khatmaPlans.at(-1)?.id ?? 0, khatma.khatmaLogs.at(-1)?.planId ?? 0) + 1;
  const plan: KhatmaPlan = { ...fields, id, completedUnits: 0, status: 'active', createdAt: now };
  return { ...khatma, khatmaPlans: [...khatma.khatmaPlans, plan] };
}

export function markDay(khatma: Khatma, date: CivilDate): Khatma {
  const plan = getActivePlan(khatma);
  if (!plan || !canMarkDay(khatma, plan, date)) return khatma;
  const portion = getNextPortion(plan, date);
  const id = (khatma.khatmaLogs.at(-1)?.id ?? 0) + 1;
  return {
    khatmaPlans: replacePlan(khatma, applyProgress(plan, portion.toUnit)),
    khatmaLogs: [...khatma.khatmaLogs, { id, planId: plan.id, date, ...portion }],
  };
}

export function removeLastLog(khatma: Khatma, plan: KhatmaPlan): Khatma {
  const log = getLastLog(khatma, plan);
  if (!log) return khatma;
  return {
    khatmaPlans: replacePlan(khatma, applyProgress(plan, log.fromUnit - 1)),
    khatmaLogs: khatma.khatmaLogs.filter((other) => other !== log),
  };
}

export function removePlan(khatma: Khatma, planId: number): Khatma {
  return {
    khatmaPlans: khatma.khatmaPlans.filter((plan) => plan.id !== planId),
    khatmaLogs: khatma.khatmaLogs.filter((log) => log.planId !== planId),
  };
}
