import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE, TARGET } from '@/constants/layout';
import { useLocalization } from '@/contexts/LocalizationContext';
import { usePalette } from '@/contexts/ThemeContext';
import { Field } from './Field';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface Props {
  label: string;
  hint: string;
  value: string;
  error?: string;
  onChangeText(text: string): void;
}

export function SearchField({ hint, ...props }: Props): ReactNode {
  const { t } = useLocalization();
  const { secondary } = usePalette();
  return (
    <Field
      {...props}
      placeholder={hint}
      enterKeyHint="search"
      style={styles.input}
      overlay={
        <>
          <View style={styles.icon}>
            <Icon name="magnify" color={secondary} />
          </View>
          {props.value !== '' && (
            <IconButton
              icon="close"
              label={t('common.clearSearch')}
              onPress={() => props.onChangeText('')}
              style={styles.clear}
            />
          )}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  input: { paddingHorizontal: TARGET },
  icon: { position: 'absolute', start: SPACE.md, pointerEvents: 'none' },
  clear: { position: 'absolute', end: 0 },
});
