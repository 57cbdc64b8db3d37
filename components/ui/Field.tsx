import type { ReactNode } from 'react';
import { StyleSheet, type TextInputProps, View } from 'react-native';
import { RADIUS, SPACE } from '@/constants/layout';
import { TYPE } from '@/constants/type';
import { useLocalization } from '@/contexts/LocalizationContext';
import { usePlatformUi } from '@/contexts/PlatformContext';
import { usePalette } from '@/contexts/ThemeContext';
import { Directed } from './Directed';
import { Text } from './Text';

export interface FieldProps extends TextInputProps {
  label: string;
  error?: string;
  /** Absolutely positioned icons or buttons over the input. */
  overlay?: ReactNode;
}

export function Field({ label, error, overlay, style, ...props }: FieldProps): ReactNode {
  const { TextInput } = usePlatformUi();
  const palette = usePalette();
  const { direction } = useLocalization();
  return (
    <View style={styles.field}>
      <Text kind="secondary" style={styles.label}>
        {label}
      </Text>
      <View style={styles.inputFrame}>
        {/* In a right-to-left container, input without letters such as -0.12 renders as 0.12-. */}
        <Directed direction="ltr">
          <TextInput
            aria-label={label}
            aria-invalid={error !== undefined}
            autoCapitalize="none"
            autoComplete="off"
            autoCorrect={false}
            keyboardAppearance={palette.dark ? 'dark' : 'light'}
            placeholderTextColor={palette.secondary}
            {...props}
            style={[
              styles.input,
              {
                color: palette.text,
                backgroundColor: palette.card,
                borderColor: error ? palette.danger : palette.secondary,
                textAlign: direction === 'rtl' ? 'right' : 'left',
              },
              style,
            ]}
          />
        </Directed>
        {overlay}
      </View>
      {error !== undefined && (
        <Text kind="secondary" role="alert" aria-live="polite" color={palette.danger}>
          {error}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACE.xs },
  label: { fontWeight: '600', paddingHorizontal: SPACE.xs },
  inputFrame: { justifyContent: 'center' },
  input: {
    ...TYPE.body,
    minHeight: 50,
    paddingHorizontal: SPACE.md,
    borderWidth: 1,
    borderRadius: RADIUS.sm,
  },
});
