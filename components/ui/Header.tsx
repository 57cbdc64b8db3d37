import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN, ROOMY_HEIGHT, SPACE } from '@/constants/layout';
import { useLocalization } from '@/contexts/LocalizationContext';
import { Sky } from '../scene/Sky';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface HeaderProps {
  title: string;
  subtitle?: string;
  onBack?(): void;
  aside?: ReactNode;
}

export function Header({ title, onBack, aside }: HeaderProps): ReactNode {
  const { t } = useLocalization();
  const { top } = useSafeAreaInsets();
  const compact = useWindowDimensions().height < ROOMY_HEIGHT;
  const height = compact ? 64 : 104;
  return (
    <View style={{ paddingTop: top }}>
      <Sky mosqueHeight={height + top / 2} faint />
      <View style={[styles.bar, { minHeight: height }]}>
        {onBack && (
          <IconButton
            icon="back"
            label={t('common.back')}
            onPress={() => onBack()}
            style={styles.back}
          />
        )}
        <Text
          kind={compact ? 'heading' : 'title'}
          role="heading"
          maxFontSizeMultiplier={1.4}
          style={styles.title}
        >
          {title}
        </Text>
        {aside}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { ...COLUMN, flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACE.lg },
  back: { marginStart: -SPACE.md },
  title: { flex: 1 },
});
