import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useLocalization } from '@/contexts/LocalizationContext';
import { getEditableRamadan } from '@/domain/calendar/ramadan';
import { addDays, type CivilDate } from '@/domain/time/civilDate';
import { useCalendarName } from '@/hooks/useCalendarName';
import { useHijriCalendar } from '@/hooks/useHijriCalendar';
import { Card } from '../ui/Card';
import { Row } from '../ui/Row';

export function RamadanDatesRow({ today }: { today: CivilDate }): ReactNode {
  const { navigate } = useNavigation();
  const { t, shortDate } = useLocalization();
  const calendar = useHijriCalendar();
  const calendarName = useCalendarName(calendar.country);
  const ramadan = getEditableRamadan(calendar, today);
  if (!ramadan) return null;

  const dates = t('ramadan.dateRange', {
    first: shortDate(ramadan.start),
    last: shortDate(addDays(ramadan.start, ramadan.dayCount - 1)),
  });
  const source = calendar.getAnnouncement(ramadan.year) ? t('ramadan.ownDates') : calendarName;
  return (
    <Card flush>
      <Row
        icon="moon-waning-crescent"
        title={t('ramadan.dates')}
        subtitle={`${dates}\n${source}`}
        onPress={() => navigate('HijriCalendar')}
      />
    </Card>
  );
}
