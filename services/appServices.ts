import { preferredLanguage } from '@/domain/language';
import { memoize } from '@/domain/memoize';
import { type AlarmSync, createAlarmSync } from './alerts/alarmSync';
import type { Services } from './Services';
import { createRecordStore, type RecordStore } from './store/recordStore';

export interface Core extends Services {
  store: RecordStore;
  sync: AlarmSync;
}

/** One for each set of services, so that the screens and the background task share one sync. */
export const coreOf = memoize((services: Services): Core => {
  const { languageTags, clock24, zone } = services.device.locale();
  const language = preferredLanguage(languageTags);
  const store = createRecordStore(services.storage, { language, clock24, zone });
  return { ...services, store, sync: createAlarmSync(services, store) };
});
