import { loadLocalization, type Localization } from '@/locales/localization';
import { ALERT_RECORD_NAMES } from '@/services/alerts/alertRecords';
import type { AppServices } from '@/services/appServices';

/** Loads what the first screen needs. The cities and the Khatma records wait until they are used. */
export async function loadInitialState({ store }: AppServices): Promise<Localization> {
  await store.load([
    ...ALERT_RECORD_NAMES,
    'lastTap',
    'declinedSpots',
    'dismissedOffers',
    'dhikrProgress',
  ]);
  return loadLocalization(store.get('settings'));
}
