import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { usePalette } from '@/contexts/ThemeContext';
import { useLocalization } from '@/contexts/LocalizationContext';
import { citationsIn } from '@/domain/adhkar/citations';
import { type DhikrItem, getTitleKey, getTranslation } from '@/domain/adhkar/dhikr';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { ArabicText } from './ArabicText';

export function DhikrCard({ dhikr }: { dhikr: DhikrItem }): ReactNode {
  const { t, language, leftToRight } = useLocalization();
  const { primary } = usePalette();
  const titleKey = getTitleKey(dhikr);
  const translation = getTranslation(dhikr, language);
  const sources = citationsIn(dhikr.source).map(
    ({ book, number }) => `${t(`adhkar.books.${book}`)} ${leftToRight(number)}`,
  );
  return (
    <Card>
      {titleKey && (
        <Text kind="label" role="heading" aria-level={2} centred color={primary}>
          {t(titleKey)}
        </Text>
      )}
      <ArabicText text={dhikr.arabic} />
      {translation !== undefined && (
        <Text centred style={styles.translation}>
          {translation}
        </Text>
      )}
      <Text kind="caption" centred>
        {sources.join(' · ')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({ translation: { lineHeight: 25 } });
