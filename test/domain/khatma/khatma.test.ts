import * as fc from 'fast-check';
import {
  deriveProgress,
  forecastTerms,
  getActivePlan,
  getStreak,
  listFinishedPlans,
} from '@/domain/khatma/khatma';
import { applyTerms } from '@/domain/khatma/updates';
import { buildKhatma, getPlanDate, listIndexes, markDays, TERMS } from './buildKhatma';

describe('deriveProgress', () => {
  function corruptPlan({ khatmaPlans: [plan], khatmaLogs }, fields) {
    return { khatmaPlans: [{ ...plan, ...fields }], khatmaLogs };
  }

  test.each([0, 500, 604])('replaces a completedUnits of %d', (completedUnits) => {
    const khatma = buildKhatma({}, listIndexes(18));
    expect(deriveProgress(corruptPlan(khatma, { completedUnits }))).toEqual(khatma);
  });

  test('completes an active plan whose logs reach the last unit', () => {
    const khatma = buildKhatma({ targetDays: 1 }, [0]);
    expect(deriveProgress(corruptPlan(khatma, { status: 'active' }))).toEqual(khatma);
  });

  test('keeps the progress of a plan whose logs are lost', () => {
    const khatma = { ...buildKhatma({}, [0]), khatmaLogs: [] };
    expect(getActivePlan(deriveProgress(khatma)).completedUnits).toBe(21);
  });
});

describe('forecastTerms', () => {
  test('gives the date on which daily reading finishes, for any plan and any missed days', () => {
    const anyTerms = fc.record({
      targetDays: fc.integer({ min: 22, max: 365 }),
      unit: fc.constantFrom('page', 'juz'),
    });
    fc.assert(
      fc.property(anyTerms, fc.subarray(listIndexes(21)), (terms, dayIndexes) => {
        const khatma = buildKhatma(terms, dayIndexes);
        const { endDate } = forecastTerms(khatma, getActivePlan(khatma), getPlanDate(20));
        const [finishedPlan] = listFinishedPlans(markDays(khatma, listIndexes(365).slice(20)));
        expect(endDate).toBe(finishedPlan.finishedOn);
      }),
    );
  });

  test.each([
    [11, 11, true],
    [11, 12, false],
    [12, 12, true],
    [12, 13, false],
  ])('on day 12 with %d days read, %d target days give isOverdue %s', (days, target, expected) => {
    const khatma = buildKhatma({}, listIndexes(days));
    const terms = { ...TERMS, targetDays: target };
    expect(forecastTerms(khatma, terms, '2027-01-12').isOverdue).toBe(expected);
  });
});

test.each([
  [3, 3],
  [4, 3],
  [5, 3],
  [6, 0],
])('after reading on days 0, 2, 3 and 4, the streak on day %d is %d', (dayIndex, expected) => {
  const khatma = buildKhatma({}, [0, 2, 3, 4]);
  expect(getStreak(khatma, getActivePlan(khatma), getPlanDate(dayIndex))).toBe(expected);
});

test('a finished plan spans its first log to its last, whatever its start date', () => {
  const terms = { ...TERMS, startDate: '2027-01-08', targetDays: 2 };
  const khatma = markDays(applyTerms(buildKhatma({}, listIndexes(7)), terms, 0), [7, 8]);
  expect(listFinishedPlans(khatma)).toEqual([{ id: 1, finishedOn: '2027-01-09', dayCount: 9 }]);
});
