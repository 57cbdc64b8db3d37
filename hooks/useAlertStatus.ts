import { useSyncExternalStore } from 'react';
import { usePlace } from '@/contexts/PlaceContext';
import { useRecord, useServices } from '@/contexts/ServicesContext';
import { getMuteEnd } from '@/domain/alerts/mute';
import { type AlertStatus, getAlertStatus } from '@/services/alerts/alertStatus';
import { useNow } from './useNow';

export function useAlertStatus(): AlertStatus {
  const { sync } = useServices();
  const { timetable } = usePlace();
  const result = useSyncExternalStore(sync.subscribe, sync.getResult);
  const mute = useRecord('mute');
  const now = useNow();
  const muteEnd = mute ? getMuteEnd(mute, timetable) : now;
  return getAlertStatus(result, muteEnd > now ? muteEnd : null);
}
