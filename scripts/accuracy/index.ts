import { parseArgs } from 'node:util';
import { command } from '../command';
import { readPublishedTimetables } from './publishedTimetable';
import { createAccuracyReport } from './report';

const USAGE = 'Usage: npm run accuracy -- INPUT_DIRECTORY';
const HELP = `${USAGE}

Scores the default settings, and bare adhan with MWL, against each .json timetable in
INPUT_DIRECTORY. docs/prayer-times.md gives the file format.

  Within 2 min    share of the published times that are matched within 2 minutes
  Maghrib early   share of days on which Maghrib is before the published one
  Fajr late       share of days on which Fajr is over 2 minutes after the published one
  -               the timetable does not publish that prayer`;

void command(async () => {
  const { values, positionals } = parseArgs({
    options: { help: { type: 'boolean', short: 'h' } },
    allowPositionals: true,
  });
  if (values.help) return console.log(HELP);
  const [inputDirectory] = positionals;
  if (!inputDirectory || positionals.length > 1) throw new Error(USAGE);
  console.log(await createAccuracyReport(readPublishedTimetables(inputDirectory)));
});
