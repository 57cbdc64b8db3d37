import type { ReactNode } from 'react';
import { AlertIssueBanner } from '@/components/alerts/AlertIssueBanner';
import { BasisLine } from '@/components/alerts/BasisLine';
import { PrayerOrderBanner } from '@/components/alerts/PrayerOrderBanner';
import { TestAthanRow } from '@/components/alerts/TestAthanRow';
import { VoicePicker } from '@/components/alerts/VoicePicker';
import { WakeMeRow } from '@/components/alerts/WakeMeRow';
import { PlaceLimitBanner } from '@/components/place/PlaceLimitBanner';
import { Deferred } from '@/components/ui/Deferred';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Segmented } from '@/components/ui/Segmented';
import { StepperRow } from '@/components/ui/StepperRow';
import { MODE_ICONS } from '@/constants/icons';
import type { ScreenProps } from '@/constants/routes';
import { useLocalization } from '@/contexts/LocalizationContext';
import { usePlace } from '@/contexts/PlaceContext';
import { useRecord, useServices } from '@/contexts/ServicesContext';
import { modesFor, type PrayerAlert, PRE_MINUTES } from '@/domain/alerts/preferences';
import { canKeepPlace } from '@/domain/places/savedPlaces';
import { ADJUST_MINUTES } from '@/domain/prayer/adjustments';
import { usePrayerSchedule } from '@/hooks/usePrayerSchedule';
import { updatePrayerAlert } from '@/services/actions/alerts';
import { setPrayerAdjustment } from '@/services/actions/places';
import { voiceOf } from '@/services/audio/voices';

export default function PrayerAlertScreen({
  navigation,
  route,
}: ScreenProps<'PrayerAlert'>): ReactNode {
  const { prayer } = route.params;
  const { store } = useServices();
  const localization = useLocalization();
  const { t } = localization;
  const { place } = usePlace();
  const canAdjust = canKeepPlace(useRecord('places'), place);
  const time = usePrayerSchedule().rows[prayer];
  const { mode, voiceId, athanLength, preMinutes, wakeMe } = useRecord('prayerAlerts')[prayer];

  const updateAlert = (changes: Partial<PrayerAlert>): void =>
    void updatePrayerAlert(store, prayer, changes);
  const reminder =
    preMinutes > 0
      ? t('prayerAlert.before', { time: t('units.minutes', { count: preMinutes }) })
      : t('prayerAlert.noReminder');

  return (
    <Screen
      title={t(`prayers.${prayer}`)}
      subtitle={localization.prayerTime(time, place.timezone)}
      onBack={navigation.goBack}
    >
      <AlertIssueBanner />
      <BasisLine time={time} />
      <Segmented
        title={t('prayerAlert.alert')}
        note={t(`prayerAlert.modeHelp.${mode}`)}
        options={modesFor(prayer).map((value) => ({
          value,
          label: t(`prayerAlert.${value}`),
          icon: MODE_ICONS[value],
        }))}
        value={mode}
        onChange={(value) => updateAlert({ mode: value })}
      />
      <Section
        title={t('prayerAlert.timing')}
        note={t('prayerAlert.adjustHelp', { place: localization.place(place) })}
      >
        {prayer === 'fajr' && mode !== 'silent' && (
          <WakeMeRow on={wakeMe} onChange={(isOn) => updateAlert({ wakeMe: isOn })} />
        )}
        <StepperRow
          icon="timer-sand"
          title={t('prayerAlert.remind')}
          subtitle={mode === 'silent' ? t('prayerAlert.silenced') : reminder}
          value={preMinutes}
          range={PRE_MINUTES}
          disabled={mode === 'silent'}
          onChange={(minutes) => updateAlert({ preMinutes: minutes })}
        />
        <StepperRow
          icon="tune-variant"
          title={t('prayerAlert.adjust')}
          subtitle={t(
            time.basis === 'mosque' ? 'prayerAlert.mosqueTime' : 'prayerAlert.calculated',
            {
              time: localization.time(time.calculatedAt, place.timezone),
            },
          )}
          value={place.adjustments[prayer]}
          range={ADJUST_MINUTES}
          format={localization.signed}
          disabled={!canAdjust}
          onChange={(minutes) => setPrayerAdjustment(store, place, prayer, minutes)}
        />
      </Section>
      <PrayerOrderBanner time={time} />
      {!canAdjust && <PlaceLimitBanner />}
      {mode === 'athan' && (
        <Deferred>
          <VoicePicker
            title={t('prayerAlert.voice')}
            prayer={prayer}
            voiceId={voiceOf(voiceId).id}
            athanLength={athanLength}
            onChange={updateAlert}
          />
          <Section>
            <TestAthanRow prayer={prayer} />
          </Section>
        </Deferred>
      )}
    </Screen>
  );
}
