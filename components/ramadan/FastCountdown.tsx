import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/constants/layout';
import { BOARD } from '@/constants/palette';
import { useLocalization } from '@/contexts/LocalizationContext';
import { usePlace } from '@/contexts/PlaceContext';
import { useWindowMetrics } from '@/contexts/WindowContext';
import { hasImsak } from '@/domain/calendar/fast';
import type { PrayerTime } from '@/domain/prayer/timetable';
import { useContentWidth } from '@/hooks/useContentWidth';
import { useNow } from '@/hooks/useNow';
import { Countdown } from '../clock/Countdown';
import { Led } from '../clock/Led';
import { Text } from '../ui/Text';

const DIGIT_SIZE = 42;
/** The width of the board that holds `88:88:88`, in multiples of the font size. */
const BOARD_WIDTH_EM = 6.4;

export function FastCountdown({ target }: { target: PrayerTime }): ReactNode {
  const { t, duration, list } = useLocalization();
  const { fontScale } = useWindowMetrics();
  const now = useNow();
  const size = Math.min(DIGIT_SIZE * fontScale, useContentWidth() / BOARD_WIDTH_EM);
  const fajrKey = hasImsak(usePlace().place.country) ? 'ramadan.toFajr' : 'ramadan.toSuhoor';
  const label = t(target.prayer === 'fajr' ? fajrKey : 'ramadan.toIftar');
  return (
    <View
      accessible
      role="timer"
      aria-label={list([label, duration(target.at - now)])}
      style={styles.countdown}
    >
      <Countdown to={target.at}>
        {(digits) => <Led digits={digits} size={size} color={BOARD.next} />}
      </Countdown>
      <Text kind="secondary" centred color={BOARD.next}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  countdown: { alignItems: 'center', gap: SPACE.xs, paddingTop: SPACE.md },
});
