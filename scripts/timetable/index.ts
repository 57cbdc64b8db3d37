// Usage: npm run -s timetable -- --help
import { command } from '../command';
import { runTimetable } from './run';

void command(async () => {
  const { output, warnings } = await runTimetable(process.argv.slice(2));
  for (const warning of warnings) console.error(warning);
  console.log(output);
});
