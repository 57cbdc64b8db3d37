import type { AlertRecords } from '@/domain/alerts/plan';
import { DEFAULT_PRAYER_ALERTS, DEFAULT_RAMADAN_ALARM } from '@/domain/alerts/preferences';
import { createPlace } from '@/domain/places/place';
import { NO_ADJUSTMENTS } from '@/domain/prayer/adjustments';
import { byPrayer } from '@/domain/prayer/prayers';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import { getRecordKey } from '@/services/store/envelope';
import { serializeRecord } from '@/services/store/readRecord';
import { LONDON } from './localities';

/** Overrides that enable every alert type: 22 alarms per day in Ramadan, before merging. */
export const ALL_ALERTS_ENABLED = {
  settings: { morningReminder: '08:03', eveningReminder: '16:41' },
  prayerAlerts: byPrayer((prayer) => ({
    mode: prayer === 'sunrise' ? 'notify' : 'athan',
    preMinutes: 10,
    wakeMe: true,
  })),
  ramadanAlarm: { suhoorEnabled: true, iftarEnabled: true },
};

export const ALL_PRAYERS_SILENT = byPrayer(() => ({ mode: 'silent' }));

/** Builds an active Place from `locality`, which may override any field of a Place. */
export function buildPlace(locality = LONDON, adjustments = {}) {
  const origin = { source: 'manual', updatedAt: 0, deviceZone: locality.timezone };
  return {
    ...createPlace(1, locality, origin),
    adjustments: { ...NO_ADJUSTMENTS, ...adjustments },
    ...locality,
  };
}

/** Builds the default records of an onboarded user in London, merged with `overrides`. */
export function buildAlertRecords(overrides = {}): AlertRecords {
  return {
    place: buildPlace(overrides.place, overrides.adjustments),
    settings: { ...DEFAULT_SETTINGS, onboarded: true, ...overrides.settings },
    prayerAlerts: byPrayer((prayer) => ({
      ...DEFAULT_PRAYER_ALERTS[prayer],
      ...overrides.prayerAlerts?.[prayer],
    })),
    ramadanAlarm: { ...DEFAULT_RAMADAN_ALARM, ...overrides.ramadanAlarm },
    ramadanAnnouncements: overrides.ramadanAnnouncements ?? [],
    mute: overrides.mute ?? null,
  };
}

/** Serializes `buildAlertRecords(overrides)` and any other records in `overrides` to key-value pairs. */
export function buildStorageEntries(overrides = {}): [string, string][] {
  const { place, adjustments, ...otherRecords } = { ...overrides, ...buildAlertRecords(overrides) };
  const records = { places: [place], ...otherRecords };
  return Object.entries(records).map(([name, data]) => [
    getRecordKey(name),
    serializeRecord(name, data),
  ]);
}
