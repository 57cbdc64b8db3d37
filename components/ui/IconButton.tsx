import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { TARGET } from '@/constants/layout';
import { usePalette } from '@/contexts/ThemeContext';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends TouchableProps {
  icon: IconName;
  label: string;
  tinted?: boolean;
}

export function IconButton({ icon, label, tinted, style, ...props }: Props): ReactNode {
  const palette = usePalette();
  return (
    <Touchable
      {...props}
      aria-label={label}
      style={[styles.button, tinted && { backgroundColor: palette.tint }, style]}
    >
      <Icon name={icon} size={24} color={tinted ? palette.primary : palette.text} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: TARGET / 2 },
});
