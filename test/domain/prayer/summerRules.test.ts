import { PRAYERS } from '@/domain/prayer/prayers';
import { isEstimated } from '@/domain/prayer/timetable';
import { addDays, daysFrom } from '@/domain/time/civilDate';
import { DAY, HOUR, MINUTE } from '@/domain/time/instant';
import { LONDON, MAKKAH, PARIS, TROMSO } from '@/test/support/localities';
import { formatLocalTime } from '@/test/support/time';
import { buildTimetable } from '@/test/support/timetable';

const ZWOLLE = { ...PARIS, lat: 52.5125, lng: 6.0944, timezone: 'Europe/Amsterdam', country: 'NL' };

function listEstimatedPrayers(day) {
  return PRAYERS.filter((prayer) => isEstimated(day[prayer]));
}

describe('Diyanet, chosen by hand', () => {
  const day = buildTimetable(ZWOLLE, { method: 'Turkey' }).day('2026-07-31');

  test('gives the published 04:04 and 23:09 in Zwolle on 2026-07-31', () => {
    expect(formatLocalTime(day.fajr.at, ZWOLLE.timezone)).toBe('04:04');
    expect(formatLocalTime(day.isha.at, ZWOLLE.timezone)).toBe('23:09');
  });

  test('marks only Fajr and Isha as estimated on that day', () => {
    expect(listEstimatedPrayers(day)).toEqual(['fajr', 'isha']);
  });

  test.each([
    ['2027-06-21', 19],
    ['2027-12-21', 5],
  ])('on %s limits the day at latitude 65 to %d hours', (date, hours) => {
    const { sunrise, maghrib } = buildTimetable({ ...TROMSO, lat: 65 }, { method: 'Turkey' }).day(
      date,
    );
    // Every method adds a minute to Maghrib.
    expect(maghrib.at - sunrise.at).toBe(hours * HOUR + MINUTE);
    expect([sunrise, maghrib].every(isEstimated)).toBe(true);
  });
});

test("Norway's Fajr stays at Trondheim's published 04:09 through most of April", () => {
  const { day } = buildTimetable({ ...TROMSO, lat: 63.4305, lng: 10.3951 });
  const times = daysFrom('2026-04-01', 26).map((date) =>
    formatLocalTime(day(date).fajr.at, TROMSO.timezone),
  );
  expect(new Set(times)).toEqual(new Set(['04:09']));
});

test("a high-latitude rule that the user chose replaces the publisher's", () => {
  const calculateFajr = (method) =>
    buildTimetable(ZWOLLE, { method, highLatRule: 'SeventhOfNight' }).day('2027-06-21').fajr;
  expect(calculateFajr('Netherlands')).toEqual(calculateFajr('MWL'));
});

test.each(['Turkey', 'Netherlands', 'Belgium', 'Norway', 'Moscow', 'Tatarstan'])(
  '%s estimates nothing in the tropics',
  (method) => {
    expect(listEstimatedPrayers(buildTimetable(MAKKAH, { method }).day('2027-06-21'))).toEqual([]);
  },
);

describe.each(['Turkey', 'Netherlands', 'Belgium', 'Norway', 'Moscow', 'London'])(
  '%s',
  (method) => {
    test.each([44.6, 48.5, 50.8, 53.2])(
      'moves by at most 7 minutes a day at latitude %d',
      (lat) => {
        const { day } = buildTimetable({ ...ZWOLLE, lat }, { method });
        const dailyChanges = daysFrom('2028-01-01', 366).flatMap((date) =>
          PRAYERS.map((prayer) =>
            Math.abs(day(addDays(date, 1))[prayer].at - day(date)[prayer].at - DAY),
          ),
        );
        expect(Math.max(...dailyChanges)).toBeLessThanOrEqual(7 * MINUTE);
      },
    );
  },
);

test.each(['London', 'Moonsighting', 'ParisMosque'])('%s ignores the selected rule', (method) => {
  const calculateDay = (highLatRule) =>
    buildTimetable(LONDON, { method, highLatRule }).day('2027-06-21');
  expect(calculateDay('SeventhOfNight')).toEqual(calculateDay('TwilightAngle'));
});
