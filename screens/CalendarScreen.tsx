import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DayTimes } from '@/components/calendar/DayTimes';
import { MonthGrid } from '@/components/calendar/MonthGrid';
import { NotableDates } from '@/components/calendar/NotableDates';
import { TimesSource } from '@/components/calendar/TimesSource';
import { Banner } from '@/components/ui/Banner';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/layout';
import { useLocalization } from '@/contexts/LocalizationContext';
import { monthStart } from '@/domain/time/civilDate';
import { useCalendarName } from '@/hooks/useCalendarName';
import { useHijriCalendar } from '@/hooks/useHijriCalendar';
import { useSelectedDate } from '@/hooks/useSelectedDate';
import { useToday } from '@/hooks/useToday';

export default function CalendarScreen(): ReactNode {
  const { t, fullDate, hijri } = useLocalization();
  const today = useToday();
  const calendar = useHijriCalendar();
  const calendarName = useCalendarName(calendar.country);
  const [selectedDate, selectDate] = useSelectedDate(today);
  const month = monthStart(selectedDate);
  const hijriDate = calendar.getHijriDate(selectedDate);
  return (
    <Screen
      title={t('tabs.calendar')}
      aside={
        selectedDate !== today && (
          <IconButton
            tinted
            icon="calendar-today"
            label={t('common.today')}
            onPress={() => selectDate(today)}
          />
        )
      }
    >
      <MonthGrid
        month={month}
        selectedDate={selectedDate}
        onMonthChange={(newMonth) => selectDate(newMonth === monthStart(today) ? today : newMonth)}
        onSelect={selectDate}
      />
      <View>
        <Text kind="label" centred>
          {fullDate(selectedDate)}
        </Text>
        {hijriDate && (
          <Text kind="secondary" centred>
            {`${hijri(hijriDate)} (${calendarName})`}
          </Text>
        )}
      </View>
      <View style={styles.times}>
        <DayTimes date={selectedDate} />
        <TimesSource date={selectedDate} />
      </View>
      {hijriDate ? (
        <NotableDates month={month} onSelect={selectDate} />
      ) : (
        <Banner message={t('calendar.noHijri')} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ times: { gap: SPACE.sm } });
