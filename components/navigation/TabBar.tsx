import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { TAB_ICONS } from '@/constants/icons';
import { COLUMN, SPACE, TARGET } from '@/constants/layout';
import type { TabName } from '@/constants/routes';
import { usePalette } from '@/contexts/ThemeContext';
import { useWording } from '@/contexts/WordingContext';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { TabIcon } from './TabIcon';

const LABEL_SIZE = 10;

/** Labels are always laid out, so that they can be measured, but show only where all of them fit. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useWording();
  const palette = usePalette();
  const { width } = useWindowDimensions();
  const [labelWidths, setLabelWidths] = useState<Record<string, number>>({});

  const barWidth = Math.min(width - SPACE.sm, COLUMN.maxWidth);
  const tabWidth = Math.max(TARGET, (barWidth - SPACE.lg) / state.routes.length);
  const widths = Object.values(labelWidths);
  const labelled = widths.length > 0 && Math.max(...widths) + SPACE.xs <= tabWidth;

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
      {state.routes.map((route, index) => {
        const name = route.name as TabName;
        const label = t(`tabs.${name}`);
        const focused = index === state.index;
        const color = focused ? palette.primary : palette.secondary;
        return (
          <Touchable
            key={name}
            testID={`tab-${name}`}
            role="tab"
            aria-label={label}
            aria-selected={focused}
            onPress={() => navigation.navigate(name)}
            style={[styles.tab, { width: tabWidth }, labelled && styles.labelled]}
          >
            <TabIcon name={TAB_ICONS[name]} color={color} focused={focused} />
            <View aria-hidden style={[styles.labelRoom, !labelled && styles.unseen]}>
              <Text
                color={color}
                maxFontSizeMultiplier={1.4}
                onLayout={({ nativeEvent: { layout } }) =>
                  setLabelWidths((known) => ({ ...known, [name]: layout.width }))
                }
                style={styles.label}
              >
                {label}
              </Text>
            </View>
            {focused && <View style={[styles.mark, { backgroundColor: color }]} />}
          </Touchable>
        );
      })}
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
  tab: { alignItems: 'center', justifyContent: 'center', flexShrink: 1, minWidth: 0, height: 62 },
  labelled: { paddingBottom: 14 },
  labelRoom: {
    position: 'absolute',
    top: 38,
    left: -100,
    right: -100,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  unseen: { opacity: 0 },
  label: { fontSize: LABEL_SIZE, lineHeight: 14, fontWeight: '500' },
  mark: { position: 'absolute', bottom: 4, width: 4, height: 4, borderRadius: 2 },
});
