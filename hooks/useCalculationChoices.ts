import type { CalculationTopic } from '@/constants/routes';
import { useRecord } from '@/contexts/ServicesContext';
import { usePlace } from '@/contexts/PlaceContext';
import { useLocalization } from '@/contexts/LocalizationContext';
import {
  ASR_SCHOOLS,
  AUTOMATIC,
  getAutomaticAsrSchool,
  getAutomaticMethod,
  HIGH_LAT_RULES,
} from '@/domain/prayer/conventions';
import { METHOD_IDS, type MethodId, methodOf } from '@/domain/prayer/methods';
import type { Settings } from '@/domain/settings';

type Choice = Settings[CalculationTopic];

const CHOICES: Record<CalculationTopic, readonly Choice[]> = {
  method: [AUTOMATIC, ...METHOD_IDS],
  asrSchool: [AUTOMATIC, ...ASR_SCHOOLS],
  highLatRule: HIGH_LAT_RULES,
};

function isMethod(choice: Choice): choice is MethodId {
  return METHOD_IDS.some((id) => id === choice);
}

export function useCalculationChoices(topic: CalculationTopic): {
  choices: readonly Choice[];
  nameOf(choice: Choice): string;
  helpFor(choice: Choice): string;
} {
  const { t } = useLocalization();
  const { place } = usePlace();
  const settings = useRecord('settings');

  function nameOf(choice: Choice): string {
    if (isMethod(choice)) return t(`methods.${choice}`);
    if (choice !== AUTOMATIC) return t(`calculation.${choice}`);
    const automatic = (topic === 'method' ? getAutomaticMethod : getAutomaticAsrSchool)(place);
    return t('calculation.automatic', { choice: nameOf(automatic) });
  }

  function helpFor(choice: Choice): string {
    if (choice === AUTOMATIC) return t('calculation.automaticHelp');
    if (choice === 'Custom') return t('calculation.customHelp');
    if (!isMethod(choice)) return t(`calculation.help.${choice}`);
    const { fajrAngle: fajr, isha } = methodOf(choice, settings);
    return 'angle' in isha
      ? t('calculation.angles', { fajr, isha: isha.angle })
      : t('calculation.interval', { fajr, minutes: isha.minutes });
  }

  return { choices: CHOICES[topic], nameOf, helpFor };
}
