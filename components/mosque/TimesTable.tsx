import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/constants/layout';
import { useLocalization } from '@/contexts/LocalizationContext';
import { usePlatformUi } from '@/contexts/PlatformContext';
import { usePalette } from '@/contexts/ThemeContext';
import { useWindowMetrics } from '@/contexts/WindowContext';
import type { Instant } from '@/domain/time/instant';
import { wallTimeAt, type Zone } from '@/domain/time/zone';
import { Text } from '../ui/Text';

interface Cell {
  at: Instant | null;
  congregationAt: Instant | null;
}

interface Props {
  zone: Zone;
  headers: readonly string[];
  rows: readonly { label: string; cells: readonly Cell[] }[];
}

/** Fills a card on a screen 320 points wide. */
const MIN_WIDTH = 284;

/** A grid of clock times with no am or pm. It scrolls sideways if large text makes it too wide. */
export function TimesTable({ zone, headers, rows }: Props): ReactNode {
  const { ScrollView } = usePlatformUi();
  const { t, face, list } = useLocalization();
  const palette = usePalette();
  const minWidth = MIN_WIDTH * useWindowMetrics().fontScale;
  const formatDigits = (at: Instant): string => face(wallTimeAt(at, zone)).digits;

  function renderRow({ label, cells }: Props['rows'][number]): ReactNode {
    const texts = cells.map(({ at, congregationAt }) => ({
      start: at === null ? '–' : formatDigits(at),
      congregation: congregationAt === null ? null : formatDigits(congregationAt),
    }));
    const spokenCells = texts.flatMap(({ start, congregation }, index) => [
      `${headers[index]} ${start}`,
      congregation && t('home.congregation', { time: congregation }),
    ]);
    return (
      <View
        key={label}
        accessible
        role="group"
        aria-label={list([label, ...spokenCells])}
        style={[styles.row, styles.ruled, { borderColor: palette.border }]}
      >
        <Text kind="caption" style={styles.cell}>
          {label}
        </Text>
        {texts.map(({ start, congregation }, index) => (
          <View key={index} style={styles.cell}>
            <Text kind="secondary" centred color={palette.text} style={styles.time}>
              {start}
            </Text>
            {congregation !== null && (
              <Text kind="caption" centred style={styles.small}>
                {congregation}
              </Text>
            )}
          </View>
        ))}
      </View>
    );
  }

  return (
    <ScrollView horizontal contentContainerStyle={[styles.content, { minWidth }]}>
      <View aria-hidden style={[styles.row, { backgroundColor: palette.tint }]}>
        <View style={styles.cell} />
        {headers.map((header, index) => (
          <Text key={index} centred style={[styles.cell, styles.small, styles.header]}>
            {header}
          </Text>
        ))}
      </View>
      {rows.map(renderRow)}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexDirection: 'column', width: '100%' },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 10,
    paddingStart: SPACE.md,
    paddingEnd: SPACE.xs,
  },
  ruled: { borderTopWidth: 1 },
  cell: { flex: 1 },
  time: { fontVariant: ['tabular-nums'] },
  small: { fontSize: 11 },
  header: { fontWeight: '600' },
});
