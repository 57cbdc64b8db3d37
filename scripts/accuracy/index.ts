// Usage: npm run accuracy -- INPUT_DIRECTORY
import cities from '@/assets/data/cities.json';
import { describePosition } from '@/domain/places/naming';
import { createTimetable } from '@/domain/prayer/timetable';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import { MINUTE } from '@/domain/time/instant';
import { calculateBareAdhanDay } from '../bareAdhan';
import { command } from '../command';
import { formatTable } from '../table';
import { type PublishedTimetable, readPublishedTimetables } from './publishedTimetable';
import {
  averageScores,
  measureErrors,
  type Score,
  scoreErrors,
  type TimeCalculator,
} from './score';

type CalculatorFactory = (published: PublishedTimetable) => TimeCalculator;

/** These publish for one community, so they are listed but excluded from the national mean. */
const COMMUNITY_AUTHORITIES = ['London Unified', 'Diyanet Europe', 'Islamiska Forbundet'];

/** Uses only the position and time zone, as a fresh install does. */
function createAppCalculator(published: PublishedTimetable): TimeCalculator {
  const place = describePosition(cities, published, published.timezone);
  const timetable = createTimetable(place, DEFAULT_SETTINGS);
  return (date, prayer) => timetable.day(date)[prayer].at;
}

function createBaselineCalculator(published: PublishedTimetable): TimeCalculator {
  return (date, prayer) => calculateBareAdhanDay(published, date)[prayer].getTime();
}

function listAuthorities(timetables: PublishedTimetable[]): string[] {
  return [...new Set(timetables.map(({ authority }) => authority))];
}

/** Gives each authority equal weight, however many days it contributes. */
function scoreTimetables(
  timetables: PublishedTimetable[],
  createCalculator: CalculatorFactory,
): Score {
  const scores = listAuthorities(timetables).map((authority) => {
    const errors = timetables
      .filter((published) => published.authority === authority)
      .flatMap((published) => measureErrors(published, createCalculator(published)));
    return scoreErrors(errors);
  });
  return averageScores(scores);
}

function formatRow(label: string, timetables: PublishedTimetable[]): string[] {
  const ratios = [createAppCalculator, createBaselineCalculator]
    .map((createCalculator) => scoreTimetables(timetables, createCalculator))
    .flatMap((score) => [score.withinTolerance, score.earlyMaghrib]);
  const maxErrorMs = timetables
    .flatMap((published) => measureErrors(published, createAppCalculator(published)))
    .reduce((max, { errorMs }) => Math.max(max, Math.abs(errorMs)), 0);
  return [
    label,
    `${maxErrorMs / MINUTE} min`,
    ...ratios.map((ratio) => `${(ratio * 100).toFixed(2)}%`),
  ];
}

void command(() => {
  const inputDirectory = process.argv[2];
  if (!inputDirectory) throw new Error('Usage: npm run accuracy -- INPUT_DIRECTORY');
  const timetables = readPublishedTimetables(inputDirectory);
  const national = timetables.filter(({ authority }) => !COMMUNITY_AUTHORITIES.includes(authority));

  const rows = timetables.map((published) =>
    formatRow(`${published.city}, ${published.authority}, ${published.days.length} days`, [
      published,
    ]),
  );
  if (national.length > 0) {
    rows.push(
      formatRow(`Mean of ${listAuthorities(national).length} national publishers`, national),
    );
  }
  const header = [
    'Timetable',
    'Max error',
    'Within 2 min',
    'Maghrib early',
    'MWL within 2 min',
    'MWL Maghrib early',
  ];
  console.log(formatTable([header, ...rows]));
});
