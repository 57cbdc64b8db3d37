import {
  findResumeIndex,
  getCounts,
  incrementCount,
  replaceCounts,
} from '@/domain/adhkar/progress';

const TODAY = '2027-01-07';
const TOMORROW = '2027-01-08';
const ROUND = {
  id: 'night.2027-01-07',
  date: TODAY,
  adhkar: [
    { id: 'first', repeat: 3 },
    { id: 'second', repeat: 1 },
    { id: 'third', repeat: 2 },
  ],
};

test('incrementCount changes only the given index', () => {
  expect(incrementCount(ROUND, [1, 0, 0], 0)).toEqual([2, 0, 0]);
});

test('a count never exceeds repeat', () => {
  expect(incrementCount(ROUND, [3, 0, 0], 0)).toEqual([3, 0, 0]);
});

test('a stored count above repeat is capped', () => {
  expect(getCounts(replaceCounts([], ROUND, [9, 0, 0], TODAY), ROUND)).toEqual([3, 0, 0]);
});

test('another round starts at zero', () => {
  const progress = replaceCounts([], ROUND, [2, 0, 0], TODAY);
  expect(getCounts(progress, { ...ROUND, id: 'other' })).toEqual([0, 0, 0]);
});

test.each([
  ['an unfinished round is kept', [3, 1, 0], TODAY, [3, 1, 0]],
  ['a round finished before it is reset', [3, 1, 2], TODAY, [0, 0, 0]],
  ['a round finished after it is kept', [3, 1, 2], TOMORROW, [3, 1, 2]],
])('after midnight, %s', (_, counts, countDate, expected) => {
  const progress = replaceCounts([], ROUND, counts, countDate);
  expect(getCounts(progress, { ...ROUND, date: TOMORROW })).toEqual(expected);
});

describe('replaceCounts', () => {
  const progress = replaceCounts([], ROUND, [2, 0, 0], TODAY);

  test.each([
    ['round', { ...ROUND, id: 'other' }],
    ['category', { ...ROUND, adhkar: [{ id: 'other', repeat: 1 }] }],
  ])('for another %s keeps the counts', (_, otherRound) => {
    expect(getCounts(replaceCounts(progress, otherRound, [1], TODAY), ROUND)).toEqual([2, 0, 0]);
  });

  test('drops the entries from before yesterday', () => {
    expect(replaceCounts(progress, { ...ROUND, id: 'other' }, [], '2027-01-09')).toEqual([]);
  });
});

test.each([
  [[0, 0, 0], 0],
  [[2, 0, 0], 0],
  [[0, 1, 0], 2],
  [[0, 1, 2], 0],
  [[3, 1, 2], 3],
])('counts %j resume at index %d', (counts, expected) => {
  expect(findResumeIndex(ROUND, counts)).toBe(expected);
});

describe('counts migrated from version 1', () => {
  const dailyRound = { ...ROUND, id: TODAY };

  test.each([
    ['resume if unfinished', [3, 1, 0], [3, 1, 0]],
    ['leave a new round if finished', [3, 1, 2], [0, 0, 0]],
  ])('%s', (_, counts, expected) => {
    expect(getCounts(replaceCounts([], dailyRound, counts, TODAY), ROUND)).toEqual(expected);
  });

  test('move to the first round that continues them', () => {
    const migrated = replaceCounts([], dailyRound, [1, 0, 0], TODAY);
    const progress = replaceCounts(migrated, ROUND, [2, 0, 0], TODAY);
    expect(getCounts(progress, { ...ROUND, id: 'other' })).toEqual([0, 0, 0]);
  });
});
