import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { AlertHealthRow } from '@/components/alerts/AlertHealthRow';
import { TestAthanRow } from '@/components/alerts/TestAthanRow';
import { MosqueRow } from '@/components/mosque/MosqueRow';
import { CalculationRow } from '@/components/settings/CalculationRow';
import { ClearDataRow } from '@/components/settings/ClearDataRow';
import { DisplaySettings } from '@/components/settings/DisplaySettings';
import { HijriCalendarRow } from '@/components/settings/HijriCalendarRow';
import { HijriOffsetRow } from '@/components/settings/HijriOffsetRow';
import { ReminderRows } from '@/components/settings/ReminderRows';
import { Deferred } from '@/components/ui/Deferred';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useLocalization } from '@/contexts/LocalizationContext';
import { usePlace } from '@/contexts/PlaceContext';
import { LANGUAGE_NAMES } from '@/locales/fixed';

export default function SettingsScreen(): ReactNode {
  const { navigate } = useNavigation();
  const { t, language, place: formatPlace } = useLocalization();
  const { place } = usePlace();
  return (
    <Screen title={t('tabs.settings')}>
      <Section>
        <Row
          icon="translate"
          title={t('settings.language')}
          subtitle={LANGUAGE_NAMES[language]}
          onPress={() => navigate('Language')}
        />
        <Row
          icon="map-marker-outline"
          title={t('place.title')}
          subtitle={formatPlace(place)}
          onPress={() => navigate('Place')}
        />
      </Section>
      <Section title={t('settings.times')}>
        <CalculationRow topic="method" />
        <CalculationRow topic="asrSchool" />
        <CalculationRow topic="highLatRule" />
        <MosqueRow />
      </Section>
      <Deferred>
        <Section title={t('settings.athanAndReminders')}>
          <Row
            icon="bell-outline"
            title={t('settings.alerts')}
            subtitle={t('settings.alertsHelp')}
            onPress={() => navigate('Alerts')}
          />
          <AlertHealthRow />
          <TestAthanRow />
          <ReminderRows category="morning" />
          <ReminderRows category="evening" />
        </Section>
        <Section title={t('tabs.calendar')}>
          <HijriCalendarRow />
          <HijriOffsetRow />
        </Section>
        <DisplaySettings />
        <Section>
          <Row
            icon="information-outline"
            title={t('about.title')}
            onPress={() => navigate('About')}
          />
          <ClearDataRow />
        </Section>
      </Deferred>
    </Screen>
  );
}
