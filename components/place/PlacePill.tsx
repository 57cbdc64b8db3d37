import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS, SPACE } from '@/constants/layout';
import { usePlace } from '@/contexts/PlaceContext';
import { usePalette } from '@/contexts/ThemeContext';
import { useLocalization } from '@/contexts/LocalizationContext';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export function PlacePill(): ReactNode {
  const navigation = useNavigation();
  const words = useLocalization();
  const { card, border, primary } = usePalette();
  const place = words.place(usePlace().place);
  return (
    <Touchable
      aria-label={words.t('home.changePlace', { place })}
      onPress={() => navigation.navigate('Place')}
      style={[styles.pill, { backgroundColor: card, borderColor: border }]}
    >
      <Icon name="map-marker" size={18} color={primary} />
      <Text kind="label" centred numberOfLines={2} maxFontSizeMultiplier={1.4} style={styles.name}>
        {place}
      </Text>
      <Icon name="chevron-down" size={18} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: 6,
    paddingHorizontal: SPACE.md,
    borderWidth: 1,
    borderRadius: RADIUS.pill,
  },
  name: { flexShrink: 1 },
});
