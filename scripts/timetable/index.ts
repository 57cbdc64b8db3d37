// Usage: npm run -s timetable -- --lat= --lng= [--from=] [--days=] [--zone=] [--method=] [--asr=] [--rule=] [--json]
import cities from '@/assets/data/cities.json';
import { command } from '../command';
import { formatTimetable } from './format';
import { parseTimetableOptions } from './options';

void command(() => {
  const options = parseTimetableOptions(process.argv.slice(2), cities);
  console.log(formatTimetable(options));
});
