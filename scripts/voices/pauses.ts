import { SAMPLE_RATE } from './ffmpeg';

const STEP_SECONDS = 0.1;

/** Longer than the silence inside a word, so that only a breath counts as a pause. */
const PAUSE_SECONDS = 0.5;

/** The RMS level of the `seconds` that start at each step. */
function levelsOf(samples: Float32Array, seconds: number): number[] {
  const [step, length] = [STEP_SECONDS * SAMPLE_RATE, seconds * SAMPLE_RATE];
  return Array.from({ length: (samples.length - length) / step + 1 }, (_, index) => {
    const span = samples.subarray(index * step, index * step + length);
    return Math.sqrt(span.reduce((sum, sample) => sum + sample * sample, 0) / length);
  });
}

function voiceLevel(levels: number[]): number {
  return [...levels].sort((a, b) => a - b)[Math.floor(levels.length * 0.9)] ?? 0;
}

/** Seconds into the recording, just ahead of the first phrase. */
export function voiceStart(samples: Float32Array): number {
  const levels = levelsOf(samples, STEP_SECONDS);
  const threshold = voiceLevel(levels) / 5;
  return Math.max(0, levels.findIndex((level) => level > threshold) * STEP_SECONDS - PAUSE_SECONDS);
}

/** The middle of the last pause between two times. A street's noise never falls to silence. */
export function lastPause(samples: Float32Array, earliest: number, latest: number): number {
  const levels = levelsOf(
    samples.subarray(earliest * SAMPLE_RATE, latest * SAMPLE_RATE),
    PAUSE_SECONDS,
  );
  const floor = Math.min(...levels);
  const voice = voiceLevel(levels);
  if (floor > voice * 0.7) throw new Error(`it has no pause in its first ${latest} s`);
  const quiet = floor + (voice - floor) / 20;
  return (
    earliest + levels.findLastIndex((level) => level <= quiet) * STEP_SECONDS + PAUSE_SECONDS / 2
  );
}
