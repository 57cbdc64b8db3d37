import { PRAYERS } from '@/domain/prayer/prayers';
import { isEstimated } from '@/domain/prayer/timetable';
import { daysFrom } from '@/domain/time/civilDate';
import { MINUTE } from '@/domain/time/instant';
import { APIA, LONDON, MAKKAH, PARIS, TORONTO, TROMSO } from '@/test/support/localities';
import { formatLocalDateTime, formatLocalTime } from '@/test/support/time';
import { buildTimetable } from '@/test/support/timetable';

describe('time zones', () => {
  test.each([
    ['2027-03-13', '12:28'],
    ['2027-03-14', '13:28'],
  ])('Dhuhr in Toronto on %s is %s across the DST change', (date, expected) => {
    const { dhuhr } = buildTimetable(TORONTO).day(date);
    expect(formatLocalTime(dhuhr.at, TORONTO.timezone)).toBe(expected);
  });

  test.each([
    APIA,
    { ...APIA, lat: 1.87, lng: -157.43, timezone: 'Pacific/Kiritimati' },
    { ...APIA, lat: 52.85, lng: 173.2, timezone: 'America/Adak' },
    { ...APIA, lat: -16.8, lng: -180, timezone: 'Pacific/Fiji' },
  ])('Dhuhr falls on the requested date in $timezone', (place) => {
    const { dhuhr } = buildTimetable(place).day('2027-01-07');
    expect(formatLocalDateTime(dhuhr.at, place.timezone)).toMatch(/^2027-01-07/);
  });
});

describe('high-latitude rules', () => {
  test('the default rule gives London 02:31 and 23:27 at midsummer with MWL', () => {
    const { fajr, isha } = buildTimetable(LONDON, { method: 'MWL' }).day('2027-06-21');
    expect(formatLocalTime(fajr.at, LONDON.timezone)).toBe('02:31');
    expect(formatLocalTime(isha.at, LONDON.timezone)).toBe('23:27');
  });

  test('MiddleOfNight keeps Isha before the next Fajr', () => {
    const timetable = buildTimetable(LONDON, { method: 'MWL', highLatRule: 'MiddleOfNight' });
    expect(timetable.day('2027-06-21').isha.at).toBeLessThan(timetable.day('2027-06-22').fajr.at);
  });

  describe.each(['MWL', 'ISNA'])('SeventhOfNight in Paris at midsummer with %s', (method) => {
    const day = buildTimetable(PARIS, { method, highLatRule: 'SeventhOfNight' }).day('2027-06-21');

    test('gives 04:40 and 23:05', () => {
      expect(formatLocalTime(day.fajr.at, PARIS.timezone)).toBe('04:40');
      expect(formatLocalTime(day.isha.at, PARIS.timezone)).toBe('23:05');
    });

    test('attributes only Fajr and Isha to the rule', () => {
      expect(PRAYERS.filter((prayer) => day[prayer].basis === 'highLatitude')).toEqual([
        'fajr',
        'isha',
      ]);
    });
  });

  test.each([60, 64, 66, 67.3, 68.4, 69.6492, 71, 78.2])(
    'Fajr and Isha are marked as estimated from May to July at latitude %d',
    (lat) => {
      const timetable = buildTimetable({ ...TROMSO, lat });
      const times = daysFrom('2027-05-01', 92).flatMap((date) => [
        timetable.day(date).fajr,
        timetable.day(date).isha,
      ]);
      expect(times.filter((time) => !isEstimated(time))).toEqual([]);
    },
  );
});

describe.each(['2027-06-21', '2027-01-07'])('Tromsø on %s, with no sunrise or sunset', (date) => {
  const times = Object.values(buildTimetable(TROMSO).day(date));

  test('uses the times of latitude 64', () => {
    const expected = Object.values(buildTimetable({ ...TROMSO, lat: 64 }).day(date));
    expect(times.map(({ at }) => at)).toEqual(expected.map(({ at }) => at));
  });

  test('marks all six times as polar estimates', () => {
    expect(times.map(({ basis }) => basis)).toEqual(Array(6).fill('polar'));
  });
});

describe('Tromsø on 2027-01-19, when adhan puts Asr after Maghrib', () => {
  const day = buildTimetable(TROMSO, { method: 'MWL' }).day('2027-01-19');

  test('keeps the real sunset and moves Asr before it', () => {
    const times = [day.dhuhr, day.asr, day.maghrib].map(({ at }) =>
      formatLocalTime(at, TROMSO.timezone),
    );
    expect(times).toEqual(['11:56', '12:30', '13:06']);
  });

  test('marks only Asr as estimated', () => {
    expect(PRAYERS.filter((prayer) => isEstimated(day[prayer]))).toEqual(['asr']);
  });
});

describe('Umm al-Qura Isha', () => {
  test.each([-2, 0, 2])(
    'is the published 20:15 on 2027-02-08 with hijriOffset %d',
    (hijriOffset) => {
      const { isha } = buildTimetable(MAKKAH, { hijriOffset }).day('2027-02-08');
      expect(formatLocalTime(isha.at, MAKKAH.timezone)).toBe('20:15');
    },
  );

  test.each([
    ['2027-02-07', 'method'],
    ['2027-02-08', 'ramadan'],
    ['2027-03-08', 'ramadan'],
    ['2027-03-09', 'method'],
  ])('on %s has basis "%s"', (date, expected) => {
    expect(buildTimetable(MAKKAH).day(date).isha.basis).toBe(expected);
  });
});

describe('user settings', () => {
  const defaultDay = buildTimetable(PARIS).day('2027-01-07');

  test('an adjustment moves only its own prayer', () => {
    const day = buildTimetable(PARIS, {}, { isha: 5 }).day('2027-01-07');
    const isha = { ...defaultDay.isha, at: defaultDay.isha.at + 5 * MINUTE };
    expect(day).toEqual({ ...defaultDay, isha });
  });

  test('Hanafi Asr is later than standard Asr', () => {
    const { asr } = buildTimetable(PARIS, { asrSchool: 'Hanafi' }).day('2027-01-07');
    expect(asr.at).toBeGreaterThan(defaultDay.asr.at + 30 * MINUTE);
  });

  test('Custom with both angles at 15 equals ISNA', () => {
    const custom = buildTimetable(PARIS, {
      method: 'Custom',
      customFajrAngle: 15,
      customIshaAngle: 15,
    });
    expect(custom.day('2027-01-07')).toEqual(
      buildTimetable(PARIS, { method: 'ISNA' }).day('2027-01-07'),
    );
  });
});
