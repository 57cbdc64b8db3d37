import { CalculationMethod, Coordinates, HighLatitudeRule, PrayerTimes } from 'adhan';
import { Body, Equator, Horizon, Observer } from 'astronomy-engine';
import * as fc from 'fast-check';
import { calculateSunDay } from '@/domain/prayer/sun';
import { isEstimated } from '@/domain/prayer/timetable';
import { addDays, daysFrom, utcMidnight } from '@/domain/time/civilDate';
import { MINUTE } from '@/domain/time/instant';
import { LONDON, TROMSO } from '@/test/support/localities';
import { formatLocalTime } from '@/test/support/time';
import { buildTimetable } from '@/test/support/timetable';

const anyDate = fc.nat(3650).map((dayCount) => addDays('2026-01-01', dayCount));

function anyDegrees(min, max) {
  return fc
    .noBias(fc.integer({ min: min * 100, max: max * 100 }))
    .map((hundredths) => hundredths / 100);
}

/** The sun's geometric altitude by astronomy-engine, which shares no code with adhan. */
function measureAltitude(instant, { lat, lng }) {
  const observer = new Observer(lat, lng, 0);
  const { ra, dec } = Equator(Body.Sun, new Date(instant), observer, true, true);
  return Horizon(new Date(instant), observer, ra, dec).altitude;
}

test('the sun is within 0.05° of the requested altitude at every crossing', () => {
  const convention = { method: { fajr: { angle: 18 }, isha: { angle: 15 } }, asrSchool: 'Shafi' };
  const altitudes = { fajr: -18, sunrise: -50 / 60, sunset: -50 / 60, isha: -15 };
  const property = fc.property(
    anyDegrees(-80, 80),
    anyDegrees(-179, 179),
    anyDate,
    (lat, lng, date) => {
      const sun = calculateSunDay(utcMidnight(date), { lat, lng }, 0, convention);
      for (const [event, altitude] of Object.entries(altitudes)) {
        if (sun[event] === null) continue;
        expect(measureAltitude(sun[event], sun.position)).toBeCloseTo(altitude, 1);
      }
    },
  );
  fc.assert(property, { numRuns: 2000 });
});

describe('on a day when the sun grazes the twilight angle', () => {
  test("Southampton's Isha is 22:23 on 2027-07-18", () => {
    const { isha } = buildTimetable({ ...LONDON, lat: 50.904, lng: -1.404 }).day('2027-07-18');
    expect(formatLocalTime(isha.at, 'Europe/London')).toBe('22:23');
  });

  test("Naberezhnye Chelny's Fajr by MWL is 01:09 on 2029-05-05", () => {
    const place = { ...LONDON, lat: 55.725, lng: 52.411, timezone: 'Europe/Moscow' };
    const { fajr } = buildTimetable(place, { method: 'MWL' }).day('2029-05-05');
    expect(formatLocalTime(fajr.at, place.timezone)).toBe('01:09');
  });
});

describe('Asr under a low sun', () => {
  test.each([60, 64, 66, 67.3, 69.6492, 78.2])(
    'is never earlier for Hanafi at latitude %d',
    (lat) => {
      const standard = buildTimetable({ ...TROMSO, lat });
      const hanafi = buildTimetable({ ...TROMSO, lat }, { asrSchool: 'Hanafi' });
      expect(
        daysFrom('2027-01-01', 365).filter(
          (date) => hanafi.day(date).asr.at < standard.day(date).asr.at,
        ),
      ).toEqual([]);
    },
  );

  test('is marked as estimated in Tromsø on 2027-11-17', () => {
    const { asr } = buildTimetable(TROMSO, { asrSchool: 'Hanafi' }).day('2027-11-17');
    expect(isEstimated(asr)).toBe(true);
  });
});

describe.each([
  ['MWL', 'TwilightAngle', 'MuslimWorldLeague', HighLatitudeRule.TwilightAngle],
  ['MWL', 'SeventhOfNight', 'MuslimWorldLeague', HighLatitudeRule.SeventhOfTheNight],
  ['MWL', 'MiddleOfNight', 'MuslimWorldLeague', HighLatitudeRule.MiddleOfTheNight],
  ['Moonsighting', 'TwilightAngle', 'MoonsightingCommittee', HighLatitudeRule.TwilightAngle],
])('%s with %s', (method, highLatRule, adhanMethod, adhanRule) => {
  test.each([-54, -20, 30, 52, 57, 63])("gives adhan's Fajr and Isha at latitude %d", (lat) => {
    const timetable = buildTimetable({ ...LONDON, lat }, { method, highLatRule });
    const parameters = CalculationMethod[adhanMethod]();
    parameters.highLatitudeRule = adhanRule;
    for (const date of ['2027-03-21', '2027-06-21', '2027-09-21', '2027-12-21']) {
      const coordinates = new Coordinates(lat, LONDON.lng);
      const expected = new PrayerTimes(coordinates, new Date(`${date}T12:00`), parameters);
      for (const prayer of ['fajr', 'isha']) {
        expect(Math.abs(timetable.day(date)[prayer].at - expected[prayer])).toBeLessThan(
          1.5 * MINUTE,
        );
      }
    }
  });
});
