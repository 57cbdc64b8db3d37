import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE, TARGET } from '@/constants/layout';
import { useLocalization } from '@/contexts/LocalizationContext';
import { useRecord, useServices } from '@/contexts/ServicesContext';
import { usePalette } from '@/contexts/ThemeContext';
import { MOSQUE_OFFER_ID } from '@/services/actions/mosque';
import { dismissOffer } from '@/services/actions/settings';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/** Shown until the user opens or dismisses it. */
export function MosqueOffer(): ReactNode {
  const navigation = useNavigation();
  const { store } = useServices();
  const { t } = useLocalization();
  const palette = usePalette();
  if (useRecord('dismissedOffers').includes(MOSQUE_OFFER_ID)) return null;

  function dismiss(): void {
    void dismissOffer(store, MOSQUE_OFFER_ID);
  }

  function accept(): void {
    dismiss();
    navigation.navigate('Mosque');
  }

  return (
    <View style={[styles.offer, { backgroundColor: palette.tint }]}>
      <Touchable isSingleUse onPress={accept} style={styles.message}>
        <Icon name="mosque" size={20} color={palette.primary} />
        <Text kind="secondary" color={palette.text} style={styles.text}>
          {t('mosque.banner.offer')}
        </Text>
        <Icon name="onward" size={20} color={palette.primary} />
      </Touchable>
      <Touchable
        isSingleUse
        aria-label={t('mosque.banner.dismiss')}
        onPress={dismiss}
        style={styles.dismiss}
      >
        <Icon name="close" size={20} color={palette.secondary} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  offer: { flexDirection: 'row', borderRadius: RADIUS.md },
  message: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    minHeight: TARGET,
    paddingStart: SPACE.md,
  },
  text: { flexShrink: 1, fontWeight: '600' },
  dismiss: { width: TARGET, alignItems: 'center', justifyContent: 'center' },
});
