import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '@/contexts/ThemeContext';
import { Row, type RowLabel } from './Row';

interface Props extends RowLabel {
  on: boolean;
  onChange(on: boolean): void;
}

/** The whole row is the switch. The system's own would not mirror until the app restarts. */
export function SwitchRow({ on, onChange, ...label }: Props): ReactNode {
  const { primary, onPrimary, secondary } = usePalette();
  const track = on
    ? [styles.on, { backgroundColor: primary, borderColor: primary }]
    : { borderColor: secondary };
  return (
    <Row {...label} role="switch" aria-checked={on} onPress={() => onChange(!on)}>
      <View style={[styles.track, track]}>
        <View style={[styles.thumb, { backgroundColor: on ? onPrimary : secondary }]} />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  track: { width: 50, padding: 3, borderWidth: 2, borderRadius: 15, alignItems: 'flex-start' },
  on: { alignItems: 'flex-end' },
  thumb: { width: 20, height: 20, borderRadius: 10 },
});
