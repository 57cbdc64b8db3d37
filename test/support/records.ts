import type { AlertRecords } from '@/domain/alerts/plan';
import { DEFAULT_PRAYER_ALERTS, DEFAULT_RAMADAN_ALARM } from '@/domain/alerts/preferences';
import { settleIn } from '@/domain/places/place';
import { byPrayer } from '@/domain/prayer/prayers';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import { keyOf, seal } from '@/services/store/envelope';
import { LONDON } from './localities';

/** Overrides that enable every alert type: 16 alarms per day in Ramadan, before merging. */
export const ALL_ALERTS_ENABLED = {
  settings: { morningReminder: '08:03', eveningReminder: '16:41' },
  prayerAlerts: byPrayer((prayer) => ({
    mode: prayer === 'sunrise' ? 'notify' : 'athan',
    preMinutes: 10,
  })),
  ramadanAlarm: { suhoorEnabled: true, iftarEnabled: true },
};

/** Builds the default records of an onboarded user in London, merged with `overrides`. */
export function buildAlertRecords(overrides = {}): AlertRecords {
  return {
    place: overrides.place ?? LONDON,
    settings: { ...DEFAULT_SETTINGS, onboarded: true, ...overrides.settings },
    prayerAlerts: byPrayer((prayer) => ({
      ...DEFAULT_PRAYER_ALERTS[prayer],
      ...overrides.prayerAlerts?.[prayer],
    })),
    ramadanAlarm: { ...DEFAULT_RAMADAN_ALARM, ...overrides.ramadanAlarm },
    mute: overrides.mute ?? null,
  };
}

/** Serializes `buildAlertRecords(overrides)` and any other records in `overrides` to key-value pairs. */
export function buildStorageEntries(overrides = {}): [string, string][] {
  const { place, ...otherRecords } = { ...overrides, ...buildAlertRecords(overrides) };
  const records = { ...otherRecords, places: settleIn(place, 'manual', 0) };
  return Object.entries(records).map(([name, data]) => [keyOf(name), seal(data)]);
}
