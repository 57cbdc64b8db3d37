import type { ReactNode } from 'react';
import { useLocalization } from '@/contexts/LocalizationContext';
import { usePlace } from '@/contexts/PlaceContext';
import { getSightingCountry } from '@/domain/calendar/hijriCalendar';
import { AUTOMATIC } from '@/domain/prayer/conventions';
import { useCalendarName } from '@/hooks/useCalendarName';
import { useSettings } from '@/hooks/useSettings';
import { ChoiceRow } from '../ui/ChoiceRow';
import { Section } from '../ui/Section';

export function HijriCalendarChoices(): ReactNode {
  const { t } = useLocalization();
  const [{ hijriCalendar }, updateSettings] = useSettings();
  const automaticName = useCalendarName(getSightingCountry(usePlace().place.country));
  return (
    <Section role="radiogroup" title={t('tabs.calendar')} note={t('calendar.sightingHelp')}>
      <ChoiceRow
        title={t('calendar.automatic')}
        subtitle={automaticName}
        chosen={hijriCalendar === AUTOMATIC}
        onPress={() => updateSettings({ hijriCalendar: AUTOMATIC })}
      />
      <ChoiceRow
        title={t('calendar.ummAlQura')}
        chosen={hijriCalendar === 'UmmAlQura'}
        onPress={() => updateSettings({ hijriCalendar: 'UmmAlQura' })}
      />
    </Section>
  );
}
