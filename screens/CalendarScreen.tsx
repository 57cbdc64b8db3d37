import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { DayTimes } from '@/components/calendar/DayTimes';
import { MonthGrid } from '@/components/calendar/MonthGrid';
import { NotableDates } from '@/components/calendar/NotableDates';
import { Banner } from '@/components/ui/Banner';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useSetting } from '@/contexts/ServicesContext';
import { useLocalization } from '@/contexts/LocalizationContext';
import { hijriOf } from '@/domain/calendar/hijri';
import { type CivilDate, monthStart } from '@/domain/time/civilDate';
import { useToday } from '@/hooks/useToday';

export default function CalendarScreen(): ReactNode {
  const { t, ...words } = useLocalization();
  const today = useToday();
  const [picked, setPicked] = useState<CivilDate | null>(null);
  const chosen = picked ?? today;
  const hijri = hijriOf(chosen, useSetting('hijriOffset'));
  return (
    <Screen
      title={t('tabs.calendar')}
      aside={
        chosen !== today && (
          <IconButton
            tinted
            icon="calendar-today"
            label={t('common.today')}
            onPress={() => setPicked(null)}
          />
        )
      }
    >
      <MonthGrid chosen={chosen} onChoose={setPicked} />
      <View>
        <Text kind="label" centred>
          {words.fullDate(chosen)}
        </Text>
        {hijri && (
          <Text kind="secondary" centred>
            {words.hijri(hijri)}
          </Text>
        )}
      </View>
      <DayTimes date={chosen} />
      {hijri ? (
        <NotableDates month={monthStart(chosen)} onChoose={setPicked} />
      ) : (
        <Banner message={t('calendar.noHijri')} />
      )}
    </Screen>
  );
}
