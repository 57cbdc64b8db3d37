import * as fc from 'fast-check';
import { matchMosque } from '@/domain/mosque/match/matchMosque';
import { parseTypedDay, parseTypedTime } from '@/domain/mosque/match/typedTimes';
import { createMosque } from '@/domain/mosque/mosque';
import { METHOD_IDS } from '@/domain/prayer/methods';
import { createTimetable } from '@/domain/prayer/timetable';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import { addDays } from '@/domain/time/civilDate';
import { buildRows, formatRow } from '@/scripts/mosque/sampleTables';
import { APIA, KARACHI, LONDON, TORONTO, TROMSO } from '@/test/support/localities';
import { addMinutes, expectRows, formatTwelveHour } from './importRows';

const [ROW] = buildRows(LONDON, '2027-01-15', 1);

function matchRow([date, fajr, , ...laterTimes], { site = LONDON, confirmed } = {}) {
  const clockTimes = parseTypedDay([fajr, ...laterTimes]);
  const result = matchMosque({ site, settings: DEFAULT_SETTINGS, date, clockTimes, confirmed });
  const mosque = result.match && createMosque(result.match);
  return { ...result, timetable: createTimetable({ ...site, mosque }, DEFAULT_SETTINGS) };
}

test.each(['6:15', '06.15', '6,15', '615', '6h15', '٦:١٥', '۰۶۱۵', ' 6:15 AM ', '6:15 ص'])(
  '"%s" is read as 6:15',
  (typed) => {
    expect(parseTypedTime(typed)).toBe(375);
  },
);

test.each(['', '6', '6:1', '6:75', '25:00', 'dawn', '1'.repeat(101)])(
  '"%s" is rejected',
  (typed) => {
    expect(parseTypedTime(typed)).toBeNull();
  },
);

test('the typed times are reproduced on their own day', () => {
  const sites = fc.constantFrom(APIA, KARACHI, LONDON, TORONTO);
  fc.assert(
    fc.property(sites, fc.constantFrom(...METHOD_IDS), fc.nat(364), (site, method, dayIndex) => {
      const [row] = buildRows(site, addDays('2027-01-01', dayIndex), 1, { method });
      const { timetable } = matchRow(row, { site, confirmed: ['fajr', 'maghrib', 'isha'] });
      expect(formatRow(timetable, row[0]).toSpliced(2, 1)).toEqual(row.toSpliced(2, 1));
    }),
    { numRuns: 100 },
  );
});

test('a named method and its Asr school are found, and hold all year', () => {
  const rows = buildRows(LONDON, '2027-01-15', 365, { method: 'MWL', asrSchool: 'Hanafi' });
  const result = matchRow(rows[0]);
  expect(result.match.settings).toMatchObject({ method: 'MWL', asrSchool: 'Hanafi' });
  expectRows(result, rows);
});

test('custom angles are found where no named method is near', () => {
  const angles = { method: 'Custom', customFajrAngle: 13.5, customIshaAngle: 19.5 };
  const [row] = buildRows(TORONTO, '2027-01-15', 1, angles);
  expect(matchRow(row, { site: TORONTO }).match.settings).toMatchObject(angles);
});

test('an Isha 75 minutes after Maghrib stays so', () => {
  const { timetable } = matchRow(ROW.with(6, addMinutes(ROW[5], 75)));
  const { maghrib, isha } = timetable.day('2027-06-01');
  expect(isha.at - maghrib.at).toBe(75 * 60_000);
});

test('an Arctic mosque that keeps the times of 64° N is followed', () => {
  const rows = buildRows({ ...TROMSO, lat: 64 }, '2027-04-15', 60, { method: 'MWL' });
  expectRows(matchRow(rows[0], { site: TROMSO }), rows);
});

test('12-hour times give the same match', () => {
  const [date, ...times] = ROW;
  expect(matchRow([date, ...times.map(formatTwelveHour)]).match).toEqual(matchRow(ROW).match);
});

test.each([
  ['fajr', 1, '07:00', 'maybeCongregation'],
  ['dhuhr', 3, '13:00', 'congregation'],
  ['isha', 6, '20:00', 'congregation'],
  ['fajr', 1, '04:12', 'farFromSun'],
  ['maghrib', 5, addMinutes(ROW[5], -5), 'farFromSun'],
])(
  '%s in column %i at %s gets the question %s and stays calculated',
  (prayer, index, time, question) => {
    const { questions, timetable } = matchRow(ROW.with(index, time));
    expect(questions).toEqual({ [prayer]: question });
    expect(timetable.day(ROW[0])[prayer]).toEqual(
      createTimetable(LONDON, DEFAULT_SETTINGS).day(ROW[0])[prayer],
    );
  },
);

test('a round time that the user confirms as the start is fitted', () => {
  const { timetable } = matchRow(ROW.with(1, '07:00'), { confirmed: ['fajr'] });
  expect(formatRow(timetable, ROW[0])[1]).toBe('07:00');
});

test('a sheet of congregation times gives no match', () => {
  expect(matchRow([ROW[0], '07:15', '', '13:00', '15:15', ROW[5], '19:30']).match).toBeNull();
});
