import { cpSync, mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import type { VoiceId } from '@/locales/keys';
import type { Voice } from '@/services/audio/voices';
import { messageOf } from '../command';
import { inScratchFolder } from '../scratch';
import { convert, type Take } from './convert';
import { SAMPLE_RATE, samplesOf } from './ffmpeg';

export const VOICES_FOLDER = 'assets/sounds/voices';

export interface VoiceSource extends Pick<Voice, 'credit'> {
  id: VoiceId;
  take: Take;
  fajrTake?: Take;
}

function convertVoice({ id, credit, take, fajrTake }: VoiceSource, folder: string): Voice {
  function convertTake(one: Take, stem: string): string {
    try {
      return convert(one, stem, folder);
    } catch (error) {
      throw new Error(`Cannot convert ${basename(one.path)}: ${messageOf(error)}`);
    }
  }
  return {
    id,
    labelKey: `voices.${id}`,
    file: convertTake(take, `athan_${id}`),
    fajrFile: fajrTake ? convertTake(fajrTake, `athan_${id}_fajr`) : null,
    credit,
  };
}

function measureClipSeconds(directory: string, name: string): number {
  return Number((samplesOf(join(directory, `${name}.wav`), []).length / SAMPLE_RATE).toFixed(2));
}

function formatFilesModule(voices: Voice[], directory: string): string {
  const names = voices.flatMap(({ file, fajrFile }) => (fajrFile ? [file, fajrFile] : file));
  return [
    '// Written by scripts/voices.',
    ...names.map((name) => `import ${name} from './${name}.mp3';`),
    '\nexport const VOICE_FILES: Partial<Record<string, number>> = {',
    ...names.map((name) => `  ${name},`),
    '};\n',
    '/** The duration of each opening clip, which is where a short athan ends. */',
    'export const CLIP_SECONDS: Partial<Record<string, number>> = {',
    ...names.map((name) => `  ${name}: ${measureClipSeconds(directory, name)},`),
    '};\n',
  ].join('\n');
}

function creditsPage(voices: Voice[]): string {
  const lines = voices.map(({ id, credit }) =>
    credit
      ? `- \`${id}\`: ${credit.author}, ${credit.licence}, <${credit.page}>. Trimmed, made mono and level-matched.`
      : `- \`${id}\`: synthesised for this project with eSpeak NG.`,
  );
  return `# Voices\n\n${lines.join('\n')}\n`;
}

/** Replaces all that `target` holds, but only once every file has converted. */
export function replaceVoices(sources: VoiceSource[], target: string): Promise<Voice[]> {
  return inScratchFolder((folder) => {
    const voices = sources.map((source) => convertVoice(source, folder));
    writeFileSync(join(folder, 'catalogue.json'), `${JSON.stringify(voices, null, 2)}\n`);
    writeFileSync(join(folder, 'files.ts'), formatFilesModule(voices, folder));
    writeFileSync(join(folder, 'CREDITS.md'), creditsPage(voices));
    rmSync(target, { recursive: true, force: true });
    mkdirSync(target, { recursive: true });
    cpSync(folder, target, { recursive: true });
    return voices;
  });
}
