import { findOrderConflict } from '@/domain/prayer/orderConflict';
import { PRAYERS } from '@/domain/prayer/prayers';
import { LONDON, TROMSO } from '@/test/support/localities';
import { buildTimetable } from '@/test/support/timetable';

const SETTINGS = { method: 'MWL', highLatRule: 'MiddleOfNight' };

function findConflict(prayer, adjustments, place = LONDON, date = '2027-06-22') {
  const timetable = buildTimetable(place, SETTINGS, adjustments);
  return findOrderConflict(timetable, timetable.day(date)[prayer]);
}

test.each(PRAYERS)('an unadjusted %s has no conflict', (prayer) => {
  expect(findConflict(prayer, {})).toBeNull();
});

test("Isha can fall after the next day's Fajr", () => {
  expect(findConflict('isha', { isha: 5 })).toMatchObject({
    relation: 'after',
    other: { prayer: 'fajr', date: '2027-06-23' },
  });
});

test("Fajr can fall before the previous day's Isha", () => {
  expect(findConflict('fajr', { fajr: -5 })).toMatchObject({
    relation: 'before',
    other: { prayer: 'isha', date: '2027-06-21' },
  });
});

test('two times in the same minute conflict', () => {
  expect(findConflict('isha', { isha: 1 })).toMatchObject({ relation: 'same' });
});

test('Dhuhr can fall after Asr on a short day', () => {
  expect(findConflict('dhuhr', { dhuhr: 30 }, TROMSO, '2027-11-13')).toMatchObject({
    relation: 'after',
    other: { prayer: 'asr', date: '2027-11-13' },
  });
});
