import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { usePalette } from '@/contexts/ThemeContext';
import { useSkyPhase } from '@/hooks/useSkyPhase';
import { Mosque } from './Mosque';
import { Stars } from './Stars';

/** Home's backdrop: the sky of the hour, fading into the ground. */
export function Sky({ height }: { height: number }): ReactNode {
  const palette = usePalette();
  const phase = useSkyPhase();
  const { colors, mosque } = palette.sky[phase];
  return (
    <LinearGradient
      colors={[...colors, palette.ground]}
      locations={[0, 0.7, 1]}
      style={[styles.sky, { height }]}
    >
      {phase === 'night' && <Stars />}
      <Mosque height={180} color={mosque} />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  sky: {
    position: 'absolute',
    top: 0,
    width: '100%',
    justifyContent: 'flex-end',
    overflow: 'hidden',
  },
});
