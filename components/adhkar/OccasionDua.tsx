import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/constants/layout';
import { useLocalization } from '@/contexts/LocalizationContext';
import { getTranslation } from '@/domain/adhkar/dhikr';
import { getDhikr } from '@/services/adhkar/catalog';
import { Text } from '../ui/Text';
import { ArabicText } from './ArabicText';

interface Props {
  occasion: 'afterAthan' | 'breakingFast';
  color: string;
}

/** A compact dua without a card, for a screen that has its own background. */
export function OccasionDua({ occasion, color }: Props): ReactNode {
  const { t, language } = useLocalization();
  const dhikr = getDhikr(`general.${occasion}`);
  const translation = getTranslation(dhikr, language);
  return (
    <View style={styles.dua}>
      <Text kind="label" role="heading" aria-level={2} centred color={color}>
        {t(`adhkar.when.${occasion}`)}
      </Text>
      <ArabicText text={dhikr.arabic} color={color} isCompact />
      {translation !== undefined && (
        <Text kind="secondary" centred color={color}>
          {translation}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ dua: { gap: SPACE.xs } });
