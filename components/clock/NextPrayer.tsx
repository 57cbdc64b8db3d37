import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/constants/layout';
import { BOARD } from '@/constants/palette';
import { useLocalization } from '@/contexts/LocalizationContext';
import { useHijriCalendar } from '@/hooks/useHijriCalendar';
import type { PrayerSchedule } from '@/hooks/usePrayerSchedule';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';
import { TimeRemaining } from './TimeRemaining';

export function NextPrayer({
  schedule: { now, previous, next },
}: {
  schedule: PrayerSchedule;
}): ReactNode {
  const { t, duration } = useLocalization();
  const isIftar = useHijriCalendar().isRamadan(next.date) && next.prayer === 'maghrib';
  const label = t(`home.until.${isIftar ? 'iftar' : next.prayer}`);
  return (
    <View
      testID="next-prayer"
      accessible
      role="timer"
      aria-label={`${label} ${duration(next.at - now)}`}
    >
      <Text kind="label" centred color={BOARD.text}>
        {label}
      </Text>
      <TimeRemaining until={next.at} />
      <ProgressBar
        share={(now - previous.at) / (next.at - previous.at)}
        color={BOARD.next}
        style={styles.bar}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    alignSelf: 'center',
    width: '70%',
    height: 4,
    marginVertical: SPACE.xs,
    backgroundColor: BOARD.track,
  },
});
