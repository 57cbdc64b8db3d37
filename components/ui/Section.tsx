import { Children, isValidElement, type PropsWithChildren, type ReactNode } from 'react';
import { type Role, StyleSheet, View } from 'react-native';
import { SPACE } from '@/constants/layout';
import { usePalette } from '@/contexts/ThemeContext';
import { Card } from './Card';
import { SectionTitle } from './SectionTitle';
import { Text } from './Text';

interface Props extends PropsWithChildren {
  title?: string;
  note?: string;
  role?: Role;
}

/** A card of ruled rows, with a heading above and a line of help below. */
export function Section({ title, note, role, children }: Props): ReactNode {
  const { border } = usePalette();
  return (
    <View style={styles.section}>
      {title !== undefined && <SectionTitle title={title} />}
      <Card flush role={role} aria-label={role && title}>
        {Children.toArray(children)
          .filter(isValidElement)
          .map((row, index) => (
            <View key={row.key} style={index > 0 && [styles.ruled, { borderColor: border }]}>
              {row}
            </View>
          ))}
      </Card>
      {note !== undefined && (
        <Text kind="caption" style={styles.note}>
          {note}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACE.sm },
  ruled: { borderTopWidth: 1 },
  note: { paddingHorizontal: SPACE.xs },
});
