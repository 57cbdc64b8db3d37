import * as fc from 'fast-check';
import { ASR_SCHOOLS, HIGH_LAT_RULES } from '@/domain/prayer/conventions';
import { METHOD_IDS } from '@/domain/prayer/methods';
import { addDays, daysFrom } from '@/domain/time/civilDate';
import { MINUTE } from '@/domain/time/instant';
import { APIA, TROMSO } from '@/test/support/localities';
import { formatLocalDateTime } from '@/test/support/time';
import { buildTimetable } from '@/test/support/timetable';
import { PUBLISHED_DAYS } from './publishedDays';

const anyLatitude = fc
  .oneof(
    fc.integer({ min: -9000, max: 9000 }),
    fc.integer({ min: 6000, max: 7500 }),
    fc.integer({ min: -7500, max: -6000 }),
  )
  .map((hundredths) => hundredths / 100);

/** A real city's longitude, elevation and time zone at any latitude. */
const anyPlace = fc
  .tuple(fc.constantFrom(APIA, ...PUBLISHED_DAYS.map(({ site }) => site)), anyLatitude)
  .map(([site, lat]) => ({ ...TROMSO, ...site, lat }));

const anySettings = fc.record({
  method: fc.constantFrom(...METHOD_IDS),
  asrSchool: fc.constantFrom(...ASR_SCHOOLS),
  highLatRule: fc.constantFrom(...HIGH_LAT_RULES),
  customFajrAngle: fc.integer({ min: 10, max: 22 }),
  customIshaAngle: fc.integer({ min: 10, max: 22 }),
});

const anyDate = fc.nat(3650).map((dayCount) => addDays('2026-01-01', dayCount));

function assertForAnyDay(assertion) {
  const property = fc.property(anyPlace, anySettings, anyDate, (place, settings, date) => {
    assertion(buildTimetable(place, settings), date);
  });
  fc.assert(property, { numRuns: 1500 });
}

/** Checks the six times of `date` and the next Fajr. NaN counts as unordered. */
function isStrictlyOrdered(timetable, date) {
  const times = [...Object.values(timetable.day(date)), timetable.day(addDays(date, 1)).fajr];
  return times.slice(1).every((time, index) => time.at > times[index].at);
}

test('times are strictly ordered through the next Fajr', () => {
  assertForAnyDay((timetable, date) => expect(isStrictlyOrdered(timetable, date)).toBe(true));
});

test('times are whole minutes', () => {
  assertForAnyDay((timetable, date) => {
    for (const { at } of Object.values(timetable.day(date))) expect(at % MINUTE).toBe(0);
  });
});

test('Dhuhr falls on the requested civil date', () => {
  assertForAnyDay((timetable, date) => {
    expect(formatLocalDateTime(timetable.day(date).dhuhr.at, timetable.zone)).toContain(date);
  });
});

describe.each([
  'Tehran',
  'Turkey',
  'UmmAlQura',
  'Moonsighting',
  'London',
  'Norway',
  'Tatarstan',
  'Netherlands',
  'Kosovo',
])('%s', (method) => {
  test.each([65.7, 66.5, 67.4, 69.65, 89])(
    'is ordered on every day of a year at latitude %d',
    (lat) => {
      const timetable = buildTimetable({ ...TROMSO, lat }, { method });
      expect(
        daysFrom('2027-01-01', 365).filter((date) => !isStrictlyOrdered(timetable, date)),
      ).toEqual([]);
    },
  );
});
