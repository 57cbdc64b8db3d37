import type { ReactNode } from 'react';
import { useLocalization } from '@/contexts/LocalizationContext';
import { useServices, useSetting } from '@/contexts/ServicesContext';
import { HIJRI_OFFSET } from '@/domain/calendar/hijri';
import { useHijriCalendar } from '@/hooks/useHijriCalendar';
import { useToday } from '@/hooks/useToday';
import { updateSettings } from '@/services/actions/settings';
import { StepperRow } from '../ui/StepperRow';

export function HijriOffsetRow(): ReactNode {
  const { t, hijri, signed } = useLocalization();
  const { store } = useServices();
  const offset = useSetting('hijriOffset');
  const calendar = useHijriCalendar();
  const hijriDate = calendar.getHijriDate(useToday());
  const subtitleLines = [
    hijriDate && hijri(hijriDate),
    hijriDate && calendar.getAnnouncement(hijriDate.year) && t('calendar.offsetLimit'),
  ];
  return (
    <StepperRow
      icon="moon-waning-crescent"
      title={t('settings.hijriOffset')}
      subtitle={subtitleLines.filter(Boolean).join('\n')}
      value={offset}
      range={HIJRI_OFFSET}
      format={signed}
      onChange={(hijriOffset) => void updateSettings(store, { hijriOffset })}
    />
  );
}
