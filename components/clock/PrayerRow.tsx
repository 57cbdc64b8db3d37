import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MODE_ICONS, PRAYER_ICONS } from '@/constants/icons';
import { RADIUS, SPACE } from '@/constants/layout';
import { BOARD } from '@/constants/palette';
import { useLocalization } from '@/contexts/LocalizationContext';
import { useWindowMetrics } from '@/contexts/WindowContext';
import type { PrayerRowContent } from '@/hooks/usePrayerRows';
import { ARABIC_PRAYER_NAMES } from '@/locales/fixed';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { DayPeriod } from './DayPeriod';
import { Led } from './Led';

/** Narrower than this, a row has no room for the prayer's Arabic name as well. */
const TWO_NAMES_WIDTH = 385;

/** The largest `fontScale` at which a time still fits a row on a 320 pt screen. */
const MAX_TIME_SCALE = 2;

export const PrayerRow = memo(function PrayerRow(row: PrayerRowContent): ReactNode {
  const { prayer, period, isCurrent, isNext } = row;
  const navigation = useNavigation();
  const { t, direction } = useLocalization();
  const { width, fontScale } = useWindowMetrics();
  const timeSize = (period === null ? 23 : 21) * Math.min(fontScale, MAX_TIME_SCALE);
  const color = isNext ? BOARD.next : BOARD.prayer;

  return (
    <Touchable
      testID={`prayer-row-${prayer}`}
      aria-label={row.accessibleName}
      onPress={() => navigation.navigate('PrayerAlert', { prayer })}
      style={[styles.row, isCurrent && styles.current, isNext && styles.next]}
    >
      <View aria-hidden style={styles.names}>
        <Icon name={PRAYER_ICONS[prayer]} size={20} color={isNext ? BOARD.next : BOARD.gold} />
        <Text kind="label" color={BOARD.text} style={styles.name}>
          {t(`prayers.${prayer}`)}
        </Text>
        {direction === 'ltr' && width / fontScale >= TWO_NAMES_WIDTH && (
          <Text kind="arabic" color={BOARD.secondary} style={styles.arabic}>
            {ARABIC_PRAYER_NAMES[prayer]}
          </Text>
        )}
      </View>
      <View aria-hidden style={styles.time}>
        {row.isEstimated && <Text color={color}>≈</Text>}
        <Led digits={row.digits} size={timeSize} color={color} />
        {period !== null && <DayPeriod text={period} digitSize={timeSize} color={color} />}
        <Icon name={MODE_ICONS[row.mode]} size={18} color={BOARD.secondary} />
      </View>
      {(row.notes !== '' || row.congregationTime !== null) && (
        <View aria-hidden style={styles.notes}>
          <Text kind="caption" color={isCurrent ? BOARD.hijri : BOARD.secondary}>
            {row.notes}
          </Text>
          <Text kind="caption" color={BOARD.secondary}>
            {row.congregationTime}
          </Text>
        </View>
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACE.sm,
    paddingHorizontal: SPACE.sm,
    paddingVertical: 2,
    borderWidth: 1,
    borderColor: 'transparent',
    borderTopColor: BOARD.rule,
  },
  current: {
    borderTopColor: 'transparent',
    borderRadius: RADIUS.sm,
    backgroundColor: BOARD.currentGround,
  },
  next: {
    borderColor: BOARD.nextBorder,
    borderTopColor: BOARD.nextBorder,
    borderRadius: RADIUS.sm,
    backgroundColor: BOARD.nextGround,
  },
  names: { flexDirection: 'row', alignItems: 'center', flexGrow: 1, flexShrink: 1 },
  name: { flexGrow: 1, flexShrink: 1, paddingHorizontal: SPACE.sm },
  arabic: { fontSize: 20, lineHeight: 32 },
  time: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  notes: {
    width: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACE.sm,
    paddingStart: 28,
    paddingEnd: 22,
    paddingBottom: 2,
  },
});
