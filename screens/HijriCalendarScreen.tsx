import type { ReactNode } from 'react';
import { RamadanDatesForm } from '@/components/ramadan/RamadanDatesForm';
import { HijriCalendarChoices } from '@/components/settings/HijriCalendarChoices';
import { HijriOffsetRow } from '@/components/settings/HijriOffsetRow';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import type { ScreenProps } from '@/constants/routes';
import { useLocalization } from '@/contexts/LocalizationContext';
import { getEditableRamadan } from '@/domain/calendar/ramadan';
import { useHijriCalendar } from '@/hooks/useHijriCalendar';
import { useToday } from '@/hooks/useToday';

export default function HijriCalendarScreen({
  navigation,
}: ScreenProps<'HijriCalendar'>): ReactNode {
  const { t } = useLocalization();
  const ramadan = getEditableRamadan(useHijriCalendar(), useToday());
  return (
    <Screen title={t('calendar.hijriCalendar')} onBack={navigation.goBack}>
      {ramadan ? (
        <>
          <HijriCalendarChoices />
          <RamadanDatesForm ramadan={ramadan} />
          <Section note={t('ramadan.offsetHelp')}>
            <HijriOffsetRow />
          </Section>
        </>
      ) : (
        <Notice icon="calendar-alert" body={t('calendar.noHijri')} />
      )}
    </Screen>
  );
}
