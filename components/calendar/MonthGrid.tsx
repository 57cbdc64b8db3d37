import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/constants/layout';
import { listMonthDays } from '@/domain/calendar/month';
import { wrap } from '@/domain/range';
import { type CivilDate, weekdayOf } from '@/domain/time/civilDate';
import { useDeviceLocale } from '@/hooks/useDeviceLocale';
import { useHijriCalendar } from '@/hooks/useHijriCalendar';
import { useToday } from '@/hooks/useToday';
import { Card } from '../ui/Card';
import { CELL_WIDTH_PERCENT, DayCell } from './DayCell';
import { MonthHeader } from './MonthHeader';

interface Props {
  /** The first day of the visible month. */
  month: CivilDate;
  selectedDate: CivilDate;
  onMonthChange(month: CivilDate): void;
  onSelect(date: CivilDate): void;
}

export function MonthGrid({ month, selectedDate, onMonthChange, onSelect }: Props): ReactNode {
  const firstWeekday = useDeviceLocale('firstWeekday');
  const calendar = useHijriCalendar();
  const today = useToday();
  const days = useMemo(() => listMonthDays(calendar, month), [calendar, month]);
  const emptyCellCount = wrap(weekdayOf(month) - firstWeekday, 7);
  return (
    <Card flush style={styles.card}>
      <MonthHeader
        month={month}
        days={days}
        firstWeekday={firstWeekday}
        onMonthChange={onMonthChange}
      />
      <View style={styles.days}>
        <View style={{ width: `${emptyCellCount * CELL_WIDTH_PERCENT}%` }} />
        {days.map((day, index) => (
          // Keyed by index, so that a change of month updates the cells and does not remount them.
          <DayCell
            key={index}
            day={day}
            isToday={day.date === today}
            isSelected={day.date === selectedDate}
            onPress={onSelect}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACE.sm },
  days: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 2 },
});
