import type { ReactNode } from 'react';
import { BasisLine } from '@/components/alerts/BasisLine';
import { TestAthanRow } from '@/components/alerts/TestAthanRow';
import { VoicePicker } from '@/components/alerts/VoicePicker';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Segmented } from '@/components/ui/Segmented';
import { StepperRow } from '@/components/ui/StepperRow';
import { Text } from '@/components/ui/Text';
import { MODE_ICONS } from '@/constants/icons';
import type { ScreenProps } from '@/constants/routes';
import { useServices, useRecord } from '@/contexts/ServicesContext';
import { usePlace } from '@/contexts/PlaceContext';
import { useLocalization } from '@/contexts/LocalizationContext';
import { modesFor, type PrayerAlert, PRE_MINUTES } from '@/domain/alerts/preferences';
import { ADJUST_MINUTES } from '@/domain/prayer/adjustments';
import { usePrayerSchedule } from '@/hooks/usePrayerSchedule';
import { updatePrayerAlert } from '@/services/actions/alerts';
import { setPrayerAdjustment } from '@/services/actions/places';

export default function PrayerAlertScreen({
  navigation,
  route,
}: ScreenProps<'PrayerAlert'>): ReactNode {
  const { prayer } = route.params;
  const { store } = useServices();
  const { t, ...words } = useLocalization();
  const { place } = usePlace();
  const zone = place.timezone;
  const time = usePrayerSchedule().rows[prayer];
  const alerts = useRecord('prayerAlerts');
  const { mode, voiceId, preMinutes } = alerts[prayer];

  const change = (changes: Partial<PrayerAlert>): void =>
    void updatePrayerAlert(store, prayer, changes);
  const reminder =
    preMinutes > 0
      ? t('prayerAlert.before', { time: t('units.minutes', { count: preMinutes }) })
      : t('prayerAlert.noReminder');

  return (
    <Screen
      title={t(`prayers.${prayer}`)}
      onBack={navigation.goBack}
      aside={
        <Text kind="heading" maxFontSizeMultiplier={1.2}>
          {words.prayerTime(time, zone)}
        </Text>
      }
    >
      <BasisLine time={time} />
      <Segmented
        title={t('prayerAlert.alert')}
        options={modesFor(prayer).map((value) => ({
          value,
          label: t(`prayerAlert.${value}`),
          icon: MODE_ICONS[value],
        }))}
        value={mode}
        onChange={(value) => change({ mode: value })}
      />
      {mode === 'athan' && (
        <VoicePicker prayer={prayer} voiceId={voiceId} onChange={(id) => change({ voiceId: id })} />
      )}
      <Section title={t('prayerAlert.timing')}>
        <StepperRow
          icon="timer-sand"
          title={t('prayerAlert.remind')}
          subtitle={mode === 'silent' ? t('prayerAlert.silenced') : reminder}
          value={preMinutes}
          range={PRE_MINUTES}
          disabled={mode === 'silent'}
          onChange={(minutes) => change({ preMinutes: minutes })}
        />
        <StepperRow
          icon="tune-variant"
          title={t('prayerAlert.adjust')}
          subtitle={t('prayerAlert.calculated', { time: words.time(time.calculatedAt, zone) })}
          value={place.adjustments[prayer]}
          range={ADJUST_MINUTES}
          format={words.signed}
          onChange={(minutes) => setPrayerAdjustment(store, place, prayer, minutes)}
        />
      </Section>
      {mode === 'athan' && (
        <Section>
          <TestAthanRow prayer={prayer} />
        </Section>
      )}
    </Screen>
  );
}
