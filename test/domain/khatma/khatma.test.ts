import * as fc from 'fast-check';
import {
  activePlan,
  deletePlan,
  finishedPlans,
  markToday,
  saveTerms,
  streakOf,
  undoToday,
} from '@/domain/khatma/khatma';
import { addDays } from '@/domain/time/civilDate';

const START_DATE = '2027-02-08';
const EMPTY_KHATMA = { khatmaPlans: [], khatmaLogs: [] };
const TERMS = { startDate: START_DATE, targetDays: 30, unit: 'page' };

function createKhatma(terms = {}) {
  return saveTerms(EMPTY_KHATMA, { ...TERMS, ...terms }, 0);
}

/** Marks each day in `dayIndexes` as done. Index 0 is START_DATE. */
function markDays(khatma, dayIndexes) {
  return dayIndexes.reduce(
    (result, index) => markToday(result, addDays(START_DATE, index)),
    khatma,
  );
}

describe('markToday', () => {
  test('logs pages 1 to 21 on the first day of a 30-day plan', () => {
    expect(markDays(createKhatma(), [0]).khatmaLogs).toEqual([
      { id: 1, planId: 1, date: START_DATE, fromUnit: 1, toUnit: 21 },
    ]);
  });

  test('is idempotent within a day', () => {
    expect(markDays(createKhatma(), [0, 0])).toEqual(markDays(createKhatma(), [0]));
  });

  test('does nothing before the start date', () => {
    expect(markDays(createKhatma(), [-1])).toEqual(createKhatma());
  });

  test('does nothing when travel moves the date back by one day', () => {
    expect(markDays(createKhatma(), [2, 1]).khatmaLogs).toHaveLength(1);
  });

  test('raises the portion after missed days', () => {
    expect(markDays(createKhatma(), [10]).khatmaLogs[0].toUnit).toBe(31);
  });

  test('moves a finished plan to the history', () => {
    const khatma = markDays(createKhatma({ targetDays: 2 }), [0, 1]);
    expect(finishedPlans(khatma)).toEqual([{ id: 1, finishedOn: '2027-02-09', days: 2 }]);
  });

  test('covers each unit exactly once for any plan and any missed days', () => {
    const anyTerms = fc.record({
      targetDays: fc.integer({ min: 1, max: 365 }),
      unit: fc.constantFrom('page', 'juz'),
    });
    const anyReadDays = fc.subarray(Array.from({ length: 400 }, (_, index) => index));
    fc.assert(
      fc.property(anyTerms, anyReadDays, (terms, dayIndexes) => {
        const { khatmaLogs } = markDays(createKhatma(terms), [...dayIndexes, 400]);
        const units = khatmaLogs.flatMap(({ fromUnit, toUnit }) =>
          Array.from({ length: toUnit - fromUnit + 1 }, (_, index) => fromUnit + index),
        );
        const unitCount = terms.unit === 'page' ? 604 : 30;
        expect(units).toEqual(Array.from({ length: unitCount }, (_, index) => index + 1));
      }),
    );
  });
});

describe('undoToday', () => {
  test.each([30, 1])('restores a %d-day plan to its state before markToday', (targetDays) => {
    const khatma = createKhatma({ targetDays });
    expect(undoToday(markDays(khatma, [0]), START_DATE)).toEqual(khatma);
  });

  test('keeps the previous day’s log', () => {
    const khatma = markDays(createKhatma(), [0]);
    expect(undoToday(khatma, addDays(START_DATE, 1))).toEqual(khatma);
  });
});

test.each([
  [4, 3],
  [5, 3],
  [6, 0],
])('after reading on days 0, 2, 3 and 4, the streak on day %d is %d', (dayIndex, expected) => {
  const khatma = markDays(createKhatma(), [0, 2, 3, 4]);
  expect(streakOf(khatma, activePlan(khatma), addDays(START_DATE, dayIndex))).toBe(expected);
});

describe('saveTerms', () => {
  test('edits the active plan instead of adding a second', () => {
    const { khatmaPlans } = saveTerms(createKhatma(), { ...TERMS, unit: 'juz' }, 0);
    expect(khatmaPlans).toMatchObject([{ id: 1, unit: 'juz', totalUnits: 30 }]);
  });

  test('keeps the unit once there is progress', () => {
    const khatma = saveTerms(markDays(createKhatma(), [0]), { ...TERMS, unit: 'juz' }, 0);
    expect(activePlan(khatma)).toMatchObject({ unit: 'page', completedUnits: 21 });
  });
});

test('deletePlan also deletes the plan’s logs', () => {
  expect(deletePlan(markDays(createKhatma(), [0, 1]), 1)).toEqual(EMPTY_KHATMA);
});
