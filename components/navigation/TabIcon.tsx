import { type ReactNode, useEffect, useRef, useState } from 'react';
import { AccessibilityInfo, Animated } from 'react-native';
import { usePlatformUi } from '@/contexts/PlatformContext';
import { Icon, type IconName } from '../ui/Icon';

const FOCUSED_SCALE = 1.18;

export function TabIcon({
  name,
  color,
  focused,
}: {
  name: IconName;
  color: string;
  focused: boolean;
}): ReactNode {
  const { hasNativeAnimationDriver } = usePlatformUi();
  const toValue = focused ? FOCUSED_SCALE : 1;
  const [scale] = useState(() => new Animated.Value(toValue));
  const lastValue = useRef(toValue);
  useEffect(() => {
    if (toValue === lastValue.current) return;
    lastValue.current = toValue;
    const spring = { toValue, friction: 4, useNativeDriver: hasNativeAnimationDriver };
    void AccessibilityInfo.isReduceMotionEnabled().then((isMotionReduced) => {
      if (isMotionReduced) scale.setValue(toValue);
      else Animated.spring(scale, spring).start();
    });
  }, [scale, toValue, hasNativeAnimationDriver]);
  return (
    <Animated.View style={{ transform: [{ scale }] }}>
      <Icon name={name} color={color} />
    </Animated.View>
  );
}
