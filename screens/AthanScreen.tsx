import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AthanScene } from '@/components/alerts/AthanScene';
import { Button } from '@/components/ui/Button';
import { COLUMN, SPACE } from '@/constants/layout';
import { ATHAN } from '@/constants/palette';
import type { ScreenProps } from '@/constants/routes';
import { useLocalization } from '@/contexts/LocalizationContext';
import { isTooLate } from '@/domain/alerts/alarm';
import { useNow } from '@/hooks/useNow';
import { usePlayback } from '@/hooks/usePlayback';

export default function AthanScreen({ navigation, route }: ScreenProps<'Athan'>): ReactNode {
  const { prayer, at, isTest } = route.params;
  const { t } = useLocalization();
  const { bottom } = useSafeAreaInsets();
  const { playing, play, stop } = usePlayback();
  const title = t(`prayers.${prayer}`);
  const tense = isTooLate(at, useNow()) ? 'athan.past' : 'athan.now';

  const call = useEffectEvent(() => route.params.play && play({ ...route.params.play, title }));
  useEffect(() => void call(), [route.params]);

  return (
    <View style={styles.screen} testID="athan-screen">
      <StatusBar style="light" />
      <ScrollView tabIndex={0} bounces={false} contentContainerStyle={styles.scene}>
        <AthanScene lead={t(isTest ? 'health.test' : tense)} prayer={prayer} at={at} />
      </ScrollView>
      <View style={[styles.buttons, { paddingBottom: bottom + SPACE.sm }]}>
        <Button
          icon="stop"
          label={t('athan.stop')}
          color={ATHAN.button}
          labelColor={ATHAN.ground}
          disabled={playing === null}
          onPress={stop}
        />
        <Button
          look="outlined"
          icon="dots-circle"
          label={t('athan.adhkar')}
          color={ATHAN.button}
          labelColor={ATHAN.text}
          onPress={() =>
            navigation.replace('AdhkarReader', { category: 'afterPrayer', fresh: true })
          }
        />
        <Button
          look="plain"
          label={t('athan.dismiss')}
          labelColor={ATHAN.text}
          onPress={() => navigation.goBack()}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: ATHAN.ground },
  scene: { flexGrow: 1 },
  buttons: { ...COLUMN, gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingTop: SPACE.xl },
});
