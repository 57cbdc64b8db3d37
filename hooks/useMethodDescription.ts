import { useLocalization } from '@/contexts/LocalizationContext';
import { usePlace } from '@/contexts/PlaceContext';
import { AUTOMATIC, type MethodChoice } from '@/domain/prayer/conventions';
import { getTwilightAngle, type Method } from '@/domain/prayer/method';
import { getPublishedMethod } from '@/domain/prayer/methods';

/** Returns a function that says where a method is used, and how it defines Fajr and Isha. */
export function useMethodDescription(): (choice: MethodChoice) => string {
  const { t } = useLocalization();
  const { place } = usePlace();

  function describeTwilight({ fajr, isha }: Method): string {
    if ('minutes' in isha) {
      return 'angle' in fajr
        ? t('calculation.interval', { fajr: fajr.angle, minutes: isha.minutes })
        : t('calculation.seasonalInterval', { minutes: isha.minutes });
    }
    return 'angle' in fajr
      ? t('calculation.angles', { fajr: fajr.angle, isha: getTwilightAngle(isha) })
      : t('calculation.seasonal');
  }

  return function describeMethod(choice: MethodChoice): string {
    if (choice === AUTOMATIC) return t('calculation.automaticHelp');
    if (choice === 'Custom') return t('calculation.customHelp');
    // A method that is named after its country has no area text.
    const area = t(`methodAreas.${choice}`, { defaultValue: '' });
    const twilight = describeTwilight(getPublishedMethod(choice, place));
    return area ? `${area} · ${twilight}` : twilight;
  };
}
