import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useLocalization } from '@/contexts/LocalizationContext';
import { useCalendarName } from '@/hooks/useCalendarName';
import { useHijriCalendar } from '@/hooks/useHijriCalendar';
import { Row } from '../ui/Row';

export function HijriCalendarRow(): ReactNode {
  const { navigate } = useNavigation();
  const { t } = useLocalization();
  const calendarName = useCalendarName(useHijriCalendar().country);
  return (
    <Row
      icon="calendar-star"
      title={t('calendar.hijriCalendar')}
      subtitle={calendarName}
      onPress={() => navigate('HijriCalendar')}
    />
  );
}
