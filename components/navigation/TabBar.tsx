import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { COLUMN, RADIUS, SPACE } from '@/constants/layout';
import type { TabName } from '@/constants/routes';
import { useLocalization } from '@/contexts/LocalizationContext';
import { usePalette } from '@/contexts/ThemeContext';
import { useWindowMetrics } from '@/contexts/WindowContext';
import { TabButton } from './TabButton';
import { getTabLayout } from './tabLayout';

const END_PADDING = 6;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useLocalization();
  const palette = usePalette();
  const { width, fontScale } = useWindowMetrics();
  const names = state.routeNames as TabName[];
  const barWidth = Math.min(width - SPACE.sm, COLUMN.maxWidth);
  const labels = names.map((name) => t(`tabs.${name}`));
  const { labelSize, weights, showsAllLabels } = getTabLayout(
    labels,
    barWidth - 2 * (END_PADDING + 1),
    fontScale,
  );

  function openTab(name: TabName): void {
    navigation.navigate(name);
  }

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        showsAllLabels && styles.padded,
        {
          width: barWidth,
          marginBottom: Math.max(insets.bottom, SPACE.sm),
          backgroundColor: palette.sheet,
          borderColor: palette.border,
          boxShadow: `0 4px 12px ${palette.shadow}`,
        },
      ]}
    >
      {names.map((name, index) => (
        <TabButton
          key={name}
          name={name}
          weight={weights[index]}
          isFocused={index === state.index}
          labelSize={showsAllLabels || index === state.index ? labelSize : null}
          onPress={openTab}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignSelf: 'center',
    marginTop: SPACE.xs,
    borderWidth: 1,
    borderRadius: RADIUS.lg,
    overflow: 'hidden',
  },
  padded: { paddingHorizontal: END_PADDING, borderRadius: RADIUS.pill },
});
