import { spawnSync } from 'node:child_process';

export const SAMPLE_RATE = 22_050;

export function run(program: string, args: string[]): { stdout: Buffer; stderr: string } {
  const { error, status, stdout, stderr } = spawnSync(program, args, { maxBuffer: Infinity });
  if (error) throw new Error(`This needs ${program} on the PATH (${error.message})`);
  if (status !== 0) throw new Error(String(stderr).trim().split('\n').at(-1));
  return { stdout, stderr: String(stderr) };
}

/** Filters `input` into a mono file. Equal input gives equal bytes, so names stay the same. */
export function render(
  input: string[],
  filters: string[],
  output: string[],
): ReturnType<typeof run> {
  const mono = `aformat=sample_fmts=flt:channel_layouts=mono:sample_rates=${SAMPLE_RATE}`;
  return run('ffmpeg', [
    ...['-hide_banner', '-nostdin', '-y', ...input],
    ...['-vn', '-af', [mono, ...filters].join(','), '-map_metadata', '-1', '-bitexact', ...output],
  ]);
}

/** Integrated loudness in LUFS, after the filters. */
export function loudnessOf(file: string, filters: string[] = []): number {
  const { stderr } = render(
    ['-i', file],
    [...filters, 'ebur128=framelog=verbose'],
    ['-f', 'null', '-'],
  );
  return Number([...stderr.matchAll(/I:\s+(-?[\d.]+) LUFS/g)].at(-1)?.[1]);
}

export function samplesOf(file: string, filters: string[] = []): Float32Array {
  const { stdout } = render(['-i', file], filters, ['-f', 'f32le', '-']);
  return new Float32Array(Uint8Array.from(stdout).buffer);
}
