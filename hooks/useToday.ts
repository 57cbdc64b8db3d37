import { usePlace } from '@/contexts/PlaceContext';
import type { CivilDate } from '@/domain/time/civilDate';
import { dateAt } from '@/domain/time/zone';
import { useNow } from './useNow';

export function useToday(): CivilDate {
  return dateAt(useNow(), usePlace().place.timezone);
}
