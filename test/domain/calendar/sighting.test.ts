import { getSightingQuestion } from '@/domain/calendar/sighting';
import { daysFrom } from '@/domain/time/civilDate';
import { buildCalendar } from './buildCalendar';

function listQuestionDates(options) {
  const calendar = buildCalendar(options);
  return daysFrom('2027-01-01', 365).filter((date) => getSightingQuestion(calendar, date));
}

test.each([
  ['US', ['2027-02-06', '2027-03-08']],
  ['PK', ['2027-02-07', '2027-03-09']],
])('in %s the questions of 2027 fall on %j', (country, expected) => {
  expect(listQuestionDates({ country })).toEqual(expected);
});

test('29 Sha’ban offers the day before the expected start, and the expected start', () => {
  expect(getSightingQuestion(buildCalendar(), '2027-02-06')).toEqual({
    kind: 'ramadan',
    answers: [
      { year: 1448, start: '2027-02-07', dayCount: null },
      { year: 1448, start: '2027-02-08', dayCount: null },
    ],
  });
});

test('29 Ramadan offers both lengths, counted from the start that is in effect', () => {
  expect(getSightingQuestion(buildCalendar({ hijriOffset: -1 }), '2027-03-09')).toEqual({
    kind: 'eid',
    answers: [
      { year: 1448, start: '2027-02-09', dayCount: 29 },
      { year: 1448, start: '2027-02-09', dayCount: 30 },
    ],
  });
});

test('an announced start leaves one question, on its own 29th day', () => {
  const announcements = [{ year: 1448, start: '2027-02-07', dayCount: null }];
  expect(listQuestionDates({ announcements })).toEqual(['2027-03-07']);
});

test('an announced length leaves no question', () => {
  const announcements = [{ year: 1448, start: '2027-02-08', dayCount: 30 }];
  expect(listQuestionDates({ announcements })).toEqual([]);
});

test('last year’s announcement leaves both questions', () => {
  const announcements = [{ year: 1447, start: '2026-02-18', dayCount: 30 }];
  expect(listQuestionDates({ announcements })).toHaveLength(2);
});
