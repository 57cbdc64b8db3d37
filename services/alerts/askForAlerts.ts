import { loadLocalization } from '@/locales/localization';
import type { AppServices } from '../appServices';
import { getAlertSetup } from './channels';
import { createCallGuard } from './nativeCalls';

/** Shows the system prompt. However it ends, the sync that follows reports what is allowed. */
export async function askForAlerts({
  permissions,
  store,
  sync,
  logError,
}: AppServices): Promise<void> {
  const setup = getAlertSetup([], await loadLocalization(store.get('settings')));
  await createCallGuard(logError)('permissions.prepare', permissions.prepare(setup));
  await permissions.request().catch((error: unknown) => logError('permissions.request', error));
  void sync.run();
}
