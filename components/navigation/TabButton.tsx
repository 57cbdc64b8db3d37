import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TAB_ICONS } from '@/constants/icons';
import type { TabName } from '@/constants/routes';
import { usePalette } from '@/contexts/ThemeContext';
import { useLocalization } from '@/contexts/LocalizationContext';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { TabIcon } from './TabIcon';

interface Props {
  name: TabName;
  width: number;
  isFocused: boolean;
  /** When false the label is still laid out, so that `onLabelLayout` reports its width. */
  isLabelVisible: boolean;
  onPress(name: TabName): void;
  onLabelLayout(name: TabName, labelWidth: number): void;
}

export function TabButton({
  name,
  width,
  isFocused,
  isLabelVisible,
  onPress,
  onLabelLayout,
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
      style={[styles.button, { width }, isLabelVisible && styles.withLabel]}
    >
      <TabIcon name={TAB_ICONS[name]} color={color} focused={isFocused} />
      <View aria-hidden style={[styles.labelContainer, !isLabelVisible && styles.hidden]}>
        <Text
          color={color}
          maxFontSizeMultiplier={1.4}
          onLayout={(event) => onLabelLayout(name, event.nativeEvent.layout.width)}
          style={styles.label}
        >
          {label}
        </Text>
      </View>
      {isFocused && <View style={[styles.indicator, { backgroundColor: color }]} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    flexShrink: 1,
    minWidth: 0,
    height: 62,
  },
  withLabel: { paddingBottom: 14 },
  labelContainer: {
    position: 'absolute',
    top: 38,
    left: -100,
    right: -100,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  hidden: { opacity: 0 },
  label: { fontSize: 10, lineHeight: 14, fontWeight: '500' },
  indicator: { position: 'absolute', bottom: 4, width: 4, height: 4, borderRadius: 2 },
});
