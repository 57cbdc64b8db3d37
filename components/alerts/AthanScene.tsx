import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN, SPACE } from '@/constants/layout';
import { ATHAN } from '@/constants/palette';
import { usePlatformUi } from '@/contexts/PlatformContext';
import { useWindowMetrics } from '@/contexts/WindowContext';
import type { SkyPhase } from '@/domain/prayer/skyPhase';
import { Mosque } from '../scene/Mosque';
import { Stars } from '../scene/Stars';

interface Props extends PropsWithChildren {
  phase: SkyPhase;
  /** Drawn on the ground, below the skyline. */
  footer?: ReactNode;
}

export function AthanScene({ phase, footer, children }: Props): ReactNode {
  const { ScrollView } = usePlatformUi();
  const { top } = useSafeAreaInsets();
  const { height } = useWindowMetrics();
  return (
    <ScrollView bounces={false} contentContainerStyle={styles.fill}>
      <LinearGradient
        colors={ATHAN.sky[phase]}
        locations={[0, 0.35, 0.78, 1]}
        style={[styles.fill, { paddingTop: top }]}
      >
        {phase === 'night' && <Stars />}
        <View style={styles.call}>{children}</View>
        <Mosque height={Math.round(height * 0.11)} color={ATHAN.ground} />
      </LinearGradient>
      <View style={styles.footer}>{footer}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  call: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACE.xs,
    padding: SPACE.lg,
    paddingBottom: SPACE.sm,
  },
  footer: { ...COLUMN, paddingHorizontal: SPACE.lg, paddingTop: SPACE.lg },
});
