// Usage: npm run -s timetable -- --lat= --lng= [--from=] [--days=] [--zone=] [--method=] [--asr=] [--rule=] [--json]
import { command } from '../command';
import { formatTimetable } from './format';
import { parseTimetableOptions } from './options';

void command(async () => {
  const options = await parseTimetableOptions(process.argv.slice(2));
  console.log(formatTimetable(options));
});
