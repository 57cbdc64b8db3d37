import type { ReactNode } from 'react';
import { DayTimes } from '@/components/calendar/DayTimes';
import { MosqueOverrideBanner } from '@/components/settings/MosqueOverrideBanner';
import { Banner } from '@/components/ui/Banner';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import type { ScreenProps } from '@/constants/routes';
import { usePlace } from '@/contexts/PlaceContext';
import { useLocalization } from '@/contexts/LocalizationContext';
import { ASR_SCHOOLS, AUTOMATIC, HIGH_LAT_RULES } from '@/domain/prayer/conventions';
import { usesHighLatRule } from '@/domain/prayer/method';
import { useChoiceName } from '@/hooks/useChoiceName';
import { useSettings } from '@/hooks/useSettings';
import { useToday } from '@/hooks/useToday';

const ASR_CHOICES = [AUTOMATIC, ...ASR_SCHOOLS] as const;

/** Picks the Asr school or the high-latitude rule. */
export default function CalculationScreen({
  navigation,
  route,
}: ScreenProps<'Calculation'>): ReactNode {
  const { topic } = route.params;
  const { t } = useLocalization();
  const [settings, change] = useSettings();
  const getChoiceName = useChoiceName(topic);
  const { method, methodId } = usePlace().timetable;
  const today = useToday();
  const isRule = topic === 'highLatRule';
  const choices = isRule ? HIGH_LAT_RULES : ASR_CHOICES;

  function describeChoice(choice: (typeof choices)[number]): string {
    if (choice === AUTOMATIC) return t('calculation.automaticHelp');
    if (choice === 'TwilightAngle' && method.summerRule) return t('calculation.summerRuleHelp');
    return t(`calculation.help.${choice}`);
  }

  return (
    <Screen
      title={t(`calculation.${topic}`)}
      onBack={navigation.goBack}
      pinned={<DayTimes date={today} />}
    >
      <MosqueOverrideBanner />
      {isRule && !usesHighLatRule(method) && (
        <Banner
          icon="information-outline"
          message={t('calculation.fixedRule', { method: getChoiceName(methodId) })}
        />
      )}
      <Section role="radiogroup" note={isRule ? t('calculation.ruleHelp') : undefined}>
        {choices.map((choice) => (
          <ChoiceRow
            key={choice}
            title={getChoiceName(choice)}
            subtitle={describeChoice(choice)}
            chosen={choice === settings[topic]}
            onPress={() => change({ [topic]: choice })}
          />
        ))}
      </Section>
    </Screen>
  );
}
