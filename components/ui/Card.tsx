import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { RADIUS, SPACE } from '@/constants/layout';
import { usePalette } from '@/contexts/ThemeContext';

export function Card({ flush, style, ...props }: ViewProps & { flush?: boolean }): ReactNode {
  const { card, border } = usePalette();
  return (
    <View
      {...props}
      style={[
        styles.card,
        !flush && styles.padded,
        { backgroundColor: card, borderColor: border },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: RADIUS.md, overflow: 'hidden' },
  padded: { padding: SPACE.lg, gap: SPACE.md },
});
