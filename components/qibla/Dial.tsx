import type { ReactNode } from 'react';
import { Animated, StyleSheet } from 'react-native';
import { usePalette } from '@/contexts/ThemeContext';
import { useLocalization } from '@/contexts/LocalizationContext';
import { useWindowMetrics } from '@/contexts/WindowContext';
import { useAnimatedNumber } from '@/hooks/useAnimatedNumber';
import type { Facing } from '@/hooks/useCompass';
import { Directed } from '../ui/Directed';
import { Icon } from '../ui/Icon';
import { DialFace } from './DialFace';

/** Smooths the sensor's steps without overshooting. */
const SPRING_FRICTION = 10;

/** Dial diameter over window height. At 0.42 the whole dial is visible on a 568 pt screen. */
const MAX_HEIGHT_RATIO = 0.42;

export function Dial({ bearing, facing }: { bearing: number; facing: Facing }): ReactNode {
  const { t } = useLocalization();
  const { primary, secondary } = usePalette();
  const maxWidth = useWindowMetrics().height * MAX_HEIGHT_RATIO;
  const heading = useAnimatedNumber(facing.heading, SPRING_FRICTION);
  const rotate = heading.interpolate({ inputRange: [0, 1], outputRange: ['0deg', '-1deg'] });
  return (
    <Directed
      direction="ltr"
      accessible
      role="img"
      aria-label={t('qibla.dial', { degrees: Math.round(bearing) })}
      style={styles.dial}
    >
      <Icon name="triangle-down" size={18} color={facing.aligned ? primary : secondary} />
      <Animated.View
        testID="qibla-dial"
        style={[styles.face, { maxWidth, transform: [{ rotate }] }]}
      >
        <DialFace bearing={bearing} aligned={facing.aligned} north={t('qibla.north')} />
      </Animated.View>
    </Directed>
  );
}

const styles = StyleSheet.create({
  dial: { alignItems: 'center', gap: 2, overflow: 'hidden' },
  face: { width: '100%', aspectRatio: 1 },
});
