import type { Mute } from '@/domain/alerts/mute';
import type { PrayerAlert, RamadanAlarm } from '@/domain/alerts/preferences';
import { byPrayer, type Prayer } from '@/domain/prayer/prayers';
import type { Instant } from '@/domain/time/instant';
import type { RecordStore } from '../store/recordStore';

export function updatePrayerAlert(
  store: RecordStore,
  prayer: Prayer,
  changes: Partial<PrayerAlert>,
): Promise<void> {
  const alerts = store.get('prayerAlerts');
  return store.set({ prayerAlerts: { ...alerts, [prayer]: { ...alerts[prayer], ...changes } } });
}

export function updateAllAthans(
  store: RecordStore,
  changes: Partial<Pick<PrayerAlert, 'voiceId' | 'athanLength'>>,
): Promise<void> {
  const alerts = store.get('prayerAlerts');
  return store.set({ prayerAlerts: byPrayer((prayer) => ({ ...alerts[prayer], ...changes })) });
}

export function updateRamadanAlarm(
  store: RecordStore,
  changes: Partial<RamadanAlarm>,
): Promise<void> {
  return store.set({ ramadanAlarm: { ...store.get('ramadanAlarm'), ...changes } });
}

export function startMute(store: RecordStore, mute: Mute): Promise<void> {
  return store.set({ mute });
}

/** Ends the repeats of every wake alarm that has rung by `now`. */
export function markAwake(store: RecordStore, now: Instant): Promise<void> {
  return store.set({ awakeAt: now });
}

export function endMute(store: RecordStore): Promise<void> {
  return store.set({ mute: null });
}
