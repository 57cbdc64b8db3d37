import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/constants/layout';
import { usePalette } from '@/contexts/ThemeContext';
import { useWindowMetrics } from '@/contexts/WindowContext';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface RowLabel {
  icon?: IconName;
  title: string;
  subtitle?: string;
}

interface Props
  extends
    RowLabel,
    PropsWithChildren,
    Pick<TouchableProps, 'onPress' | 'disabled' | 'role' | 'aria-checked' | 'style'> {
  color?: string;
}

/** Above this `fontScale` the decorative icon is omitted, so that long words fit on one line. */
const MAX_FONT_SCALE_WITH_ICON = 1.5;

/** A grouped row. One that can be pressed ends in a chevron unless it has children of its own. */
export function Row({ icon, title, subtitle, color, children, style, ...touch }: Props): ReactNode {
  const { secondary } = usePalette();
  const { fontScale } = useWindowMetrics();
  const label = (
    <>
      {icon && fontScale <= MAX_FONT_SCALE_WITH_ICON && <IconTile name={icon} color={color} />}
      <View style={[styles.texts, fontScale > 1 && styles.largeTexts]}>
        <Text kind="label" color={color}>
          {title}
        </Text>
        {Boolean(subtitle) && <Text kind="caption">{subtitle}</Text>}
      </View>
    </>
  );
  return touch.onPress ? (
    <Touchable {...touch} style={[styles.row, style]}>
      {label}
      {children ?? <Icon name="onward" color={secondary} />}
    </Touchable>
  ) : (
    <View style={[styles.row, styles.wrapping, style]}>
      {label}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: SPACE.md,
    rowGap: SPACE.sm,
    minHeight: 52,
    padding: SPACE.md,
  },
  wrapping: { flexWrap: 'wrap', justifyContent: 'flex-end' },
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: 114, gap: 2 },
  largeTexts: { flexBasis: 150 },
});
