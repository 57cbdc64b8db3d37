// Exports the iOS and Android release bundles and checks their modules and size.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { VOICES } from '@/services/audio/voices';
import { command } from '../command';
import { runExpoCli } from '../expoCli';

/** The limits are for bytecode and assets together. Recorded voices are longer than synthesised. */
const MAX_EXPORT_BYTES = VOICES.some(({ credit }) => credit !== null) ? 18_000_000 : 13_000_000;

/** hermesc has no Linux Arm build. */
const BYTECODE_FLAGS =
  process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];

function listFilePaths(directory: string): string[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .map((path) => join(directory, path))
    .filter((path) => statSync(path).isFile());
}

function checkExport(platform: string, outputDirectory: string): void {
  runExpoCli([
    'export',
    '--platform',
    platform,
    '--source-maps',
    '--output-dir',
    outputDirectory,
    ...BYTECODE_FLAGS,
  ]);
  const filePaths = listFilePaths(outputDirectory);

  const modulePaths: string[] = filePaths
    .filter((path) => path.endsWith('.map'))
    .flatMap((path) => JSON.parse(readFileSync(path, 'utf8')).sources);
  // Confirms the path format that the next assertion depends on.
  assert.ok(
    modulePaths.includes('/app/Mizwala.tsx'),
    `${platform} source map lacks /app/Mizwala.tsx`,
  );
  assert.deepEqual(
    modulePaths.filter((path) => /^\/(dev|test|e2e|scripts)\//.test(path)),
    [],
  );

  const byteCount = filePaths
    .filter((path) => !path.endsWith('.map'))
    .reduce((sum, path) => sum + statSync(path).size, 0);
  assert.ok(
    byteCount <= MAX_EXPORT_BYTES,
    `${platform} export is ${byteCount} bytes, over the limit of ${MAX_EXPORT_BYTES}`,
  );
  console.log(`${platform}: ${modulePaths.length} modules, ${byteCount} bytes`);
}

void command(() => {
  for (const platform of ['android', 'ios']) checkExport(platform, join('dist', platform));
});
