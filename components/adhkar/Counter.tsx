import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS, SPACE } from '@/constants/layout';
import { usePalette } from '@/contexts/ThemeContext';
import { useLocalization } from '@/contexts/LocalizationContext';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface Props {
  done: number;
  total: number;
  onPress(): void;
}

export function Counter({ done, total, onPress }: Props): ReactNode {
  const { t, leftToRight } = useLocalization();
  const { primary, onPrimary } = usePalette();
  return (
    <Touchable
      aria-label={t('adhkar.counter', { done, total })}
      onPress={onPress}
      style={[styles.counter, { backgroundColor: primary }]}
    >
      <Text kind="title" centred color={onPrimary} maxFontSizeMultiplier={1.2}>
        {leftToRight(`${done} / ${total}`)}
      </Text>
      <Text kind="secondary" centred color={onPrimary} maxFontSizeMultiplier={1.4}>
        {t(done < total ? 'adhkar.tap' : 'adhkar.counted')}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  counter: {
    flex: 1,
    justifyContent: 'center',
    minHeight: 104,
    padding: SPACE.sm,
    borderRadius: RADIUS.lg,
  },
});
