import type { Instant } from '@/domain/time/instant';
import type { RecordStore } from './store/recordStore';

export type ErrorLogger = (operation: string, error: unknown) => void;

const MAX_ENTRY_COUNT = 20;
const MAX_MESSAGE_LENGTH = 300;

/** Any decimal number in a library's message could be a coordinate. */
function formatError(error: unknown): string {
  const message = error instanceof Error ? error.message : String(error);
  return message.replace(/-?\d+[.,]\d+/g, '#').slice(0, MAX_MESSAGE_LENGTH);
}

/** A repeated error replaces its earlier entry, so that it cannot evict the other entries. */
export async function appendError(
  store: RecordStore,
  at: Instant,
  operation: string,
  error: unknown,
): Promise<void> {
  // A failed read is logged too, so it must not start another read.
  if (store.getReadState('errorLog') === 'unread') await store.load(['errorLog']);
  const message = formatError(error);
  const otherEntries = store
    .get('errorLog')
    .filter((entry) => entry.operation !== operation || entry.message !== message);
  await store.set({
    errorLog: [...otherEntries, { at, operation, message }].slice(-MAX_ENTRY_COUNT),
  });
}
