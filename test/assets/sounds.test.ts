import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { CLIP_SECONDS } from '@/assets/sounds/voices/files';
import { SUHOOR_CHIME, VOICES } from '@/services/audio/voices';
import { readWavInfo, WAV_FORMAT_PCM } from '@/test/support/wav';

const voiceFiles = VOICES.flatMap(({ file, fajrFile }) => [file, fajrFile]).filter(Boolean);
const clipPaths = [
  `assets/sounds/${SUHOOR_CHIME}.wav`,
  ...voiceFiles.map((file) => `assets/sounds/voices/${file}.wav`),
];

describe.each(clipPaths)('iOS clip %s', (path) => {
  test('lasts at most 29 seconds', () => {
    expect(readWavInfo(path).durationSeconds).toBeLessThanOrEqual(29);
  });

  test('is PCM', () => {
    expect(readWavInfo(path).formatCode).toBe(WAV_FORMAT_PCM);
  });
});

describe.each(voiceFiles)('voice file %s', (file) => {
  test('is a valid Android resource name', () => {
    expect(file).toMatch(/^[a-z][a-z0-9_]*$/);
  });

  test('has the duration of its clip in CLIP_SECONDS', () => {
    const { durationSeconds } = readWavInfo(`assets/sounds/voices/${file}.wav`);
    expect(CLIP_SECONDS[file]).toBeCloseTo(durationSeconds, 1);
  });

  test('ends with its content hash, so that a changed sound gets a new channel', () => {
    const hash = createHash('sha256')
      .update(readFileSync(`assets/sounds/voices/${file}.mp3`))
      .digest('hex');
    expect(file.slice(-8)).toBe(hash.slice(0, 8));
  });
});
