import { createMosque, type MosqueTimes } from '@/domain/mosque/mosque';
import type { Place } from '@/domain/places/place';
import { NO_ADJUSTMENTS } from '@/domain/prayer/adjustments';
import { addDays, type CivilDate } from '@/domain/time/civilDate';
import type { RecordStore } from '../store/recordStore';
import { updatePlace } from './places';
import { dismissOffer } from './settings';

export const MOSQUE_OFFER_ID = 'mosque';

/** A match that has held once is next checked a season later. */
const CONFIRMED_RECHECK_DAYS = 90;

/** Clears the Place's adjustments, which would otherwise shift the mosque's times. */
export async function saveMosque(
  store: RecordStore,
  place: Place,
  times: MosqueTimes,
  name: string,
): Promise<void> {
  const suspendedAdjustments = place.mosque?.suspendedAdjustments ?? place.adjustments;
  const mosque = createMosque(times, name.trim(), suspendedAdjustments);
  await Promise.all([
    updatePlace(store, place.id, { mosque, adjustments: NO_ADJUSTMENTS }),
    dismissOffer(store, MOSQUE_OFFER_ID),
  ]);
}

export function removeMosque(store: RecordStore, place: Place): Promise<void> {
  const adjustments = place.mosque?.suspendedAdjustments ?? place.adjustments;
  return updatePlace(store, place.id, { mosque: null, adjustments });
}

export async function confirmMosqueMatch(
  store: RecordStore,
  { id, mosque }: Place,
  today: CivilDate,
): Promise<void> {
  if (mosque?.times.kind !== 'match') return;
  const times = { ...mosque.times, recheckOn: addDays(today, CONFIRMED_RECHECK_DAYS) };
  await updatePlace(store, id, { mosque: { ...mosque, times } });
}
