import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { SPACE } from '@/constants/layout';
import { usePalette } from '@/contexts/ThemeContext';
import { useWindowMetrics } from '@/contexts/WindowContext';
import { useContentWidth } from '@/hooks/useContentWidth';
import { Text } from '../ui/Text';

interface Props extends ViewProps {
  title: string;
  subtitle?: string;
  cells: string[];
  note?: string;
  isBold: boolean;
  color?: string;
  /** The largest `fontScale` at which three of `cells` fit a 320 pt screen. */
  maxFontScale: number;
}

/** The least width of a column at a `fontScale` of 1. Below it, the title takes its own line. */
const MIN_COLUMN_WIDTH = 72;

/** The columns that the timetable's header and its days share. */
export function TimetableRow({
  title,
  subtitle,
  cells,
  note,
  isBold,
  color,
  maxFontScale,
  style,
  ...props
}: Props): ReactNode {
  const { card, border, text } = usePalette();
  const { fontScale } = useWindowMetrics();
  const isStacked = useContentWidth() < MIN_COLUMN_WIDTH * fontScale * (cells.length + 1);
  return (
    <View {...props} style={[styles.row, { backgroundColor: card, borderColor: border }, style]}>
      <View style={isStacked ? styles.fullWidth : styles.titleColumn}>
        <Text
          kind="secondary"
          color={color ?? text}
          maxFontSizeMultiplier={maxFontScale}
          style={styles.bold}
        >
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text kind="caption" color={color}>
            {subtitle}
          </Text>
        )}
      </View>
      {cells.map((cell, columnIndex) => (
        <Text
          key={columnIndex}
          kind="secondary"
          centred
          color={color ?? text}
          maxFontSizeMultiplier={maxFontScale}
          style={[styles.cell, isBold && styles.bold]}
        >
          {cell}
        </Text>
      ))}
      {Boolean(note) && (
        <Text kind="caption" color={color} style={styles.fullWidth}>
          {note}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    rowGap: SPACE.xs,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderWidth: 1,
    borderTopWidth: 0,
  },
  titleColumn: { flex: 1.2 },
  cell: { flex: 1, fontVariant: ['tabular-nums'] },
  fullWidth: { width: '100%' },
  bold: { fontWeight: '700' },
});
