import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { COLUMN, SPACE, TARGET } from '@/constants/layout';
import type { TabName } from '@/constants/routes';
import { usePalette } from '@/contexts/ThemeContext';
import { TabButton } from './TabButton';

/** Shows the labels only if the widest one fits `tabWidth`. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const palette = usePalette();
  const { width } = useWindowDimensions();
  const [labelWidths, setLabelWidths] = useState<Record<string, number>>({});

  const barWidth = Math.min(width - SPACE.sm, COLUMN.maxWidth);
  const paddedTabWidth = (barWidth - SPACE.lg) / state.routes.length;
  const tabWidth = Math.max(TARGET, paddedTabWidth);
  // Without end padding, the bar's rounded corners would clip the first and last label.
  const hasEndPadding = paddedTabWidth >= TARGET;
  const widths = Object.values(labelWidths);
  const allLabelsFit =
    hasEndPadding && widths.length > 0 && Math.max(...widths) + SPACE.xs <= tabWidth;

  function openTab(name: TabName): void {
    navigation.navigate(name);
  }

  function saveLabelWidth(name: TabName, labelWidth: number): void {
    // A hidden screen reports a width of 0, which must not replace the measured width.
    if (labelWidth === 0) return;
    setLabelWidths((previous) =>
      previous[name] === labelWidth ? previous : { ...previous, [name]: labelWidth },
    );
  }

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        {
          width: barWidth,
          marginBottom: Math.max(insets.bottom, SPACE.md),
          backgroundColor: palette.sheet,
          borderColor: palette.border,
          boxShadow: `0 4px 12px ${palette.shadow}`,
        },
      ]}
    >
      {state.routes.map((route, index) => (
        <TabButton
          key={route.key}
          name={route.name as TabName}
          width={tabWidth}
          isFocused={index === state.index}
          isLabelVisible={allLabelsFit}
          onPress={openTab}
          onLabelLayout={saveLabelWidth}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    justifyContent: 'center',
    alignSelf: 'center',
    marginTop: SPACE.xs,
    borderWidth: 1,
    borderRadius: 32,
    overflow: 'hidden',
  },
});
