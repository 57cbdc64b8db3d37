import { usePlace } from '@/contexts/PlaceContext';
import { getEarliestMarkableDate } from '@/domain/khatma/markableDate';
import type { CivilDate } from '@/domain/time/civilDate';
import { useNow } from './useNow';

export function useEarliestMarkableDate(): CivilDate {
  return getEarliestMarkableDate(usePlace().timetable, useNow());
}
