import * as fc from 'fast-check';
import { buildPreview } from '@/domain/mosque/import/preview';
import { buildRows, formatClockTime } from '@/scripts/mosque/sampleTables';
import { readText } from '@/services/mosque/readText';
import { APIA, KARACHI, LONDON, TORONTO } from '@/test/support/localities';
import {
  addMinutes,
  analyzeSheets,
  expectRows,
  formatTwelveHour,
  getNextQuarterHour,
  importSheets,
} from './importRows';

const SINGAPORE = { ...LONDON, lat: 1.35, lng: 103.82, timezone: 'Asia/Singapore', country: 'SG' };
const SYDNEY = { ...LONDON, lat: -33.87, lng: 151.21, timezone: 'Australia/Sydney', country: 'AU' };
const SITES = { APIA, KARACHI, LONDON, SINGAPORE, SYDNEY, TORONTO };
const YEARS = Object.fromEntries(
  Object.entries(SITES).map(([name, site]) => [
    name,
    buildRows(site, '2027-01-01', 365, { method: 'Moonsighting' }),
  ]),
);

const FRENCH_MONTHS = 'janv. févr. mars avr. mai juin juil. août sept. oct. nov. déc.'.split(' ');
const RUSSIAN_MONTHS = 'янв фев мар апр мая июн июл авг сен окт ноя дек'.split(' ');

const DATE_FORMATS = {
  iso: (year, month, day) => [`${year}-${month}-${day}`],
  dayFirst: (year, month, day) => [`${day}/${month}/${year}`],
  monthFirst: (year, month, day) => [`${+month}/${+day}/${year.slice(2)}`],
  dotted: (_, month, day) => [`${day}.${month}`],
  compact: (year, month, day) => [year + month + day],
  knownName: (_, month, day) => [`${+day} ${FRENCH_MONTHS[month - 1]}`],
  unknownName: (year, month, day) => [`${+day} ${RUSSIAN_MONTHS[month - 1]} ${year}`],
  columns: (_, month, day) => [String(+month), String(+day)],
  dayOnly: (_, __, day) => [String(+day)],
  none: () => [],
};

const TIME_FORMATS = {
  clock24: (time) => time,
  seconds: (time) => `${time}:00`,
  clock12: formatTwelveHour,
  amPm: (time) => `${formatTwelveHour(time)} ${time < '12' ? 'AM' : 'p.m.'}`,
  dotted: (time) => formatTwelveHour(time).replace(':', '.'),
  french: (time) => time.replace(':', 'h'),
  arabic: (time) => time.replace(/\d/g, (digit) => '٠١٢٣٤٥٦٧٨٩'[digit]),
};

/** Each takes the six starts and returns the row's times. */
const COLUMN_LAYOUTS = {
  plain: (starts) => starts,
  reversed: (starts) => [...starts].reverse(),
  imsak: (starts) => [addMinutes(starts[0], -10), ...starts],
  congregationBeside: (starts) =>
    starts.flatMap((time, index) => (index === 1 ? time : [time, getNextQuarterHour(time)])),
  congregationAfter: (starts) => [
    ...starts,
    ...starts.filter((_, index) => index !== 1).map(getNextQuarterHour),
  ],
  fixedDelay: (starts) =>
    starts.flatMap((time, index) => (index === 1 ? time : [time, addMinutes(time, 10)])),
};

const keyOf = (table) => fc.constantFrom(...Object.keys(table));
const layoutArbitrary = fc.record({
  site: keyOf(SITES),
  date: keyOf(DATE_FORMATS),
  time: keyOf(TIME_FORMATS),
  columns: keyOf(COLUMN_LAYOUTS),
  delimiter: fc.constantFrom(',', ';', '\t', ' ', ' | '),
  newline: fc.constantFrom('\n', '\r\n'),
  hasTitle: fc.boolean(),
  hasMonthlyHeaders: fc.boolean(),
});

function writeYear(layout) {
  const lines = YEARS[layout.site].flatMap(([date, ...starts]) => {
    const times = COLUMN_LAYOUTS[layout.columns](starts).map(TIME_FORMATS[layout.time]);
    const cells = [...DATE_FORMATS[layout.date](...date.split('-')), ...times];
    const hasHeader = layout.hasMonthlyHeaders && date.endsWith('-01');
    return hasHeader ? [[], cells.map(() => 'Время'), cells] : [cells];
  });
  if (layout.hasTitle) lines.unshift(['Central Mosque'], ['Tel. 555 0100']);
  return lines.map((cells) => cells.join(layout.delimiter)).join(layout.newline);
}

function importYear(layout) {
  return importSheets(readText(writeYear(layout)), { site: SITES[layout.site] });
}

test('a year in any layout is read back exactly', () => {
  fc.assert(
    fc.property(layoutArbitrary, (layout) => {
      const imported = importYear(layout);
      expect(imported.questions).toEqual([]);
      expectRows(imported, YEARS[layout.site]);
    }),
    { numRuns: 40 },
  );
});

test('congregation times in any layout are read back exactly', () => {
  const columnsArbitrary = fc.constantFrom('congregationBeside', 'congregationAfter');
  fc.assert(
    fc.property(layoutArbitrary, columnsArbitrary, fc.nat(364), (layout, columns, dayIndex) => {
      const { timetable } = importYear({ ...layout, columns });
      const [date, fajr, , ...laterStarts] = YEARS[layout.site][dayIndex];
      const actual = Object.values(timetable.day(date))
        .filter(({ congregationAt }) => congregationAt !== null)
        .map(({ congregationAt }) => formatClockTime(congregationAt, timetable.zone));
      expect(actual).toEqual([fajr, ...laterStarts].map(getNextQuarterHour));
    }),
    { numRuns: 12 },
  );
});

test('random text gives a refusal, a question or a preview, and never throws', () => {
  const number = fc.nat(70).map(String);
  const cell = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 6 }),
    fc
      .array(number, { minLength: 1, maxLength: 3 })
      .chain((parts) => fc.constantFrom(...':./- ').map((separator) => parts.join(separator))),
    fc.constantFrom('"', '', 'Jan', '2027', '29/02', '99999', '2150-12-31', '00:00'),
  );
  const edits = fc.dictionary(fc.nat(8).map(String), cell, { maxKeys: 2 });
  const editedRow = fc
    .tuple(fc.nat(40), edits)
    .map(([index, cells]) => Object.assign([...YEARS.LONDON[index]], cells));
  const rows = fc.array(fc.oneof(fc.array(cell), editedRow), { maxLength: 30, size: 'max' });
  fc.assert(
    fc.property(rows, fc.constantFrom(',', '\t', ' '), (lines, delimiter) => {
      const result = analyzeSheets(
        readText(lines.map((cells) => cells.join(delimiter)).join('\n')),
      );
      if (result.status !== 'analyzed') return;
      expect(buildPreview(result, {}, '2027-01-08').table.encodedDays).toMatch(
        /^(?:(?:[\da-z]{3}|---){11})+$/,
      );
    }),
  );
});
