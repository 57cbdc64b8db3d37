import { type ReactNode, use, useState } from 'react';
import { PermissionIntro } from '@/components/onboarding/PermissionIntro';
import { LanguageList } from '@/components/settings/LanguageList';
import { Button } from '@/components/ui/Button';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import type { ScreenProps } from '@/constants/routes';
import { useServices } from '@/contexts/ServicesContext';
import { PlaceContext } from '@/contexts/PlaceContext';
import { useLocalization } from '@/contexts/LocalizationContext';
import { useLocate } from '@/hooks/useLocate';
import { useSettings } from '@/hooks/useSettings';
import { askForAlerts } from '@/services/alerts/askForAlerts';

const [LANGUAGE, LOCATION, ALERTS] = [1, 2, 3];

interface Step {
  content: ReactNode;
  main: { label: string; disabled?: boolean; onPress(): unknown };
  other?: { label: string; onPress(): unknown };
}

export default function OnboardingScreen({ navigation }: ScreenProps<'Onboarding'>): ReactNode {
  const core = useServices();
  const { t, ...words } = useLocalization();
  const [, change] = useSettings();
  const place = use(PlaceContext)?.place;
  const { locate: locateDevice, isLocating: locating } = useLocate();
  async function locate(): Promise<void> {
    const result = await locateDevice();
    if (result !== 'located' && result !== 'superseded')
      navigation.navigate('Place', { failure: result });
  }

  const [step, setStep] = useState(LANGUAGE);
  const [placeSeen, setPlaceSeen] = useState(place);
  // A new Place ends the location step, whichever screen it was chosen on.
  if (place !== placeSeen) {
    setPlaceSeen(place);
    setStep(ALERTS);
  }

  function current(): Step {
    if (step === LANGUAGE) {
      return {
        content: (
          <>
            <Text>{t('app.tagline')}</Text>
            <LanguageList title={t('settings.language')} />
          </>
        ),
        main: { label: t('common.continue'), onPress: () => setStep(LOCATION) },
      };
    }
    if (step === LOCATION || !place) {
      return {
        content: (
          <PermissionIntro
            icon="map-marker-outline"
            title={t('onboarding.locationTitle')}
            body={t('onboarding.locationBody')}
          />
        ),
        main: {
          label: t(locating ? 'place.locating' : 'place.useGps'),
          disabled: locating,
          onPress: locate,
        },
        other: { label: t('onboarding.manual'), onPress: () => navigation.navigate('Place') },
      };
    }
    const finish = (): void => change({ onboarded: true });
    const body = t('onboarding.alertsBody', { place: words.place(place) });
    return {
      content: (
        <PermissionIntro icon="bell-ring-outline" title={t('onboarding.alertsTitle')} body={body} />
      ),
      main: { label: t('onboarding.allowAlerts'), onPress: () => askForAlerts(core).then(finish) },
      other: { label: t('common.notNow'), onPress: finish },
    };
  }

  const { content, main, other } = current();
  return (
    <Screen
      title={t('app.name')}
      onBack={step > LANGUAGE ? () => setStep(step - 1) : undefined}
      footer={
        <>
          {other && <Button look="plain" {...other} />}
          <Button testID="onboarding-next" {...main} />
        </>
      }
    >
      <ProgressBar share={step / ALERTS} label={t('onboarding.step', { step, total: ALERTS })} />
      {content}
    </Screen>
  );
}
