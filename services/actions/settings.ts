import type { RemindedCategory } from '@/domain/alerts/events';
import type { Settings } from '@/domain/settings';
import type { RecordStore } from '../store/recordStore';

const LAST_REMINDER_KEYS = {
  morning: 'lastMorningReminder',
  evening: 'lastEveningReminder',
} as const;

export function updateSettings(store: RecordStore, changes: Partial<Settings>): Promise<void> {
  return store.set({ settings: { ...store.get('settings'), ...changes } });
}

/** A disabled reminder keeps its time for when it is enabled again. */
export function setReminderEnabled(
  store: RecordStore,
  category: RemindedCategory,
  isEnabled: boolean,
): Promise<void> {
  const settings = store.get('settings');
  const time = settings[`${category}Reminder`] ?? settings[LAST_REMINDER_KEYS[category]];
  return updateSettings(store, {
    [`${category}Reminder`]: isEnabled ? time : null,
    [LAST_REMINDER_KEYS[category]]: time,
  });
}

export function dismissOffer(store: RecordStore, offerId: string): Promise<void> {
  return store.set({ dismissedOffers: [...new Set([...store.get('dismissedOffers'), offerId])] });
}
