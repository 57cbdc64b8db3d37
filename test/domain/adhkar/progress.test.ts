import { countOf, countOnce, reset } from '@/domain/adhkar/progress';

const TODAY = '2027-01-07';
const DHIKR = { id: 'first', repeat: 3 };

test('counting increments today’s entry', () => {
  expect(
    countOf(countOnce([{ dhikrId: 'first', date: TODAY, count: 1 }], DHIKR, TODAY), DHIKR, TODAY),
  ).toBe(2);
});

test('the count never exceeds repeat', () => {
  const progress = [{ dhikrId: 'first', date: TODAY, count: 3 }];
  expect(countOnce(progress, DHIKR, TODAY)).toEqual(progress);
});

test('an entry from another date counts as 0', () => {
  expect(countOf([{ dhikrId: 'first', date: '2027-01-06', count: 2 }], DHIKR, TODAY)).toBe(0);
});

test('counting prunes entries from other dates', () => {
  const progress = countOnce([{ dhikrId: 'second', date: '2027-01-06', count: 2 }], DHIKR, TODAY);
  expect(progress).toEqual([{ dhikrId: 'first', date: TODAY, count: 1 }]);
});

test('reset keeps the counts of other adhkar', () => {
  const otherEntry = { dhikrId: 'second', date: TODAY, count: 1 };
  expect(reset([{ dhikrId: 'first', date: TODAY, count: 2 }, otherEntry], [DHIKR], TODAY)).toEqual([
    otherEntry,
  ]);
});
