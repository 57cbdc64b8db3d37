import type { AlertRecords } from '@/domain/alerts/plan';
import { activePlace } from '@/domain/places/place';
import type { RecordName } from '../store/records';
import type { RecordStore } from '../store/recordStore';

/** Defaults in place of these would move or cancel the user's alarms. A lost mute only sounds them. */
const VITAL: readonly RecordName[] = ['settings', 'places', 'prayerAlerts', 'ramadanAlarm'];

export const ALERT_RECORD_NAMES: readonly RecordName[] = [...VITAL, 'mute'];

export function canPlanFrom(store: RecordStore): boolean {
  return VITAL.every((name) => store.readState(name) === 'read');
}

/** Null until there is a Place. */
export function alertRecordsIn(store: RecordStore): AlertRecords | null {
  const place = activePlace(store.get('places'));
  if (!place) return null;
  return {
    place,
    settings: store.get('settings'),
    prayerAlerts: store.get('prayerAlerts'),
    ramadanAlarm: store.get('ramadanAlarm'),
    mute: store.get('mute'),
  };
}
