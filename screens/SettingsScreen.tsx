import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { TestAthanRow } from '@/components/alerts/TestAthanRow';
import { CalculationRow } from '@/components/settings/CalculationRow';
import { ClearDataRow } from '@/components/settings/ClearDataRow';
import { HijriOffsetRow } from '@/components/settings/HijriOffsetRow';
import { ReminderRows } from '@/components/settings/ReminderRows';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Segmented } from '@/components/ui/Segmented';
import { usePlace } from '@/contexts/PlaceContext';
import { useLocalization } from '@/contexts/LocalizationContext';
import { THEMES } from '@/domain/settings';
import { useAlertReach } from '@/hooks/useAlertReach';
import { useSettings } from '@/hooks/useSettings';
import { LANGUAGE_NAMES } from '@/locales/fixed';

const THEME_ICONS = {
  system: 'theme-light-dark',
  light: 'white-balance-sunny',
  dark: 'weather-night',
} as const;

export default function SettingsScreen(): ReactNode {
  const { navigate } = useNavigation();
  const { t, ...words } = useLocalization();
  const { place } = usePlace();
  const [settings, change] = useSettings();
  const reach = useAlertReach();
  return (
    <Screen title={t('tabs.settings')}>
      <Section>
        <Row
          icon="translate"
          title={t('settings.language')}
          subtitle={LANGUAGE_NAMES[settings.language]}
          onPress={() => navigate('Language')}
        />
        <Row
          icon="map-marker-outline"
          title={t('place.title')}
          subtitle={words.place(place)}
          onPress={() => navigate('Place')}
        />
      </Section>
      <Section title={t('settings.times')}>
        <CalculationRow topic="method" />
        <CalculationRow topic="asrSchool" />
        <CalculationRow topic="highLatRule" />
        <HijriOffsetRow />
      </Section>
      <Section title={t('settings.alerts')}>
        <Row
          icon="bell-check-outline"
          title={t('health.title')}
          subtitle={reach}
          onPress={() => navigate('AlertHealth')}
        />
        <TestAthanRow />
        <ReminderRows category="morning" />
        <ReminderRows category="evening" />
      </Section>
      <Segmented
        title={t('settings.clock')}
        options={[
          { value: false, label: t('settings.clock12') },
          { value: true, label: t('settings.clock24') },
        ]}
        value={settings.clock24}
        onChange={(clock24) => change({ clock24 })}
      />
      <Segmented
        title={t('settings.theme')}
        options={THEMES.map((value) => ({
          value,
          label: t(`settings.${value}`),
          icon: THEME_ICONS[value],
        }))}
        value={settings.theme}
        onChange={(theme) => change({ theme })}
      />
      <Section>
        <Row
          icon="information-outline"
          title={t('about.title')}
          onPress={() => navigate('About')}
        />
        <ClearDataRow />
      </Section>
    </Screen>
  );
}
