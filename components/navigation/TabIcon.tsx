import type { ReactNode } from 'react';
import { Animated } from 'react-native';
import { useAnimatedNumber } from '@/hooks/useAnimatedNumber';
import { Icon, type IconName } from '../ui/Icon';

const FOCUSED_SCALE = 1.18;
const SPRING_FRICTION = 4;

interface Props {
  name: IconName;
  color: string;
  focused: boolean;
}

export function TabIcon({ name, color, focused }: Props): ReactNode {
  const scale = useAnimatedNumber(focused ? FOCUSED_SCALE : 1, SPRING_FRICTION);
  return (
    <Animated.View style={{ transform: [{ scale }] }}>
      <Icon name={name} color={color} />
    </Animated.View>
  );
}
