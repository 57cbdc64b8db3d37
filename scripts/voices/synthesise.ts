// Writes the synthesised voices and the two tones. It needs espeak-ng and ffmpeg.
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { command } from '../command';
import { inScratchFolder } from '../scratch';
import { replaceVoices, VOICES_FOLDER } from './catalogue';
import type { Take } from './convert';
import { render, run, SAMPLE_RATE, samplesOf } from './ffmpeg';
import { writeTones } from './tones';

// Phonemes, because from Arabic script espeak-ng drops vowels.
const TAKBIR = "?all'a:hu ?'akbar";
const TAHLIL = "l'a: ?il'a:ha ?illall'a:h";
const FIRST_WITNESS = `?'aShadu ?al ${TAHLIL}`;
const SECOND_WITNESS = "?'aShadu ?'anna muH'ammadaR Ras'u:lull'a:h";
const COME_TO_PRAYER = "H'ajja Aalas[s[al'a:h";
const COME_TO_SUCCESS = "H'ajja Aalalfal'a:H";
const BETTER_THAN_SLEEP = "?as[s[al'a:tu X'ajRum minann'awm";

const SPEAKERS = [
  { id: 'deep', pitch: 22, wordsPerMinute: 100 },
  { id: 'bright', pitch: 62, wordsPerMinute: 115 },
] as const;

const PAUSE_SECONDS = 1.6;
const REVERB = 'aecho=0.8:0.7:70|130|210:0.25|0.16|0.09';

function phrasesOf(fajr: boolean): string[] {
  const calls = [FIRST_WITNESS, SECOND_WITNESS, COME_TO_PRAYER, COME_TO_SUCCESS];
  const twice = [TAKBIR, TAKBIR, ...calls, ...(fajr ? [BETTER_THAN_SLEEP] : []), TAKBIR];
  return [...twice.flatMap((phrase) => [phrase, phrase]), TAHLIL];
}

function speak(speaker: (typeof SPEAKERS)[number], fajr: boolean, folder: string): Take {
  const [spoken, joined] = [join(folder, 'phrase.wav'), join(folder, 'joined.raw')];
  const voice = ['-v', 'ar', '-p', `${speaker.pitch}`, '-s', `${speaker.wordsPerMinute}`];
  const phrases = phrasesOf(fajr).map((phrase) => {
    run('espeak-ng', [...voice, '-a', '70', '-w', spoken, `[[${phrase}]]`]);
    return Buffer.from(samplesOf(spoken, [`apad=pad_dur=${PAUSE_SECONDS}`]).buffer);
  });
  writeFileSync(joined, Buffer.concat(phrases));
  const path = join(folder, `${speaker.id}${fajr ? '_fajr' : ''}.wav`);
  render(['-f', 'f32le', '-ar', `${SAMPLE_RATE}`, '-i', joined], [REVERB], [path]);
  return { path };
}

void command(() =>
  inScratchFolder(async (folder) => {
    for (const phrase of new Set(phrasesOf(true))) {
      process.stdout.write(run('espeak-ng', ['-v', 'ar', '-q', '--ipa', `[[${phrase}]]`]).stdout);
    }
    const sources = SPEAKERS.map((speaker) => ({
      id: speaker.id,
      credit: null,
      take: speak(speaker, false, folder),
      fajrTake: speak(speaker, true, folder),
    }));
    await replaceVoices(sources, VOICES_FOLDER);
    writeTones();
  }),
);
