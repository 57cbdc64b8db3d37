import type { ReactNode } from 'react';
import { DayTimes } from '@/components/calendar/DayTimes';
import { Banner } from '@/components/ui/Banner';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { StepperRow } from '@/components/ui/StepperRow';
import { PRAYER_ICONS } from '@/constants/icons';
import type { ScreenProps } from '@/constants/routes';
import { usePlace } from '@/contexts/PlaceContext';
import { useLocalization } from '@/contexts/LocalizationContext';
import { CUSTOM_ANGLE } from '@/domain/prayer/methods';
import { useCalculationChoices } from '@/hooks/useCalculationChoices';
import { useSettings } from '@/hooks/useSettings';
import { useToday } from '@/hooks/useToday';

const ANGLES = [
  ['customFajrAngle', PRAYER_ICONS.fajr],
  ['customIshaAngle', PRAYER_ICONS.isha],
] as const;

export default function CalculationScreen({
  navigation,
  route,
}: ScreenProps<'Calculation'>): ReactNode {
  const { topic } = route.params;
  const { t, leftToRight } = useLocalization();
  const [settings, change] = useSettings();
  const { choices, nameOf, helpFor } = useCalculationChoices(topic);
  const { method } = usePlace().timetable;
  const today = useToday();
  const isRule = topic === 'highLatRule';
  return (
    <Screen
      title={t(`calculation.${topic}`)}
      onBack={navigation.goBack}
      pinned={<DayTimes date={today} />}
    >
      {isRule && method.seasonal && (
        <Banner icon="information-outline" message={t('calculation.ownRule')} />
      )}
      <Section role="radiogroup" note={isRule ? t('calculation.ruleHelp') : undefined}>
        {choices.map((choice) => (
          <ChoiceRow
            key={choice}
            title={nameOf(choice)}
            subtitle={helpFor(choice)}
            chosen={choice === settings[topic]}
            onPress={() => change({ [topic]: choice })}
          />
        ))}
      </Section>
      {topic === 'method' && (
        <Section title={t('methods.Custom')}>
          {ANGLES.map(([angle, icon]) => (
            <StepperRow
              key={angle}
              icon={icon}
              title={t(`calculation.${angle}`)}
              value={settings[angle]}
              range={CUSTOM_ANGLE}
              disabled={settings.method !== 'Custom'}
              format={(degrees) => leftToRight(`${degrees}°`)}
              onChange={(degrees) => change({ [angle]: degrees })}
            />
          ))}
        </Section>
      )}
    </Screen>
  );
}
