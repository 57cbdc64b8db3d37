import { createHash } from 'node:crypto';
import { readFileSync, renameSync } from 'node:fs';
import { join } from 'node:path';
import { loudnessOf, render, SAMPLE_RATE, samplesOf } from './ffmpeg';
import { lastPause, voiceStart } from './pauses';

const TARGET_LUFS = -16;
const SILENT_LUFS = -60;

/** iOS plays its default tone in place of a sound of 30 s or more. */
const CLIP_SECONDS = { min: 8, max: 29 } as const;
const FADE_SECONDS = 0.2;

export interface Take {
  path: string;
  /** Seconds, where the recording goes on after the athan. */
  endsAt?: number;
}

function endingAt(seconds: number): string[] {
  return [`atrim=end=${seconds}`, `afade=t=out:st=${seconds - FADE_SECONDS}:d=${FADE_SECONDS}`];
}

function levelMatched(path: string, filters: string[]): string[] {
  const withGain = (gain: number): string[] => [
    ...filters,
    `volume=${gain}dB`,
    'alimiter=limit=0.75:level=false',
  ];
  const loudness = loudnessOf(path, filters);
  if (!(loudness > SILENT_LUFS)) throw new Error('it is silent');
  const gain = TARGET_LUFS - loudness;
  // The limiter takes some loudness back, so the gain is measured a second time through it.
  return withGain(gain + TARGET_LUFS - loudnessOf(path, withGain(gain)));
}

/** Writes the whole athan as `<name>.mp3` and its iOS clip as `<name>.wav`, and returns the name. */
export function convert({ path, endsAt }: Take, stem: string, folder: string): string {
  const ending = endsAt ? endingAt(endsAt) : [];
  const whole = samplesOf(path, ending);
  const start = voiceStart(whole);
  const samples = whole.subarray(start * SAMPLE_RATE);
  if (samples.length < CLIP_SECONDS.max * SAMPLE_RATE)
    throw new Error('it is too short for an athan');
  const filters = levelMatched(path, [...ending, `atrim=start=${start}`, 'asetpts=PTS-STARTPTS']);

  const draft = join(folder, `${stem}.mp3`);
  render(['-i', path], filters, ['-b:a', '48k', draft]);
  const name = `${stem}_${createHash('sha256').update(readFileSync(draft)).digest('hex').slice(0, 8)}`;
  renameSync(draft, join(folder, `${name}.mp3`));

  const clipEnd = endingAt(lastPause(samples, CLIP_SECONDS.min, CLIP_SECONDS.max));
  render(
    ['-i', path],
    [...filters, ...clipEnd],
    ['-c:a', 'pcm_s16le', join(folder, `${name}.wav`)],
  );
  return name;
}
