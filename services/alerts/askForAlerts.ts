import { loadWording } from '@/locales/wording';
import type { Core } from '../core';
import { setupFor } from './channels';

/** Shows the system prompt. However it ends, the sync that follows reports what is allowed. */
export async function askForAlerts({ access, store, sync }: Core): Promise<void> {
  await loadWording(store.get('settings'))
    .then(({ t }) => access.prepare(setupFor([], t)))
    .finally(() => access.request())
    .catch(() => undefined);
  void sync.run();
}
