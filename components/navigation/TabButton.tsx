import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { TAB_ICONS } from '@/constants/icons';
import type { TabName } from '@/constants/routes';
import { useLocalization } from '@/contexts/LocalizationContext';
import { usePalette } from '@/contexts/ThemeContext';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { TabIcon } from './TabIcon';

interface Props {
  name: TabName;
  weight: number | undefined;
  isFocused: boolean;
  /** Null hides the label. */
  labelSize: number | null;
  onPress(name: TabName): void;
}

export const TabButton = memo(function TabButton({
  name,
  weight,
  isFocused,
  labelSize,
  onPress,
}: Props): ReactNode {
  const { t } = useLocalization();
  const palette = usePalette();
  const label = t(`tabs.${name}`);
  const color = isFocused ? palette.primary : palette.secondary;
  return (
    <Touchable
      testID={`tab-${name}`}
      role="tab"
      aria-label={label}
      aria-selected={isFocused}
      onPress={() => onPress(name)}
      style={[styles.button, { flex: weight }]}
    >
      <TabIcon name={TAB_ICONS[name]} color={color} focused={isFocused} />
      {labelSize !== null && (
        <Text
          aria-hidden
          centred
          allowFontScaling={false}
          color={color}
          style={[styles.label, isFocused && styles.focusedLabel, { fontSize: labelSize }]}
        >
          {label}
        </Text>
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', height: 60, paddingTop: 2 },
  // Wider than its tab, so that a label can never wrap or be cut.
  label: { width: 100, maxWidth: 100, lineHeight: 20, fontWeight: '500', pointerEvents: 'none' },
  focusedLabel: { fontWeight: '700' },
});
