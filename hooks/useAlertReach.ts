import { usePlace } from '@/contexts/PlaceContext';
import { useLocalization } from '@/contexts/LocalizationContext';
import { dateAt } from '@/domain/time/zone';
import { alertsSetThrough } from '@/services/alerts/health';
import { useAlertStatus } from './useAlertStatus';

/** How far ahead alerts are set, in words. Nothing is said before the first sync has looked. */
export function useAlertReach(): string | undefined {
  const status = useAlertStatus();
  const { t, shortDate } = useLocalization();
  const { place } = usePlace();
  if (!status) return undefined;
  if (!status.pending) return status.failed ? t('health.unknown') : undefined;
  const last = alertsSetThrough(status);
  return last
    ? t('health.through', { date: shortDate(dateAt(last, place.timezone)) })
    : t('health.none');
}
