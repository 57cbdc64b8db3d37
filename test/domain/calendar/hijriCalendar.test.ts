import * as fc from 'fast-check';
import { getMonthIndex, HIJRI_OFFSET } from '@/domain/calendar/hijri';
import { MONTH_SHIFTS } from '@/domain/calendar/monthShifts';
import { START_SHIFT } from '@/domain/calendar/ramadan';
import { getUmmAlQuraStart } from '@/domain/calendar/ummAlQura';
import { HIJRI_CALENDARS } from '@/domain/settings';
import { addDays, daysFrom } from '@/domain/time/civilDate';
import { buildCalendar } from './buildCalendar';

const COUNTRIES = Object.keys(MONTH_SHIFTS);

const settingsArbitrary = fc.record({
  country: fc.constantFrom(null, 'US', ...COUNTRIES),
  hijriCalendar: fc.constantFrom(...HIJRI_CALENDARS),
  hijriOffset: fc.integer(HIJRI_OFFSET),
});

function createAnnouncementArbitrary(year, shiftRange = START_SHIFT) {
  const ummAlQuraStart = getUmmAlQuraStart(getMonthIndex(year, 9));
  return fc.record({
    year: fc.constant(year),
    start: fc.integer(shiftRange).map((shift) => addDays(ummAlQuraStart, shift)),
    dayCount: fc.constantFrom(null, 29, 30),
  });
}

/** Lists each date whose Hijri date does not follow the previous day's in months of 29 or 30 days. */
function findDiscontinuities(calendar, firstDate, dayCount) {
  return daysFrom(firstDate, dayCount).filter((date) => {
    const previous = calendar.getHijriDate(addDays(date, -1));
    const { year, month, day } = calendar.getHijriDate(date);
    const monthStep = getMonthIndex(year, month) - getMonthIndex(previous.year, previous.month);
    const continuesMonth = monthStep === 0 && day === previous.day + 1 && day <= 30;
    const startsMonth = monthStep === 1 && day === 1 && previous.day >= 29;
    return !continuesMonth && !startsMonth;
  });
}

function expectAnnouncementApplied(calendar, { year, start, dayCount }) {
  expect(calendar.getRamadan(start)).toEqual({
    year,
    start,
    dayCount: dayCount ?? expect.any(Number),
  });
}

describe('without announcements', () => {
  test('agrees with Intl on any day from 1900 to 2170, with any offset', () => {
    const formatter = new Intl.DateTimeFormat('en-US-u-ca-islamic-umalqura', { timeZone: 'UTC' });
    fc.assert(
      fc.property(fc.nat(270 * 365), fc.integer(HIJRI_OFFSET), (dayIndex, hijriOffset) => {
        const date = addDays('1900-01-01', dayIndex);
        const { year, month, day } = buildCalendar({ hijriOffset }).getHijriDate(date);
        expect(`${month}/${day}/${year} AH`).toBe(
          formatter.format(Date.parse(addDays(date, hijriOffset))),
        );
      }),
      { numRuns: 2000 },
    );
  });

  test.each([
    [{ country: 'ID' }, '2027-02-08', 30],
    [{ country: 'PK' }, '2027-02-09', 29],
    [{ country: 'US' }, '2027-02-08', 29],
    [{ country: null }, '2027-02-08', 29],
    [{ country: 'PK', hijriCalendar: 'UmmAlQura' }, '2027-02-08', 29],
    [{ country: 'ID', hijriOffset: -1 }, '2027-02-09', 30],
    [{ hijriOffset: 2 }, '2027-02-06', 29],
    [{ hijriOffset: 1 }, '2027-02-07', 29],
    [{ hijriOffset: -1 }, '2027-02-09', 29],
    [{ hijriOffset: -2 }, '2027-02-10', 29],
  ])('with %j, Ramadan 1448 starts on %s and has %d days', (options, start, dayCount) => {
    expect(buildCalendar(options).getRamadan('2027-01-07')).toEqual({
      year: 1448,
      start,
      dayCount,
    });
  });

  test('every date from Eid 1447 to 29 Ramadan 1448 resolves to the same Ramadan', () => {
    const starts = daysFrom('2026-03-20', 354).map(
      (date) => buildCalendar().getRamadan(date).start,
    );
    expect(new Set(starts)).toEqual(new Set(['2027-02-08']));
  });

  test('Eid resolves to the next year’s Ramadan', () => {
    expect(buildCalendar().getRamadan('2027-03-09').year).toBe(1449);
  });

  test.each(COUNTRIES)(
    '%s has continuous dates through the table and past both ends',
    (country) => {
      expect(findDiscontinuities(buildCalendar({ country }), '2012-01-01', 44 * 365)).toEqual([]);
    },
  );

  test('a date far beyond the table follows Umm al-Qura', () => {
    expect(buildCalendar({ country: 'PK' }).getHijriDate('2060-01-01')).toEqual(
      buildCalendar().getHijriDate('2060-01-01'),
    );
  });
});

describe('with announcements', () => {
  const thirtyDays = buildCalendar({
    announcements: [{ year: 1448, start: '2027-02-08', dayCount: 30 }],
  });

  test('30 days add 9 March to Ramadan', () => {
    expect(thirtyDays.getHijriDate('2027-03-09')).toEqual({ year: 1448, month: 9, day: 30 });
  });

  test.each([
    ['before it', '2026-03-09'],
    ['after Shawwal', '2027-04-08'],
  ])('a 30th day renumbers no day in the year %s', (_, firstDate) => {
    const dates = daysFrom(firstDate, 365);
    expect(dates.map(thirtyDays.getHijriDate)).toEqual(dates.map(buildCalendar().getHijriDate));
  });

  test.each([
    ['2027-02-07', 30],
    ['2027-02-09', 29],
  ])('a start on %s leaves %d days, for the Eid nearest to the expected one', (start, dayCount) => {
    const calendar = buildCalendar({ announcements: [{ year: 1448, start, dayCount: null }] });
    expect(calendar.getRamadan(start).dayCount).toBe(dayCount);
  });

  test('no country, calendar or offset moves an announcement', () => {
    fc.assert(
      fc.property(
        settingsArbitrary,
        createAnnouncementArbitrary(1448),
        (settings, announcement) => {
          expectAnnouncementApplied(
            buildCalendar({ ...settings, announcements: [announcement] }),
            announcement,
          );
        },
      ),
    );
  });

  test('announcements for consecutive years all apply', () => {
    const announcementsArbitrary = fc.tuple(
      ...[1448, 1449, 1450].map((year) => createAnnouncementArbitrary(year, { min: -1, max: 2 })),
    );
    fc.assert(
      fc.property(settingsArbitrary, announcementsArbitrary, (settings, announcements) => {
        const calendar = buildCalendar({ ...settings, announcements });
        for (const announcement of announcements) expectAnnouncementApplied(calendar, announcement);
      }),
    );
  });

  test('no day is skipped or repeated, and every month has 29 or 30 days', () => {
    const announcementsArbitrary = fc.tuple(
      createAnnouncementArbitrary(1448),
      createAnnouncementArbitrary(1449),
    );
    fc.assert(
      fc.property(settingsArbitrary, announcementsArbitrary, (settings, announcements) => {
        const calendar = buildCalendar({ ...settings, announcements });
        expect(findDiscontinuities(calendar, '2026-02-01', 3 * 365)).toEqual([]);
      }),
      { numRuns: 40 },
    );
  });
});
