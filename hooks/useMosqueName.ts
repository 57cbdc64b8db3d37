import { useLocalization } from '@/contexts/LocalizationContext';
import { usePlace } from '@/contexts/PlaceContext';

/** Returns the display name of the active Place's mosque, or null if it follows none. */
export function useMosqueName(): string | null {
  const { t, isolateName } = useLocalization();
  const { mosque } = usePlace().place;
  if (!mosque) return null;
  return mosque.name ? isolateName(mosque.name) : t('mosque.defaultName');
}
