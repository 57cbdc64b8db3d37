import { use } from 'react';
import { PlaceContext } from '@/contexts/PlaceContext';
import { type SkyPhase, skyPhaseAt } from '@/domain/prayer/skyPhase';
import { useNow } from './useNow';

export function useSkyPhase(): SkyPhase {
  const timetable = use(PlaceContext)?.timetable;
  const now = useNow();
  return timetable ? skyPhaseAt(timetable, now) : 'day';
}
