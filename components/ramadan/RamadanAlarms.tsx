import type { ReactNode } from 'react';
import { useServices, useRecord } from '@/contexts/ServicesContext';
import { useLocalization } from '@/contexts/LocalizationContext';
import { type RamadanAlarm, SUHOOR_MINUTES } from '@/domain/alerts/preferences';
import { updateRamadanAlarm } from '@/services/actions/alerts';
import { WakeMeRow } from '../alerts/WakeMeRow';
import { Section } from '../ui/Section';
import { StepperRow } from '../ui/StepperRow';
import { SwitchRow } from '../ui/SwitchRow';

export function RamadanAlarms(): ReactNode {
  const { t } = useLocalization();
  const { store } = useServices();
  const alarm = useRecord('ramadanAlarm');
  const updateAlarm = (changes: Partial<RamadanAlarm>): void =>
    void updateRamadanAlarm(store, changes);
  return (
    <Section title={t('ramadan.alarms')} note={t('ramadan.alarmsHelp')}>
      <SwitchRow
        icon="alarm"
        title={t('ramadan.suhoorAlarm')}
        on={alarm.suhoorEnabled}
        onChange={(suhoorEnabled) => updateAlarm({ suhoorEnabled })}
      />
      {alarm.suhoorEnabled && (
        <StepperRow
          icon="timer-sand"
          title={t('ramadan.minutesBefore')}
          value={alarm.suhoorMinutesBefore}
          range={SUHOOR_MINUTES}
          onChange={(suhoorMinutesBefore) => updateAlarm({ suhoorMinutesBefore })}
        />
      )}
      {alarm.suhoorEnabled && (
        <WakeMeRow
          on={alarm.suhoorWakeMe}
          onChange={(suhoorWakeMe) => updateAlarm({ suhoorWakeMe })}
        />
      )}
      <SwitchRow
        icon="weather-sunset-down"
        title={t('ramadan.iftarAlarm')}
        subtitle={t('ramadan.atMaghrib')}
        on={alarm.iftarEnabled}
        onChange={(iftarEnabled) => updateAlarm({ iftarEnabled })}
      />
    </Section>
  );
}
