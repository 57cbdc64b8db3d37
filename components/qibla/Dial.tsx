import { type ReactNode, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { usePalette } from '@/contexts/ThemeContext';
import { useLocalization } from '@/contexts/LocalizationContext';
import { useWindowMetrics } from '@/contexts/WindowContext';
import type { Facing } from '@/hooks/useCompass';
import { Directed } from '../ui/Directed';
import { Icon } from '../ui/Icon';
import { DialFace } from './DialFace';

/** Smooths the sensor's steps. Reanimated skips it where the user has asked for less motion. */
const GLIDE = { duration: 250, easing: Easing.out(Easing.quad) };

/** Dial diameter over window height. At 0.42 the whole dial is visible on a 568 pt screen. */
const MAX_HEIGHT_RATIO = 0.42;

export function Dial({ bearing, facing }: { bearing: number; facing: Facing }): ReactNode {
  const { t } = useLocalization();
  const { primary, secondary } = usePalette();
  const maxWidth = useWindowMetrics().height * MAX_HEIGHT_RATIO;
  const rotation = useSharedValue(-facing.heading);
  useEffect(() => rotation.set(withTiming(-facing.heading, GLIDE)), [rotation, facing.heading]);
  const turning = useAnimatedStyle(() => ({ transform: [{ rotate: `${rotation.get()}deg` }] }));
  return (
    <Directed
      direction="ltr"
      accessible
      role="img"
      aria-label={t('qibla.dial', { degrees: Math.round(bearing) })}
      style={styles.dial}
    >
      <Icon name="triangle-down" size={18} color={facing.aligned ? primary : secondary} />
      <Animated.View testID="qibla-dial" style={[styles.face, { maxWidth }, turning]}>
        <DialFace bearing={bearing} aligned={facing.aligned} north={t('qibla.north')} />
      </Animated.View>
    </Directed>
  );
}

const styles = StyleSheet.create({
  dial: { alignItems: 'center', gap: 2, overflow: 'hidden' },
  face: { width: '100%', aspectRatio: 1 },
});
