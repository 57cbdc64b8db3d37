import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CATEGORY_ICONS } from '@/constants/icons';
import { COLUMN, SPACE } from '@/constants/layout';
import { ATHAN } from '@/constants/palette';
import type { Routes, ScreenProps } from '@/constants/routes';
import { useLocalization } from '@/contexts/LocalizationContext';
import { useServices } from '@/contexts/ServicesContext';
import { usePlayback } from '@/hooks/usePlayback';
import { markAwake } from '@/services/actions/alerts';
import { getAthanSound } from '@/services/audio/voices';
import { Button } from '../ui/Button';

/** The text limit keeps the buttons from covering the prayer's name on a small screen. */
const BUTTON_PROPS = {
  look: 'outlined',
  color: ATHAN.button,
  labelColor: ATHAN.text,
  maxFontSizeMultiplier: 1.4,
} as const;

export function AthanButtons({ navigation, route }: ScreenProps<'Athan'>): ReactNode {
  const { prayer, at, alertId, isTest, category } = route.params;
  const { playback, store, clock } = useServices();
  const { t } = useLocalization();
  const { bottom } = useSafeAreaInsets();
  const current = usePlayback();

  function stopAthan(): void {
    playback.stop();
    void markAwake(store, clock.now());
  }

  // Always offered, because iOS does not tell whether the mute switch has silenced the player.
  function playAthan(): void {
    stopAthan();
    const sound = getAthanSound(store.get('prayerAlerts')[prayer], prayer);
    playback.play({ sound, occasion: 'requested', title: t('prayerAlert.athan'), alertId });
    navigation.setParams({ lastUsedAt: clock.now() });
  }

  function openReader(params: Routes['AdhkarReader']): void {
    stopAthan();
    navigation.replace('AdhkarReader', params);
  }

  function closeScreen(): void {
    stopAthan();
    navigation.goBack();
  }

  return (
    <View style={[styles.buttons, { paddingBottom: bottom + SPACE.xs }]}>
      <View style={styles.row}>
        <Button
          {...BUTTON_PROPS}
          look="filled"
          icon="stop"
          label={t('athan.stop')}
          labelColor={ATHAN.ground}
          disabled={current === null}
          onPress={stopAthan}
          style={styles.half}
        />
        <Button
          {...BUTTON_PROPS}
          icon="play"
          label={t('athan.play')}
          disabled={current?.occasion === 'requested'}
          onPress={playAthan}
          style={styles.half}
        />
      </View>
      {category && (
        <Button
          {...BUTTON_PROPS}
          isSingleUse
          icon={CATEGORY_ICONS[category]}
          label={t(`adhkar.reminder.${category}`)}
          onPress={() => openReader({ category })}
        />
      )}
      {!isTest && (
        <Button
          {...BUTTON_PROPS}
          isSingleUse
          icon={CATEGORY_ICONS.afterPrayer}
          label={t('athan.adhkar')}
          onPress={() => openReader({ category: 'afterPrayer', athan: { prayer, at } })}
        />
      )}
      <Button
        {...BUTTON_PROPS}
        isSingleUse
        look="plain"
        label={t('athan.dismiss')}
        onPress={closeScreen}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { ...COLUMN, gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingTop: SPACE.md },
  row: { flexDirection: 'row', gap: SPACE.sm },
  half: { flex: 1, paddingHorizontal: SPACE.sm },
});
