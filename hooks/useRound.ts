import { useMemo } from 'react';
import { usePlace } from '@/contexts/PlaceContext';
import { getRoundId, type Round, type RoundRequest } from '@/domain/adhkar/round';
import { listAdhkar } from '@/services/adhkar/catalog';
import { useNow } from './useNow';
import { useToday } from './useToday';

/** Returns the same object until the category, round id or date changes. */
export function useRound({ category, athan }: RoundRequest): Round {
  const { timetable } = usePlace();
  const now = useNow();
  const date = useToday();
  const id = useMemo(
    () => getRoundId({ category, athan }, timetable, now),
    [category, athan, timetable, now],
  );
  return useMemo(() => ({ id, date, adhkar: listAdhkar(category) }), [id, date, category]);
}
