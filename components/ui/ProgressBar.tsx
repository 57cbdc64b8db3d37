import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { usePalette } from '@/contexts/ThemeContext';

interface Props {
  /** From 0 to 1. */
  share: number;
  /** Without one the bar is decoration. */
  label?: string;
  color?: string;
  style?: StyleProp<ViewStyle>;
}

export function ProgressBar({ share, label, color, style }: Props): ReactNode {
  const { primary, border } = usePalette();
  const spoken = label && {
    accessible: true,
    role: 'progressbar' as const,
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': Math.round(share * 100),
  };
  return (
    <View {...spoken} style={[styles.track, { backgroundColor: border }, style]}>
      <View
        style={[styles.fill, { width: `${share * 100}%`, backgroundColor: color ?? primary }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', height: 8, borderRadius: 4, overflow: 'hidden' },
  fill: { borderRadius: 4 },
});
