import type { CalculationTopic } from '@/constants/routes';
import { usePlace } from '@/contexts/PlaceContext';
import { useLocalization } from '@/contexts/LocalizationContext';
import { AUTOMATIC, getAutomaticAsrSchool, getAutomaticMethod } from '@/domain/prayer/conventions';
import { usesHighLatRule } from '@/domain/prayer/method';
import { METHOD_IDS, type MethodId } from '@/domain/prayer/methods';
import type { Settings } from '@/domain/settings';

type Choice = Settings[CalculationTopic];

function isMethod(choice: Choice): choice is MethodId {
  return METHOD_IDS.some((id) => id === choice);
}

/** Returns a function that names a choice of `topic` by what it means at the active Place. */
export function useChoiceName(topic: CalculationTopic): (choice: Choice) => string {
  const { t } = useLocalization();
  const { place, timetable } = usePlace();

  return function getChoiceName(choice: Choice): string {
    if (isMethod(choice)) return t(`methods.${choice}`);
    if (choice === 'TwilightAngle' && timetable.method.summerRule) {
      return getChoiceName(timetable.methodId);
    }
    if (choice !== AUTOMATIC) return t(`calculation.${choice}`);
    const automatic = topic === 'method' ? getAutomaticMethod(place) : getAutomaticAsrSchool(place);
    return t('calculation.automatic', { choice: getChoiceName(automatic) });
  };
}

/** The name of the high-latitude rule that is in force at the active Place. */
export function useHighLatRuleName(): string {
  const { method, methodId, highLatRule } = usePlace().timetable;
  const getChoiceName = useChoiceName('highLatRule');
  return getChoiceName(usesHighLatRule(method) ? highLatRule : methodId);
}
