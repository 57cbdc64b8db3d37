import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { MODE_ICONS, PRAYER_ICONS } from '@/constants/icons';
import { RADIUS, SPACE } from '@/constants/layout';
import { BOARD } from '@/constants/palette';
import { useRecord } from '@/contexts/ServicesContext';
import { usePlace } from '@/contexts/PlaceContext';
import { useLocalization } from '@/contexts/LocalizationContext';
import type { Prayer } from '@/domain/prayer/prayers';
import { isEstimated } from '@/domain/prayer/timetable';
import type { PrayerSchedule } from '@/hooks/usePrayerSchedule';
import { ARABIC_PRAYER_NAMES } from '@/locales/fixed';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { LedTime } from './LedTime';
import { TimeLeft } from './TimeLeft';

/** Narrower than this, a row has no room for the prayer's Arabic name as well. */
const TWO_NAMES_WIDTH = 385;

/** The largest `fontScale` at which a time still fits a row on a 320 pt screen. */
const MAX_LED_SCALE = 1.8;

export function PrayerRow({
  prayer,
  schedule,
}: {
  prayer: Prayer;
  schedule: PrayerSchedule;
}): ReactNode {
  const navigation = useNavigation();
  const { t, ...words } = useLocalization();
  const { place } = usePlace();
  const { mode } = useRecord('prayerAlerts')[prayer];
  const { width, fontScale } = useWindowDimensions();

  const ledSize = (words.clock24 ? 23 : 19) * Math.min(fontScale, MAX_LED_SCALE);
  const time = schedule.rows[prayer];
  const isNext = time === schedule.next;
  const color = isNext ? BOARD.next : BOARD.prayer;
  const name = t(`prayers.${prayer}`);
  const sentence = words.list([
    t('home.row', {
      prayer: name,
      time: words.time(time.at, place.timezone),
      mode: t(`prayerAlert.${mode}`),
    }),
    isEstimated(time) && t('home.estimated'),
    isNext && t('home.rowNext', { time: words.duration(time.at - schedule.now) }),
  ]);

  return (
    <Touchable
      testID={`prayer-row-${prayer}`}
      aria-label={sentence}
      onPress={() => navigation.navigate('PrayerAlert', { prayer })}
      style={[styles.row, isNext && styles.next]}
    >
      <View aria-hidden style={styles.line}>
        <View style={styles.names}>
          <Icon name={PRAYER_ICONS[prayer]} size={20} color={isNext ? BOARD.next : BOARD.gold} />
          <Text kind="label" color={BOARD.text} style={styles.name}>
            {name}
          </Text>
          {words.direction === 'ltr' && width / fontScale >= TWO_NAMES_WIDTH && (
            <Text kind="arabic" color={BOARD.secondary} style={styles.arabic}>
              {ARABIC_PRAYER_NAMES[prayer]}
            </Text>
          )}
        </View>
        <View style={styles.time}>
          {isEstimated(time) && <Text color={color}>≈</Text>}
          <LedTime at={time.at} size={ledSize} color={color} />
          <Icon name={MODE_ICONS[mode]} size={18} color={BOARD.secondary} />
        </View>
      </View>
      {isNext && <TimeLeft schedule={schedule} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xs,
    borderWidth: 1,
    borderColor: 'transparent',
    borderTopColor: BOARD.rule,
  },
  next: {
    borderColor: BOARD.nextBorder,
    borderTopColor: BOARD.nextBorder,
    borderRadius: RADIUS.sm,
    backgroundColor: BOARD.nextGround,
  },
  line: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', columnGap: SPACE.sm },
  names: { flexDirection: 'row', alignItems: 'center', flexGrow: 1, flexShrink: 1 },
  name: { flexGrow: 1, flexShrink: 1, paddingHorizontal: SPACE.sm },
  arabic: { fontSize: 20, lineHeight: 34 },
  time: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
