import { useEffect, useRef, useState } from 'react';
import { AccessibilityInfo, Animated } from 'react-native';
import { usePlatformUi } from '@/contexts/PlatformContext';

/** Returns a value that springs to each new `toValue`, or jumps there if motion is reduced. */
export function useAnimatedNumber(toValue: number, friction: number): Animated.Value {
  const { hasNativeAnimationDriver } = usePlatformUi();
  const [value] = useState(() => new Animated.Value(toValue));
  const lastTarget = useRef(toValue);
  useEffect(() => {
    if (toValue === lastTarget.current) return;
    lastTarget.current = toValue;
    const spring = { toValue, friction, useNativeDriver: hasNativeAnimationDriver };
    void AccessibilityInfo.isReduceMotionEnabled().then((isMotionReduced) => {
      if (isMotionReduced) value.setValue(toValue);
      else Animated.spring(value, spring).start();
    });
  }, [value, toValue, friction, hasNativeAnimationDriver]);
  return value;
}
