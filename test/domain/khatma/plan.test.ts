import { forecastPlan, getExtendedTerms, getTargetDate } from '@/domain/khatma/plan';

const PLAN = { startDate: '2027-01-01', targetDays: 30, unit: 'juz', completedUnits: 20 };

test('a forecast starts no earlier than the start date', () => {
  expect(forecastPlan({ ...PLAN, completedUnits: 0 }, '2026-12-01')).toEqual({
    endDate: '2027-01-30',
    dailyUnits: 1,
    isOverdue: false,
  });
});

test('an extension keeps the original daily portion', () => {
  expect(getTargetDate(getExtendedTerms(PLAN, '2027-03-01'))).toBe('2027-03-10');
});

test('an extension never exceeds 365 target days', () => {
  const terms = getExtendedTerms(PLAN, '2029-03-01');
  expect([terms.targetDays, getTargetDate(terms)]).toEqual([365, '2029-03-10']);
});
