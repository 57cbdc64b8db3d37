// Requires ffmpeg, so it runs under `npm run test:voices` and not under `npm test`.
import { once } from 'node:events';
import { existsSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import { loudnessOf, run } from '@/scripts/voices/ffmpeg';
import { installRecordings } from '@/scripts/voices/installRecordings';
import { readWavInfo, WAV_FORMAT_PCM } from '@/test/support/wav';

const CREDIT = { author: 'Test tone', licence: 'CC0 1.0', page: 'licence-page' };
const inputDirectory = mkdtempSync(join(tmpdir(), 'mizwala-test-'));

const server = createServer((request, response) => {
  // ffmpeg blocks the event loop, so a kept-alive socket could time out between requests.
  response.setHeader('Connection', 'close');
  const path = join(inputDirectory, basename(request.url));
  if (request.url.startsWith('/redirect/'))
    response.writeHead(302, { location: `/${basename(path)}` }).end();
  else if (existsSync(path)) response.end(readFileSync(path));
  else response.writeHead(404).end();
});

/** Writes 60 s of stereo audio that alternates 6 s of tone with 2 s of silence. */
function writeToneFile(fileName, amplitude, frequencyHz) {
  const source = `aevalsrc='${amplitude}*sin(2*PI*${frequencyHz}*t)*lt(mod(t,8),6)':d=60`;
  run('ffmpeg', ['-f', 'lavfi', '-i', source, '-ac', '2', join(inputDirectory, fileName)]);
}

function buildRecording(id, urlPath) {
  return { id, credit: CREDIT, url: `http://127.0.0.1:${server.address().port}/${urlPath}` };
}

function createOutputDirectory() {
  const outputDirectory = mkdtempSync(join(inputDirectory, 'output-'));
  writeFileSync(join(outputDirectory, 'previous.mp3'), '');
  return outputDirectory;
}

beforeAll(async () => {
  writeToneFile('loud.mp3', 0.9, 300);
  writeToneFile('quiet.ogg', 0.03, 440);
  writeToneFile('silent.mp3', 0, 440);
  writeFileSync(join(inputDirectory, 'html.mp3'), '<html>Not audio</html>');
  await once(server.listen(0, '127.0.0.1'), 'listening');
});

afterAll(() => {
  server.close();
  rmSync(inputDirectory, { recursive: true });
});

describe('after a successful download', () => {
  let outputDirectory, voices;
  beforeAll(async () => {
    outputDirectory = createOutputDirectory();
    const studio = { ...buildRecording('studio', 'redirect/quiet.ogg'), endsAt: 47 };
    const doha = { ...buildRecording('doha', 'loud.mp3'), fajrUrl: studio.url };
    voices = await installRecordings([doha, studio], outputDirectory);
  });

  test('the catalogue lists the new voices', () => {
    expect(JSON.parse(readFileSync(join(outputDirectory, 'catalogue.json'), 'utf8'))).toMatchObject(
      [
        { id: 'doha', fajrFile: expect.stringMatching(/^athan_doha_fajr_/) },
        { id: 'studio', fajrFile: null },
      ],
    );
  });

  test('the previous voices are removed', () => {
    expect(readdirSync(outputDirectory)).not.toContain('previous.mp3');
  });

  test('the credits name the author and licence', () => {
    expect(readFileSync(join(outputDirectory, 'CREDITS.md'), 'utf8')).toContain(
      'Test tone, CC0 1.0',
    );
  });

  test.each([0, 1])('voice %d is within 1 LU of -16 LUFS', (index) => {
    expect(
      Math.abs(loudnessOf(join(outputDirectory, `${voices[index].file}.mp3`)) + 16),
    ).toBeLessThan(1);
  });

  test('the iOS clip is mono PCM', () => {
    expect(readWavInfo(join(outputDirectory, `${voices[0].file}.wav`))).toMatchObject({
      formatCode: WAV_FORMAT_PCM,
      channelCount: 1,
    });
  });

  test('the iOS clip ends in the last pause before 29 s, from 22 s to 24 s', () => {
    const { durationSeconds } = readWavInfo(join(outputDirectory, `${voices[0].file}.wav`));
    expect(durationSeconds).toBeGreaterThan(22);
    expect(durationSeconds).toBeLessThan(24);
  });
});

test('with an input directory no request is sent', async () => {
  const onRequest = jest.fn();
  server.once('request', onRequest);
  const voices = await installRecordings(
    [buildRecording('doha', 'loud.mp3')],
    createOutputDirectory(),
    inputDirectory,
  );
  expect(voices).toMatchObject([{ id: 'doha' }]);
  expect(onRequest).not.toHaveBeenCalled();
});

test.each(['missing.mp3', 'html.mp3', 'silent.mp3'])(
  'a failure in %s leaves the output directory unchanged',
  async (fileName) => {
    const outputDirectory = createOutputDirectory();
    const recordings = [buildRecording('doha', 'loud.mp3'), buildRecording('studio', fileName)];
    await expect(installRecordings(recordings, outputDirectory)).rejects.toThrow(fileName);
    expect(readdirSync(outputDirectory)).toEqual(['previous.mp3']);
  },
);
