import type { ReactNode } from 'react';
import { AlertIssueBanner } from '@/components/alerts/AlertIssueBanner';
import { VoicePicker } from '@/components/alerts/VoicePicker';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { MODE_ICONS } from '@/constants/icons';
import type { ScreenProps } from '@/constants/routes';
import { useLocalization } from '@/contexts/LocalizationContext';
import { useRecord, useServices } from '@/contexts/ServicesContext';
import type { PrayerAlert } from '@/domain/alerts/preferences';
import { FIVE_PRAYERS, PRAYERS } from '@/domain/prayer/prayers';
import { updateAllAthans } from '@/services/actions/alerts';
import { voiceOf } from '@/services/audio/voices';

function getCommonValue<T>(values: readonly T[]): T | null {
  return values.every((value) => value === values[0]) ? (values[0] ?? null) : null;
}

export default function AlertsScreen({ navigation }: ScreenProps<'Alerts'>): ReactNode {
  const { store } = useServices();
  const { t } = useLocalization();
  const alerts = useRecord('prayerAlerts');
  const athans = FIVE_PRAYERS.map((prayer) => alerts[prayer]);

  function describeAlert({ mode, voiceId, athanLength, preMinutes, wakeMe }: PrayerAlert): string {
    if (mode === 'silent') return `${t('prayerAlert.silent')} · ${t('prayerAlert.noAlert')}`;
    const parts = [
      t(`prayerAlert.${mode}`),
      mode === 'athan' && t(voiceOf(voiceId).labelKey),
      mode === 'athan' && athanLength === 'short' && t('prayerAlert.short'),
      preMinutes > 0 &&
        t('prayerAlert.reminderSummary', { time: t('units.minutes', { count: preMinutes }) }),
      wakeMe && t('wake.title'),
    ];
    return parts.filter(Boolean).join(' · ');
  }

  return (
    <Screen title={t('settings.alerts')} onBack={navigation.goBack}>
      <AlertIssueBanner />
      <Section>
        {PRAYERS.map((prayer) => (
          <Row
            key={prayer}
            icon={MODE_ICONS[alerts[prayer].mode]}
            title={t(`prayers.${prayer}`)}
            subtitle={describeAlert(alerts[prayer])}
            onPress={() => navigation.navigate('PrayerAlert', { prayer })}
          />
        ))}
      </Section>
      <VoicePicker
        title={t('prayerAlert.voiceForAll')}
        prayer="dhuhr"
        voiceId={getCommonValue(athans.map(({ voiceId }) => voiceOf(voiceId).id))}
        athanLength={getCommonValue(athans.map(({ athanLength }) => athanLength))}
        onChange={(changes) => updateAllAthans(store, changes)}
      />
    </Screen>
  );
}
