import * as fc from 'fast-check';
import { getActivePlan } from '@/domain/khatma/khatma';
import { applyTerms, removeLastLog, removePlan } from '@/domain/khatma/updates';
import { buildKhatma, EMPTY_KHATMA, listIndexes, TERMS } from './buildKhatma';

describe('markDay', () => {
  test('logs pages 1 to 21 on the first day of a 30-day plan', () => {
    expect(buildKhatma({}, [0]).khatmaLogs).toEqual([
      { id: 1, planId: 1, date: '2027-01-01', fromUnit: 1, toUnit: 21 },
    ]);
  });

  test('is idempotent within a day', () => {
    expect(buildKhatma({}, [0, 0])).toEqual(buildKhatma({}, [0]));
  });

  test('does nothing before the start date', () => {
    expect(buildKhatma({}, [-1])).toEqual(buildKhatma());
  });

  test('does nothing when travel moves the date back by one day', () => {
    expect(buildKhatma({}, [2, 1]).khatmaLogs).toHaveLength(1);
  });

  test('raises the portion after missed days', () => {
    expect(buildKhatma({}, [10]).khatmaLogs[0].toUnit).toBe(31);
  });

  test('covers each unit exactly once for any plan and any missed days', () => {
    const anyTerms = fc.record({
      targetDays: fc.integer({ min: 1, max: 365 }),
      unit: fc.constantFrom('page', 'juz'),
    });
    fc.assert(
      fc.property(anyTerms, fc.subarray(listIndexes(400)), (terms, dayIndexes) => {
        const { khatmaLogs } = buildKhatma(terms, [...dayIndexes, 400]);
        const unitIndexes = khatmaLogs.flatMap(({ fromUnit, toUnit }) =>
          listIndexes(toUnit).slice(fromUnit - 1),
        );
        expect(unitIndexes).toEqual(listIndexes(terms.unit === 'page' ? 604 : 30));
      }),
    );
  });
});

test.each([30, 2])('removeLastLog restores a %d-day plan to the day before', (targetDays) => {
  const khatma = buildKhatma({ targetDays }, [0, 1]);
  expect(removeLastLog(khatma, khatma.khatmaPlans[0])).toEqual(buildKhatma({ targetDays }, [0]));
});

describe('applyTerms', () => {
  test('edits the active plan instead of adding a second', () => {
    const { khatmaPlans } = applyTerms(buildKhatma(), { ...TERMS, unit: 'juz' }, 0);
    expect(khatmaPlans).toMatchObject([{ id: 1, unit: 'juz', totalUnits: 30 }]);
  });

  test('keeps the unit once there is progress', () => {
    const khatma = applyTerms(buildKhatma({}, [0]), { ...TERMS, unit: 'juz' }, 0);
    expect(getActivePlan(khatma)).toMatchObject({ unit: 'page', completedUnits: 21 });
  });
});

test('removePlan also removes the plan’s logs', () => {
  expect(removePlan(buildKhatma({}, [0, 1]), 1)).toEqual(EMPTY_KHATMA);
});
