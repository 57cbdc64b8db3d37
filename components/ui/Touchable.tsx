import type { ReactNode } from 'react';
import {
  type GestureResponderEvent,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { TARGET } from '@/constants/layout';
import { acceptTap } from './doubleTapGuard';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** Whether a press removes this control, which would expose another to a double tap. */
  isSingleUse?: boolean;
}

/** Under every control: a role, a thumb-sized target, and a visible press. */
export function Touchable({
  style,
  isSingleUse = false,
  onPress,
  ...props
}: TouchableProps): ReactNode {
  function handlePress(event: GestureResponderEvent): void {
    if (acceptTap(event, isSingleUse)) onPress?.(event);
  }

  return (
    <Pressable
      role="button"
      {...props}
      onPress={handlePress}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        props.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TARGET, minHeight: TARGET },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});
