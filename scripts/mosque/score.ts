// Usage: npm run -s accuracy:mosque -- DIRECTORY [--day=15]
// Matches one day in each season of each published timetable, and scores the days that follow.
import { parseArgs } from 'node:util';
import { parseClockTime, resolveHalfDay } from '@/domain/mosque/clockTime';
import { matchMosque } from '@/domain/mosque/match/matchMosque';
import { parseTypedDay } from '@/domain/mosque/match/typedTimes';
import { createMosque } from '@/domain/mosque/mosque';
import { getShare } from '@/domain/mosque/statistics';
import { PRAYERS } from '@/domain/prayer/prayers';
import { createTimetable, type Timetable } from '@/domain/prayer/timetable';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import { daysBetween } from '@/domain/time/civilDate';
import { wallTimeAt } from '@/domain/time/zone';
import { namePosition } from '@/services/location/gazetteer';
import { type PublishedTimetable, readPublishedTimetables } from '../accuracy/publishedTimetable';
import { command } from '../command';
import { formatTable } from '../table';

type PublishedDay = PublishedTimetable['days'][number];

interface Comparison {
  daysAfterMatch: number;
  errorMinutes: number;
}

interface Score {
  comparisons: Comparison[];
  questionCount: number;
}

const SEASON_MONTHS = ['01', '04', '07', '10'];
const TOLERANCE_MINUTES = 2;

function compareDay(
  timetable: Timetable,
  [date, ...times]: PublishedDay,
  matchedOn: string,
): Comparison[] {
  return PRAYERS.flatMap((prayer, index) => {
    const published = parseClockTime(times[index] ?? '');
    if (published === null) return [];
    const { hour, minute } = wallTimeAt(timetable.day(date)[prayer].at, timetable.zone);
    const errorMinutes = resolveHalfDay(hour * 60 + minute - published, 0);
    return { daysAfterMatch: daysBetween(matchedOn, date), errorMinutes };
  });
}

/** No question is answered, so a questioned time is scored as calculated. */
async function scoreTimetable(published: PublishedTimetable, dayOfMonth: string): Promise<Score[]> {
  const { timezone, days } = published;
  const site = { ...(await namePosition(published, timezone)), timezone };
  const seasonDays = days.filter(([date]) =>
    SEASON_MONTHS.some((month) => date.endsWith(`${month}-${dayOfMonth}`)),
  );
  return seasonDays.flatMap(([date, fajr, , ...laterTimes]) => {
    const clockTimes = parseTypedDay([fajr, ...laterTimes].map((time) => time ?? ''));
    if (!clockTimes) return [];
    const { match, questions } = matchMosque({
      site,
      settings: DEFAULT_SETTINGS,
      date,
      clockTimes,
    });
    const mosque = match && createMosque(match);
    const timetable = createTimetable({ ...site, mosque }, DEFAULT_SETTINGS);
    return {
      comparisons: days.flatMap((day) => compareDay(timetable, day, date)),
      questionCount: Object.keys(questions).length,
    };
  });
}

function formatScores(name: string, scores: readonly Score[]): string[] {
  const all = scores.flatMap((score) => score.comparisons);
  const month = all.filter(({ daysAfterMatch }) => daysAfterMatch >= 1 && daysAfterMatch <= 30);
  const percentages = [month, all].map((comparisons) => {
    const share = getShare(comparisons, (one) => Math.abs(one.errorMinutes) <= TOLERANCE_MINUTES);
    return `${(100 * share).toFixed(1)}%`;
  });
  const questionCount = scores.reduce((sum, score) => sum + score.questionCount, 0);
  return [name, String(scores.length), String(questionCount), ...percentages];
}

void command(async () => {
  const { values, positionals } = parseArgs({
    options: { day: { type: 'string', default: '15' } },
    allowPositionals: true,
  });
  const [inputDirectory] = positionals;
  if (!inputDirectory) throw new Error('Expected a directory of published timetables.');

  const rows = [['timetable', 'matches', 'questions', 'next 30 days', 'whole table']];
  const allScores: Score[] = [];
  for (const published of readPublishedTimetables(inputDirectory)) {
    const scores = await scoreTimetable(published, values.day.padStart(2, '0'));
    if (scores.length > 0) rows.push(formatScores(published.city, scores));
    allScores.push(...scores);
  }
  console.log(formatTable([...rows, formatScores('All', allScores)]));
});
