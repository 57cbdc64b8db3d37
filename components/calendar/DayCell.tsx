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

interface Props {
  day: CalendarDay;
  isToday: boolean;
  chosen: boolean;
  onPress(date: CivilDate): void;
}

export const DayCell = memo(function DayCell({
  day: { date, hijri, occasion },
  isToday,
  chosen,
  onPress,
}: Props): ReactNode {
  const palette = usePalette();
  const { t, ...words } = useLocalization();
  const label = words.list([
    isToday && t('common.today'),
    words.fullDate(date),
    hijri && words.hijri(hijri),
    occasion && t(`calendar.occasions.${occasion}`),
  ]);
  const ink = chosen ? palette.onPrimary : undefined;
  return (
    <Touchable
      role="radio"
      aria-checked={chosen}
      aria-label={label}
      onPress={() => onPress(date)}
      style={[
        styles.cell,
        occasion && { backgroundColor: palette.warningTint },
        isToday && { borderColor: palette.primary },
        chosen && { backgroundColor: palette.primary },
      ]}
    >
      <Text kind="label" centred color={ink} maxFontSizeMultiplier={1.4}>
        {partsOf(date).day}
      </Text>
      <Text kind="caption" centred color={ink ?? palette.primary} maxFontSizeMultiplier={1.4}>
        {hijri?.day}
      </Text>
      {occasion && (
        <View style={styles.star}>
          <Icon name="star" size={10} color={ink ?? palette.warning} />
        </View>
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  cell: {
    alignSelf: 'stretch',
    justifyContent: 'center',
    minWidth: 0,
    minHeight: 48,
    borderWidth: 1.5,
    borderColor: 'transparent',
    borderRadius: RADIUS.sm,
  },
  star: { position: 'absolute', top: 1, end: 1 },
});
