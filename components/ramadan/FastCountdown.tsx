import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/constants/layout';
import { BOARD } from '@/constants/palette';
import { useLocalization } from '@/contexts/LocalizationContext';
import { usePlace } from '@/contexts/PlaceContext';
import { hasImsak } from '@/domain/calendar/fast';
import type { PrayerTime } from '@/domain/prayer/timetable';
import { useNow } from '@/hooks/useNow';
import { TimeRemaining } from '../clock/TimeRemaining';
import { Text } from '../ui/Text';

export function FastCountdown({ target }: { target: PrayerTime }): ReactNode {
  const { t, duration, list } = useLocalization();
  const now = useNow();
  const fajrKey = hasImsak(usePlace().place.country) ? 'ramadan.toFajr' : 'ramadan.toSuhoor';
  const label = t(target.prayer === 'fajr' ? fajrKey : 'ramadan.toIftar');
  return (
    <View
      accessible
      role="timer"
      aria-label={list([label, duration(target.at - now)])}
      style={styles.countdown}
    >
      <Text kind="label" centred color={BOARD.text}>
        {label}
      </Text>
      <TimeRemaining until={target.at} />
    </View>
  );
}

const styles = StyleSheet.create({
  countdown: { paddingTop: SPACE.md },
});
