import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '@/constants/layout';
import { ChoiceRow } from './ChoiceRow';
import type { IconName } from './Icon';
import { IconButton } from './IconButton';

interface Props {
  title: string;
  subtitle?: string;
  chosen: boolean;
  /** A separate action, in the position of the row's icon. */
  button: { icon: IconName; label: string; onPress(): void };
  onPress(): void;
}

export function ChoiceRowWithButton({ button, ...choice }: Props): ReactNode {
  return (
    <View style={styles.row}>
      <IconButton {...button} tinted style={styles.button} />
      <ChoiceRow {...choice} style={styles.choice} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingStart: SPACE.md },
  button: { borderRadius: RADIUS.sm },
  choice: { flex: 1, minHeight: 68 },
});
