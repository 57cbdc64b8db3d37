import { LinearGradient } from 'expo-linear-gradient';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { usePalette } from '@/contexts/ThemeContext';
import { useSkyPhase } from '@/hooks/useSkyPhase';
import { Mosque } from './Mosque';
import { Stars } from './Stars';

interface Props {
  mosqueHeight: number;
  /** For a sky that text is read against. */
  faint?: boolean;
}

/** Fills its parent with the sky of the hour, fading into the ground. */
export const Sky = memo(function Sky({ mosqueHeight, faint }: Props): ReactNode {
  const palette = usePalette();
  const phase = useSkyPhase();
  const { colors, mosque } = palette.sky[phase];
  return (
    <LinearGradient
      colors={[...colors, palette.ground]}
      locations={[0, 0.7, 1]}
      style={[StyleSheet.absoluteFill, styles.sky]}
    >
      {phase === 'night' && !faint && <Stars />}
      <Mosque height={mosqueHeight} color={mosque} opacity={faint ? 0.45 : 1} />
    </LinearGradient>
  );
});

const styles = StyleSheet.create({ sky: { justifyContent: 'flex-end', overflow: 'hidden' } });
