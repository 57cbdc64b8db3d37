import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/constants/layout';
import { usePalette } from '@/contexts/ThemeContext';
import { Text } from '../ui/Text';

export function StepText({ title, body }: { title: string; body: string }): ReactNode {
  const { secondary } = usePalette();
  return (
    <View style={styles.text}>
      <Text kind="heading" role="heading" aria-level={2} aria-live="polite" centred>
        {title}
      </Text>
      <Text centred color={secondary}>
        {body}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ text: { gap: SPACE.sm } });
