import { execFileSync } from 'node:child_process';
import { resolve } from 'node:path';

export const EXPO_CLI_PATH = resolve('node_modules/expo/bin/cli');
export const EXPO_CLI_ENV = { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** Runs the Expo CLI offline with `args`. Throws if its exit code is not 0. */
export function runExpoCli(args: string[]): void {
  execFileSync(process.execPath, [EXPO_CLI_PATH, ...args], { env: EXPO_CLI_ENV, stdio: 'pipe' });
}
