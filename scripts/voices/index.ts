// npm run voices [-- --from DIR]
import { parseArgs } from 'node:util';
import { command, messageOf } from '../command';
import { VOICES_FOLDER } from './catalogue';
import { run } from './ffmpeg';
import { installRecordings } from './installRecordings';
import { RECORDINGS } from './recordings';

void command(async () => {
  const { from } = parseArgs({ options: { from: { type: 'string' } } }).values;
  run('ffmpeg', ['-version']);
  await installRecordings(RECORDINGS, VOICES_FOLDER, from).catch((error: unknown) => {
    throw new Error(`${messageOf(error)}\nThe voices are unchanged.`);
  });
  console.log(
    `Wrote ${VOICES_FOLDER}. Before you commit, listen to each file and read its licence:`,
  );
  for (const { id, credit } of RECORDINGS)
    console.log(`  ${id}: ${credit.licence}, ${credit.page}`);
});
