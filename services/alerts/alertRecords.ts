import type { AlertRecords } from '@/domain/alerts/plan';
import { getActivePlace } from '@/domain/places/place';
import type { RecordName } from '../store/records';
import type { RecordStore } from '../store/recordStore';

/** Their defaults would move every athan, or sound the ones that the user has silenced. */
const REQUIRED_RECORD_NAMES: readonly RecordName[] = ['settings', 'places', 'prayerAlerts'];

export const ALERT_RECORD_NAMES: readonly RecordName[] = [
  ...REQUIRED_RECORD_NAMES,
  'ramadanAlarm',
  'ramadanAnnouncements',
  'mute',
  'awakeAt',
];

export function canPlanFrom(store: RecordStore): boolean {
  return REQUIRED_RECORD_NAMES.every((name) =>
    ['intact', 'repaired'].includes(store.getReadState(name)),
  );
}

/** Null until there is a Place. */
export function getAlertRecords(store: RecordStore): AlertRecords | null {
  const place = getActivePlace(store.get('places'));
  if (!place) return null;
  return {
    place,
    settings: store.get('settings'),
    prayerAlerts: store.get('prayerAlerts'),
    ramadanAlarm: store.get('ramadanAlarm'),
    ramadanAnnouncements: store.get('ramadanAnnouncements'),
    mute: store.get('mute'),
  };
}
