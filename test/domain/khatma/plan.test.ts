import { extendedTerms, finishesEarly, lastDayOf } from '@/domain/khatma/plan';

const PLAN = {
  startDate: '2027-01-01',
  targetDays: 30,
  unit: 'juz',
  totalUnits: 30,
  completedUnits: 20,
};

test.each([
  ['juz', 30, false],
  ['juz', 31, true],
  ['page', 365, false],
])('finishesEarly for unit %s over %d days is %s', (unit, targetDays, expected) => {
  expect(finishesEarly({ ...PLAN, unit, targetDays })).toBe(expected);
});

test('an extension keeps the original daily portion', () => {
  expect(lastDayOf(extendedTerms(PLAN, '2027-03-01'))).toBe('2027-03-10');
});

test('an extension never exceeds 365 target days', () => {
  const terms = extendedTerms(PLAN, '2029-03-01');
  expect([terms.targetDays, lastDayOf(terms)]).toEqual([365, '2029-03-10']);
});
