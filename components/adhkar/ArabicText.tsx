import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '../ui/Text';

interface Props {
  text: string;
  color?: string;
  isCompact?: boolean;
}

export function ArabicText({ text, color, isCompact }: Props): ReactNode {
  return (
    <Text
      kind="arabic"
      centred
      color={color}
      accessibilityLanguage="ar"
      maxFontSizeMultiplier={1.6}
      style={[styles.text, isCompact && styles.compact]}
    >
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  text: { writingDirection: 'rtl' },
  compact: { fontSize: 24, lineHeight: 46 },
});
