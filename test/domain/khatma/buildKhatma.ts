import { applyTerms, markDay } from '@/domain/khatma/updates';
import { addDays } from '@/domain/time/civilDate';

export const EMPTY_KHATMA = { khatmaPlans: [], khatmaLogs: [] };
export const TERMS = { startDate: '2027-01-01', targetDays: 30, unit: 'page' };

export function listIndexes(count) {
  return Array.from({ length: count }, (_, index) => index);
}

/** Index 0 is `TERMS.startDate`. */
export function getPlanDate(dayIndex) {
  return addDays(TERMS.startDate, dayIndex);
}

export function markDays(khatma, dayIndexes) {
  return dayIndexes.reduce((result, index) => markDay(result, getPlanDate(index)), khatma);
}

/** Builds one plan from TERMS merged with `terms`, with each day in `dayIndexes` marked. */
export function buildKhatma(terms = {}, dayIndexes = []) {
  return markDays(applyTerms(EMPTY_KHATMA, { ...TERMS, ...terms }, 0), dayIndexes);
}
