import { loadLocalization } from '@/locales/localization';
import type { AppServices } from '../appServices';
import { setupFor } from './channels';

/** Shows the system prompt. However it ends, the sync that follows reports what is allowed. */
export async function askForAlerts({ access, store, sync }: AppServices): Promise<void> {
  await loadLocalization(store.get('settings'))
    .then(({ t }) => access.prepare(setupFor([], t)))
    .finally(() => access.request())
    .catch(() => undefined);
  void sync.run();
}
