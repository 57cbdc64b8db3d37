import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MuteBanner } from '@/components/alerts/MuteBanner';
import { MuteButton } from '@/components/alerts/MuteButton';
import { WorstObstacle } from '@/components/alerts/WorstObstacle';
import { ClockBoard } from '@/components/clock/ClockBoard';
import { PlacePill } from '@/components/place/PlacePill';
import { TravelBanner } from '@/components/place/TravelBanner';
import { Sky } from '@/components/scene/Sky';
import { StoreBanner } from '@/components/ui/StoreBanner';
import { COLUMN, SPACE, TARGET } from '@/constants/layout';
import { useContentWidth } from '@/hooks/useContentWidth';

export default function HomeScreen(): ReactNode {
  const { top } = useSafeAreaInsets();
  const width = useContentWidth();
  return (
    <View style={[styles.screen, { paddingTop: top }]}>
      <View style={[styles.sky, { height: top + 200 }]}>
        <Sky mosqueHeight={180} />
      </View>
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.top}>
          <View style={styles.balance} />
          <PlacePill />
          <MuteButton />
        </View>
        <StoreBanner />
        <WorstObstacle />
        <TravelBanner />
        <MuteBanner />
        <ClockBoard width={width} />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  sky: { position: 'absolute', top: 0, width: '100%' },
  content: {
    ...COLUMN,
    flexGrow: 1,
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
  },
  top: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACE.xs,
    marginVertical: SPACE.xs,
  },
  balance: { width: TARGET, flexShrink: 1000 },
});
