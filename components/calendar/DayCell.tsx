import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '@/constants/layout';
import { usePalette } from '@/contexts/ThemeContext';
import { useLocalization } from '@/contexts/LocalizationContext';
import type { CalendarDay } from '@/domain/calendar/month';
import { type CivilDate, partsOf } from '@/domain/time/civilDate';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/** Just under a seventh, so that rounding never wraps a week after six days. */
export const CELL_WIDTH_PERCENT = 14.28;

interface Props {
  day: CalendarDay;
  isToday: boolean;
  isSelected: boolean;
  onPress(date: CivilDate): void;
}

export const DayCell = memo(function DayCell({
  day: { date, hijri, occasion },
  isToday,
  isSelected,
  onPress,
}: Props): ReactNode {
  const palette = usePalette();
  const { t, list, fullDate, hijri: formatHijri } = useLocalization();
  const label = list([
    isToday && t('common.today'),
    fullDate(date),
    hijri && formatHijri(hijri),
    occasion && t(`calendar.occasions.${occasion}`),
  ]);
  const selectedColor = isSelected ? palette.onPrimary : undefined;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={label}
      onPress={() => onPress(date)}
      style={[
        styles.cell,
        occasion && { backgroundColor: palette.warningTint },
        isToday && { borderColor: palette.primary },
        isSelected && { backgroundColor: palette.primary },
      ]}
    >
      <Text kind="label" centred color={selectedColor} maxFontSizeMultiplier={1.4}>
        {partsOf(date).day}
      </Text>
      <Text
        kind="caption"
        centred
        color={selectedColor ?? palette.primary}
        maxFontSizeMultiplier={1.4}
      >
        {hijri?.day}
      </Text>
      {occasion && (
        <View style={styles.star}>
          <Icon name="star" size={10} color={selectedColor ?? palette.warning} />
        </View>
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  cell: {
    width: `${CELL_WIDTH_PERCENT}%`,
    justifyContent: 'center',
    minWidth: 0,
    minHeight: 48,
    borderWidth: 1.5,
    borderColor: 'transparent',
    borderRadius: RADIUS.sm,
  },
  star: { position: 'absolute', top: 1, end: 1 },
});
