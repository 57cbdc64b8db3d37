import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/constants/layout';
import { Card } from './Card';
import { Text } from './Text';

/** Values side by side, up to three across, each over its label. */
export function Figures({
  figures,
}: {
  figures: readonly { label: string; value: string }[];
}): ReactNode {
  return (
    <Card flush style={styles.card}>
      {figures.map(({ label, value }) => (
        <View key={label} accessible style={styles.figure}>
          <Text kind={figures.length > 2 ? 'label' : 'heading'} centred>
            {value}
          </Text>
          <Text kind="caption" centred>
            {label}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', paddingVertical: SPACE.sm },
  figure: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '33%',
    gap: 2,
    paddingVertical: SPACE.sm,
    paddingHorizontal: SPACE.xs,
  },
});
