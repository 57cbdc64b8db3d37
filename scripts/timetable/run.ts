import { formatTimetable } from './format';
import { loadMosque } from './mosque';
import { parseTimetableOptions } from './options';

const USAGE = `Prints the times that a fresh install shows.

Usage: npm run -s timetable -- (--lat=DEGREES --lng=DEGREES | --city=TEXT) [options]

  --city=TEXT      the first result of the app's city search
  --zone=ZONE      an IANA time zone (default: that of the position)
  --from=DATE      the first day, as YYYY-MM-DD (default: today)
  --days=COUNT     how many days (default: 30)
  --method=ID      the calculation method (default: Automatic)
  --asr=SCHOOL     Automatic, Shafi or Hanafi
  --rule=RULE      TwilightAngle, SeventhOfNight or MiddleOfNight
  --match=TIMES    follow a mosque's Fajr, Dhuhr, Asr, Maghrib and Isha on the --from day,
                   such as 05:10,12:20,15:05,17:31,19:00
  --import=FILE    follow a CSV, TSV or XLSX timetable; --from dates one that has no dates
  --json           print ISO instants and the Hijri date
  --help           print this text

Warnings go to standard error. A refusal, or a question that only the app can ask, exits with 1.`;

export async function runTimetable(
  args: string[],
): Promise<{ output: string; warnings: string[] }> {
  if (args.includes('--help')) return { output: USAGE, warnings: [] };
  const options = await parseTimetableOptions(args);
  const mosque = await loadMosque(options);
  return { output: formatTimetable(options, mosque?.times), warnings: mosque?.warnings ?? [] };
}
