import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS, SPACE } from '@/constants/layout';
import { usePalette } from '@/contexts/ThemeContext';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends TouchableProps {
  label: string;
  icon?: IconName;
  look?: 'filled' | 'outlined' | 'plain';
  color?: string;
  labelColor?: string;
  maxFontSizeMultiplier?: number;
}

export function Button({
  label,
  icon,
  look = 'filled',
  color,
  labelColor,
  maxFontSizeMultiplier,
  style,
  ...props
}: Props): ReactNode {
  const palette = usePalette();
  const accent = color ?? palette.primary;
  const ink = labelColor ?? (look === 'filled' ? palette.onPrimary : accent);
  const looks = {
    filled: { backgroundColor: accent },
    outlined: { borderColor: accent, borderWidth: 1 },
    plain: null,
  };
  return (
    <Touchable {...props} style={[styles.button, looks[look], style]}>
      {icon && <Icon name={icon} color={ink} />}
      <Text
        kind="label"
        centred
        color={ink}
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    minHeight: 52,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.pill,
  },
  label: { flexShrink: 1 },
});
