import { getAdjacentPrayers } from '@/domain/prayer/nextPrayer';
import { LONDON, MAKKAH, REYKJAVIK, TROMSO } from '@/test/support/localities';
import { buildTimetable } from '@/test/support/timetable';

const london = buildTimetable(LONDON);

test('sunrise is skipped', () => {
  expect(getAdjacentPrayers(london, london.day('2027-01-07').fajr.at).next.prayer).toBe('dhuhr');
});

test('the next day’s Fajr follows Isha', () => {
  const { next } = getAdjacentPrayers(london, london.day('2027-01-07').isha.at);
  expect(next).toMatchObject({ prayer: 'fajr', date: '2027-01-08' });
});

test('the date comes from the Place’s time zone', () => {
  const { next } = getAdjacentPrayers(buildTimetable(MAKKAH), Date.parse('2027-02-19T20:00-05:00'));
  expect(next).toMatchObject({ prayer: 'fajr', date: '2027-02-20' });
});

test('the previous day’s Maghrib is next when it falls after midnight', () => {
  const { next } = getAdjacentPrayers(buildTimetable(REYKJAVIK), Date.parse('2027-06-22T00:01Z'));
  expect(next).toMatchObject({
    prayer: 'maghrib',
    date: '2027-06-21',
    at: Date.parse('2027-06-22T00:05Z'),
  });
});

test('prayers reordered by adjustments are returned in time order', () => {
  const timetable = buildTimetable(TROMSO, {}, { dhuhr: 30, asr: -30 });
  const { previous, next } = getAdjacentPrayers(timetable, Date.parse('2027-01-19T12:10+01:00'));
  expect([previous.prayer, next.prayer]).toEqual(['asr', 'dhuhr']);
});
