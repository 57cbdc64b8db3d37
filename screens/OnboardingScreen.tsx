import { useFocusEffect } from '@react-navigation/native';
import { type ReactNode, use, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { LocationPicture } from '@/components/onboarding/LocationPicture';
import { Logo } from '@/components/onboarding/Logo';
import { StepText } from '@/components/onboarding/StepText';
import { TodayPreview } from '@/components/onboarding/TodayPreview';
import { WelcomeStep } from '@/components/onboarding/WelcomeStep';
import { Button } from '@/components/ui/Button';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { SPACE } from '@/constants/layout';
import type { ScreenProps } from '@/constants/routes';
import { useLocalization } from '@/contexts/LocalizationContext';
import { PlaceContext } from '@/contexts/PlaceContext';
import { useServices } from '@/contexts/ServicesContext';
import { useLocate } from '@/hooks/useLocate';
import { updateSettings } from '@/services/actions/settings';
import { askForAlerts } from '@/services/alerts/askForAlerts';

const STEPS = { welcome: 1, location: 2, alerts: 3 } as const;

interface StepAction {
  label: string;
  disabled?: boolean;
  isSingleUse?: boolean;
  onPress(): unknown;
}

export default function OnboardingScreen({ navigation }: ScreenProps<'Onboarding'>): ReactNode {
  const services = useServices();
  const { store, device } = services;
  const { t, place: formatPlace } = useLocalization();
  const place = use(PlaceContext)?.place;
  const { locate, isLocating } = useLocate();
  const [step, setStep] = useState<number>(STEPS.welcome);

  // Choosing a Place ends the location step, whichever screen it was chosen on.
  const [lastChosenAt, setLastChosenAt] = useState(place?.updatedAt);
  if (place && place.updatedAt !== lastChosenAt) {
    setLastChosenAt(place.updatedAt);
    setStep(STEPS.alerts);
  }

  const canGoBack = step > STEPS.welcome;
  const goBack = useCallback(() => setStep((currentStep) => currentStep - 1), []);
  useFocusEffect(
    useCallback(
      () => (canGoBack ? device.interceptBack(goBack) : undefined),
      [canGoBack, device, goBack],
    ),
  );

  async function selectDevicePosition(): Promise<void> {
    const result = await locate();
    if (result !== 'located' && result !== 'superseded')
      navigation.navigate('Place', { failure: result });
  }

  const finishOnboarding = (): Promise<void> => updateSettings(store, { onboarded: true });

  function getActions(): { main: StepAction; other?: StepAction } {
    const proceed = { label: t('common.continue'), onPress: () => setStep(step + 1) };
    const openSearch = (): void => navigation.navigate('Place');
    if (step === STEPS.welcome) return { main: proceed };
    if (step === STEPS.alerts) {
      return {
        main: {
          label: t('onboarding.allowAlerts'),
          onPress: () => askForAlerts(services).then(finishOnboarding),
        },
        other: { label: t('common.notNow'), isSingleUse: true, onPress: finishOnboarding },
      };
    }
    if (place)
      return { main: proceed, other: { label: t('onboarding.change'), onPress: openSearch } };
    return {
      main: {
        label: t(isLocating ? 'place.locating' : 'place.useGps'),
        disabled: isLocating,
        onPress: selectDevicePosition,
      },
      other: { label: t('onboarding.manual'), onPress: openSearch },
    };
  }

  const { main, other } = getActions();
  return (
    <Screen
      title={t('app.name')}
      aside={<Logo />}
      onBack={canGoBack ? goBack : undefined}
      scrollKey={step}
      footer={
        <>
          {other && <Button look="plain" {...other} />}
          <Button testID="onboarding-next" {...main} />
        </>
      }
    >
      <ProgressBar
        share={step / STEPS.alerts}
        label={t('onboarding.step', { step, total: STEPS.alerts })}
      />
      <View style={styles.step}>
        {step === STEPS.welcome && <WelcomeStep />}
        {step === STEPS.location && (
          <>
            <LocationPicture />
            <StepText title={t('onboarding.locationTitle')} body={t('onboarding.locationBody')} />
            {place && (
              <Section>
                <Row icon="map-marker" title={formatPlace(place)} subtitle={t('place.current')} />
              </Section>
            )}
          </>
        )}
        {step === STEPS.alerts && place && (
          <>
            <TodayPreview />
            <StepText
              title={t('onboarding.alertsTitle')}
              body={t('onboarding.alertsBody', { place: formatPlace(place) })}
            />
          </>
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  step: { flexGrow: 1, justifyContent: 'center', gap: SPACE.xl },
});
