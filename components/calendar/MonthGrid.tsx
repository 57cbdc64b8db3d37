import { type ReactNode, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { Calendar, type DateData } from 'react-native-calendars';
import { SPACE } from '@/constants/layout';
import { useSetting } from '@/contexts/ServicesContext';
import { requiredContext } from '@/contexts/required';
import { type CalendarDay, calendarMonth } from '@/domain/calendar/month';
import { type CivilDate, monthStart } from '@/domain/time/civilDate';
import { useDeviceLocale } from '@/hooks/useDeviceLocale';
import { useToday } from '@/hooks/useToday';
import { Card } from '../ui/Card';
import { DayCell } from './DayCell';
import { MonthHeader } from './MonthHeader';

interface Props {
  /** The grid shows this day's month. Turning the month chooses its first day. */
  chosen: CivilDate;
  onChoose(date: CivilDate): void;
}

const [GridContext, useGrid] = requiredContext<Props & { days: CalendarDay[]; today: CivilDate }>(
  'A month',
);

function GridDay({ date }: { date?: DateData }): ReactNode {
  const { days, today, chosen, onChoose } = useGrid();
  const day = days.find((one) => one.date === date?.dateString);
  return (
    day && (
      <DayCell
        day={day}
        isToday={day.date === today}
        chosen={day.date === chosen}
        onPress={onChoose}
      />
    )
  );
}

const NoHeader = (): null => null;
const THEME = { calendarBackground: 'transparent', weekVerticalMargin: 1 };

/** The library lays out the weeks. Its header does not mirror, and its today is the device's. */
export function MonthGrid({ chosen, onChoose }: Props): ReactNode {
  const firstWeekday = useDeviceLocale('firstWeekday');
  const hijriOffset = useSetting('hijriOffset');
  const today = useToday();
  const month = monthStart(chosen);
  const days = useMemo(() => calendarMonth(month, hijriOffset), [month, hijriOffset]);
  const weeks = useMemo(
    // Keyed by month: if it turned the month itself, it would announce it in English.
    () => (
      <Calendar
        key={month}
        current={month}
        firstDay={firstWeekday}
        hideExtraDays
        customHeader={NoHeader}
        dayComponent={GridDay}
        theme={THEME}
      />
    ),
    [month, firstWeekday],
  );
  return (
    <Card flush style={styles.card}>
      <MonthHeader month={month} days={days} firstWeekday={firstWeekday} onTurn={onChoose} />
      <GridContext value={{ days, today, chosen, onChoose }}>{weeks}</GridContext>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: SPACE.xs, paddingVertical: SPACE.sm } });
