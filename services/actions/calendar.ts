import type { RamadanAnnouncement } from '@/domain/calendar/hijriCalendar';
import type { RecordStore } from '../store/recordStore';
import { updateRamadanAlarm } from './alerts';
import { dismissOffer } from './settings';

function listOtherAnnouncements(store: RecordStore, year: number): RamadanAnnouncement[] {
  return store.get('ramadanAnnouncements').filter((announcement) => announcement.year !== year);
}

/** Replaces any announcement for the same year. */
export function setRamadanAnnouncement(
  store: RecordStore,
  announcement: RamadanAnnouncement,
): Promise<void> {
  const others = listOtherAnnouncements(store, announcement.year);
  return store.set({ ramadanAnnouncements: [...others, announcement] });
}

export function removeRamadanAnnouncement(store: RecordStore, year: number): Promise<void> {
  return store.set({ ramadanAnnouncements: listOtherAnnouncements(store, year) });
}

export async function acceptAlarmOffer(store: RecordStore, offerId: string): Promise<void> {
  await Promise.all([
    updateRamadanAlarm(store, { suhoorEnabled: true, iftarEnabled: true }),
    dismissOffer(store, offerId),
  ]);
}
