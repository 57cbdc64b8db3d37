// Usage: npm run accuracy:hijri -- ANNOUNCED_MONTHS_FILE
import { readFileSync } from 'node:fs';
import * as v from 'valibot';
import { createHijriCalendar, type HijriSettings } from '@/domain/calendar/hijriCalendar';
import { MONTH_SHIFTS } from '@/domain/calendar/monthShifts';
import { HIJRI_CALENDARS } from '@/domain/settings';
import { command } from '../command';
import { formatTable } from '../table';

const countrySchema = v.object({
  country: v.string(),
  /** The Hijri year, the month and its first day. */
  months: v.array(v.tuple([v.number(), v.number(), v.pipe(v.string(), v.isoDate())])),
});

type AnnouncedMonths = v.InferOutput<typeof countrySchema>;

function countMatches({ country, months }: AnnouncedMonths, settings: HijriSettings): number {
  const calendar = createHijriCalendar(country, settings, []);
  return months.filter(([year, month, start]) => {
    const hijriDate = calendar.getHijriDate(start);
    return hijriDate?.year === year && hijriDate.month === month && hijriDate.day === 1;
  }).length;
}

function formatRow(label: string, countries: AnnouncedMonths[]): string[] {
  const monthCount = countries.flatMap(({ months }) => months).length;
  const scores = HIJRI_CALENDARS.map((hijriCalendar) => {
    const matchCount = countries.reduce(
      (sum, announced) => sum + countMatches(announced, { hijriCalendar, hijriOffset: 0 }),
      0,
    );
    return `${matchCount} (${((100 * matchCount) / monthCount).toFixed(1)}%)`;
  });
  return [label, String(monthCount), ...scores];
}

void command(() => {
  const inputPath = process.argv[2];
  if (!inputPath) throw new Error('Usage: npm run accuracy:hijri -- ANNOUNCED_MONTHS_FILE');
  const countries = v.parse(v.array(countrySchema), JSON.parse(readFileSync(inputPath, 'utf8')));
  const shifted = countries.filter(({ country }) => country in MONTH_SHIFTS);

  const rows = countries.map((announced) => formatRow(announced.country, [announced]));
  if (shifted.length > 0) rows.push(formatRow('Countries with expected months', shifted));
  console.log(formatTable([['Country', 'Months', ...HIJRI_CALENDARS], ...rows]));
});
