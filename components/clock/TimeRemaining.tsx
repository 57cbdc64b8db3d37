import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { BOARD } from '@/constants/palette';
import { useLocalization } from '@/contexts/LocalizationContext';
import { type Instant, SECOND } from '@/domain/time/instant';
import { useNow } from '@/hooks/useNow';
import { Text } from '../ui/Text';

/** A countdown with units. It changes each second, so its parent gives screen readers a label. */
export function TimeRemaining({ until }: { until: Instant }): ReactNode {
  const { countdown } = useLocalization();
  const now = useNow(SECOND);
  return (
    <Text aria-hidden centred maxFontSizeMultiplier={1.25} color={BOARD.next} style={styles.text}>
      {countdown(until - now)}
    </Text>
  );
}

const styles = StyleSheet.create({
  text: { fontSize: 30, lineHeight: 40, fontWeight: '700', fontVariant: ['tabular-nums'] },
});
