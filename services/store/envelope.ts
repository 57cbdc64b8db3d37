import * as v from 'valibot';
import type { RecordName } from './records';

/** The stored format is described in docs/architecture.md. */
const VERSION = 1;

export const KEY_PREFIX = 'mizwala.';

const Envelope = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ version: v.literal(VERSION), data: v.unknown() }),
);

export function keyOf(name: RecordName): string {
  return KEY_PREFIX + name;
}

/** Where text that could not be understood is kept once a new record takes its place. */
export function damagedKeyOf(name: RecordName): string {
  return `${keyOf(name)}.damaged`;
}

export function seal(data: unknown): string {
  return JSON.stringify({ version: VERSION, data });
}

export function unseal(text: string): { data: unknown } | null {
  const result = v.safeParse(Envelope, text);
  return result.success ? result.output : null;
}
