import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '@/constants/layout';
import { useLocalization } from '@/contexts/LocalizationContext';
import { Text } from './Text';

export function SectionTitle({ title }: { title: string }): ReactNode {
  const { language, direction } = useLocalization();
  return (
    // Letter spacing would break the joins of Arabic script.
    <Text
      kind="caption"
      role="heading"
      aria-level={2}
      style={[styles.title, direction === 'ltr' && styles.spaced]}
    >
      {title.toLocaleUpperCase(language)}
    </Text>
  );
}

const styles = StyleSheet.create({
  title: { fontWeight: '600', paddingHorizontal: SPACE.xs },
  spaced: { letterSpacing: 0.8 },
});
