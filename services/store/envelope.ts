import * as v from 'valibot';

/** The stored format is described in docs/storage.md. */
export const KEY_PREFIX = 'mizwala.';

export interface Envelope {
  version: number;
  data: unknown;
}

const envelopeSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ version: v.pipe(v.number(), v.integer(), v.minValue(1)), data: v.unknown() }),
);

export function getRecordKey(recordName: string): string {
  return KEY_PREFIX + recordName;
}

/** The key that holds a copy of a damaged record's text. */
export function getBackupKey(recordName: string): string {
  return `${getRecordKey(recordName)}.damaged`;
}

export function parseEnvelope(text: string | null): Envelope | null {
  const result = v.safeParse(envelopeSchema, text);
  return result.success ? result.output : null;
}
