import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/constants/layout';
import { usePalette } from '@/contexts/ThemeContext';
import { useLocalization } from '@/contexts/LocalizationContext';
import { type CalendarDay, listHijriMonths } from '@/domain/calendar/month';
import { type CivilDate, monthStart } from '@/domain/time/civilDate';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';

interface Props {
  month: CivilDate;
  days: CalendarDay[];
  firstWeekday: number;
  onMonthChange(month: CivilDate): void;
}

export function MonthHeader({ month, days, firstWeekday, onMonthChange }: Props): ReactNode {
  const { t, weekdaysShort, ...words } = useLocalization();
  const { primary } = usePalette();
  const weekdays = [...weekdaysShort.slice(firstWeekday), ...weekdaysShort.slice(0, firstWeekday)];
  return (
    <>
      <View style={styles.row}>
        <IconButton
          tinted
          icon="back"
          label={t('calendar.previous')}
          onPress={() => onMonthChange(monthStart(month, -1))}
        />
        <View style={styles.fill}>
          <Text
            kind="heading"
            role="heading"
            aria-level={2}
            aria-live="polite"
            centred
            maxFontSizeMultiplier={1.4}
          >
            {words.month(month)}
          </Text>
          <Text kind="caption" centred color={primary} maxFontSizeMultiplier={1.4}>
            {listHijriMonths(days).map(words.hijriMonth).join(' – ')}
          </Text>
        </View>
        <IconButton
          tinted
          icon="onward"
          label={t('calendar.next')}
          onPress={() => onMonthChange(monthStart(month, 1))}
        />
      </View>
      <View aria-hidden style={styles.row}>
        {weekdays.map((weekday, index) => (
          <Text key={index} kind="caption" centred maxFontSizeMultiplier={1.2} style={styles.fill}>
            {weekday}
          </Text>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: SPACE.xs,
  },
  fill: { flex: 1 },
});
