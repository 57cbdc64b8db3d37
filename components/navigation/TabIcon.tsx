import { type ReactNode, useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, Platform } from 'react-native';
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
  const toValue = focused ? FOCUSED_SCALE : 1;
  const [scale] = useState(() => new Animated.Value(toValue));
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then((still) => {
      if (still) scale.setValue(toValue);
      else
        Animated.spring(scale, {
          toValue,
          friction: 4,
          useNativeDriver: Platform.OS !== 'web',
        }).start();
    });
  }, [scale, toValue]);
  return (
    <Animated.View style={{ transform: [{ scale }] }}>
      <Icon name={name} color={color} />
    </Animated.View>
  );
}
