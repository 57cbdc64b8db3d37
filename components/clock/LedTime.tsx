import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePlace } from '@/contexts/PlaceContext';
import { useLocalization } from '@/contexts/LocalizationContext';
import { twoDigits } from '@/domain/time/civilDate';
import { type Instant, MINUTE, SECOND } from '@/domain/time/instant';
import { wallTimeAt } from '@/domain/time/zone';
import { Directed } from '../ui/Directed';
import { DayPeriod } from './DayPeriod';
import { Led } from './Led';

interface Props {
  at: Instant;
  size: number;
  color: string;
  withSeconds?: boolean;
}

export function LedTime({ at, size, color, withSeconds }: Props): ReactNode {
  const words = useLocalization();
  const time = wallTimeAt(at, usePlace().place.timezone);
  const { digits, period } = words.face(time);
  return (
    <Directed
      // Seconds follow minutes from left to right in every language.
      direction={withSeconds ? 'ltr' : words.direction}
      accessible
      role="img"
      aria-label={words.wallTime(time)}
      style={[styles.time, { gap: size / 8 }]}
    >
      <Led digits={digits} size={size} color={color} />
      {(period !== null || withSeconds) && (
        <View style={styles.aside}>
          {period !== null && <DayPeriod text={period} digitSize={size} color={color} />}
          {withSeconds && (
            <Led digits={twoDigits((at % MINUTE) / SECOND)} size={size * 0.4} color={color} />
          )}
        </View>
      )}
    </Directed>
  );
}

const styles = StyleSheet.create({
  time: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'center' },
  aside: { alignItems: 'center', gap: 4, paddingBottom: 2 },
});
