import { createCalculator } from '@/domain/prayer/calculator';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import { MINUTE } from '@/domain/time/instant';
import { namePosition } from '@/services/location/gazetteer';
import { calculateBareAdhanDay } from '../bareAdhan';
import { formatTable } from '../table';
import type { PublishedTimetable } from './publishedTimetable';
import { averageScores, measureErrors, type Score, scoreErrors, type TimeError } from './score';

const MIN_PUBLISHER_RATIO = 0.95;

const SCORE_COLUMNS = [
  'Max error',
  'Within 2 min',
  'Maghrib early',
  'Fajr late',
  'MWL within 2 min',
  'MWL Maghrib early',
  'MWL Fajr late',
];

interface Measurement {
  published: PublishedTimetable;
  appErrors: TimeError[];
  baselineErrors: TimeError[];
}

interface ReportRow {
  label: string;
  app: Score;
  baseline: Score;
}

/** Uses only the position and time zone, as a fresh install does. */
async function measureTimetable(published: PublishedTimetable): Promise<Measurement> {
  const site = await namePosition(published, published.timezone);
  const { calculateDay } = createCalculator(site, DEFAULT_SETTINGS);
  return {
    published,
    appErrors: measureErrors(published, (date, prayer) => calculateDay(date)[prayer].at),
    baselineErrors: measureErrors(published, (date, prayer) =>
      calculateBareAdhanDay(published, date)[prayer].getTime(),
    ),
  };
}

function createRow(label: string, measurements: readonly Measurement[]): ReportRow {
  return {
    label,
    app: scoreErrors(measurements.flatMap(({ appErrors }) => appErrors)),
    baseline: scoreErrors(measurements.flatMap(({ baselineErrors }) => baselineErrors)),
  };
}

function formatRatio(ratio: number | null): string {
  return ratio === null ? '-' : `${(ratio * 100).toFixed(2)}%`;
}

function formatRows(title: string, rows: readonly ReportRow[]): string {
  const cells = rows.map(({ label, app, baseline }) => [
    label,
    app.maxErrorMs === null ? '-' : `${app.maxErrorMs / MINUTE} min`,
    ...[app, baseline]
      .flatMap((score) => [score.withinTolerance, score.earlyMaghrib, score.lateFajr])
      .map(formatRatio),
  ]);
  return formatTable([[title, ...SCORE_COLUMNS], ...cells]);
}

/** Scores each timetable, each publisher, and the mean in which every publisher has equal weight. */
export async function createAccuracyReport(
  timetables: readonly PublishedTimetable[],
): Promise<string> {
  const measurements = await Promise.all(timetables.map(measureTimetable));
  const timetableRows = measurements.map((measurement) => {
    const { city, authority, days } = measurement.published;
    return createRow(`${city}, ${authority}, ${days.length} days`, [measurement]);
  });
  const authorities = [...new Set(timetables.map(({ authority }) => authority))];
  const publisherRows = authorities.map((authority) =>
    createRow(
      authority,
      measurements.filter(({ published }) => published.authority === authority),
    ),
  );
  const meanRow = {
    label: `Mean of ${authorities.length} publishers`,
    app: averageScores(publisherRows.map(({ app }) => app)),
    baseline: averageScores(publisherRows.map(({ baseline }) => baseline)),
  };
  const lowScores = publisherRows
    .filter(({ app }) => app.withinTolerance !== null && app.withinTolerance < MIN_PUBLISHER_RATIO)
    .map(({ label, app }) => `${label} ${formatRatio(app.withinTolerance)}`);
  return [
    formatRows('Timetable', timetableRows),
    formatRows('Publisher', [...publisherRows, meanRow]),
    `Under ${MIN_PUBLISHER_RATIO * 100}%: ${lowScores.join(', ') || 'none'}`,
  ].join('\n\n');
}
