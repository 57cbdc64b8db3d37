import { useLocalization } from '@/contexts/LocalizationContext';
import { usePlace } from '@/contexts/PlaceContext';
import { hasTableDay } from '@/domain/mosque/table';
import type { CivilDate } from '@/domain/time/civilDate';
import { useMosqueName } from './useMosqueName';

/** Returns a short text that names what sets the active Place's times on `date`. */
export function useTimesSource(date: CivilDate): string {
  const { t } = useLocalization();
  const { place, timetable } = usePlace();
  const name = useMosqueName();
  const method = t(`methods.${timetable.methodId}`);
  if (!place.mosque) return method;
  const { times } = place.mosque;
  if (times.kind === 'table' && !hasTableDay(times, date)) {
    return t('mosque.source.outside', { method });
  }
  return t(`mosque.source.${times.kind}`, { name });
}
