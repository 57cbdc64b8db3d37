import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AlertIssueBanner } from '@/components/alerts/AlertIssueBanner';
import { MuteButton } from '@/components/alerts/MuteButton';
import { ClockBoard } from '@/components/clock/ClockBoard';
import { MosqueBanner } from '@/components/mosque/MosqueBanner';
import { PlacePill } from '@/components/place/PlacePill';
import { TravelBanner } from '@/components/place/TravelBanner';
import { RamadanBanner } from '@/components/ramadan/RamadanBanner';
import { Sky } from '@/components/scene/Sky';
import { StoreBanner } from '@/components/ui/StoreBanner';
import { COLUMN, SPACE, TARGET } from '@/constants/layout';

export default function HomeScreen(): ReactNode {
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: top }]}>
      <Sky height={top + 190} />
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.top}>
          <View style={styles.balance} />
          <PlacePill />
          <MuteButton />
        </View>
        <ClockBoard>
          <StoreBanner />
          <TravelBanner />
          <AlertIssueBanner />
          <RamadanBanner />
          <MosqueBanner />
        </ClockBoard>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: {
    ...COLUMN,
    flexGrow: 1,
    gap: SPACE.xs,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
  },
  top: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACE.xs,
  },
  balance: { width: TARGET, flexShrink: 1000 },
});
