import type { ReactNode } from 'react';
import { WorstObstacle } from '@/components/alerts/WorstObstacle';
import { FastBoard } from '@/components/ramadan/FastBoard';
import { RamadanAlarms } from '@/components/ramadan/RamadanAlarms';
import { RamadanTimetable } from '@/components/ramadan/RamadanTimetable';
import { HijriOffsetRow } from '@/components/settings/HijriOffsetRow';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useSetting } from '@/contexts/ServicesContext';
import { useLocalization } from '@/contexts/LocalizationContext';
import { ramadanFrom } from '@/domain/calendar/ramadan';
import { useToday } from '@/hooks/useToday';

export default function RamadanScreen(): ReactNode {
  const { t } = useLocalization();
  const today = useToday();
  const ramadan = ramadanFrom(today, useSetting('hijriOffset'));
  return (
    <Screen title={t('tabs.ramadan')}>
      {ramadan ? (
        <>
          <FastBoard ramadan={ramadan} />
          <WorstObstacle />
          <RamadanAlarms />
          <Section note={t('ramadan.offsetHelp')}>
            <HijriOffsetRow />
          </Section>
          <RamadanTimetable {...ramadan} today={today} />
        </>
      ) : (
        <Notice icon="calendar-alert" body={t('calendar.noHijri')} />
      )}
    </Screen>
  );
}
