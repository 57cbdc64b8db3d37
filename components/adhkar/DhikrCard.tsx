import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { usePalette } from '@/contexts/ThemeContext';
import { useLocalization } from '@/contexts/LocalizationContext';
import { citationsIn } from '@/domain/adhkar/citations';
import { type DhikrItem, momentOf } from '@/domain/adhkar/dhikr';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';

export function DhikrCard({ dhikr }: { dhikr: DhikrItem }): ReactNode {
  const { t, language, leftToRight } = useLocalization();
  const { primary } = usePalette();
  const moment = momentOf(dhikr);
  const sources = citationsIn(dhikr.source).map(
    ({ book, number }) => `${t(`adhkar.books.${book}`)} ${leftToRight(number)}`,
  );
  return (
    <Card>
      {moment && (
        <Text kind="label" centred color={primary}>
          {t(`adhkar.when.${moment}`)}
        </Text>
      )}
      <Text
        kind="arabic"
        centred
        accessibilityLanguage="ar"
        maxFontSizeMultiplier={1.6}
        style={styles.arabic}
      >
        {dhikr.arabic}
      </Text>
      {language !== 'ar' && (
        <Text centred style={styles.meaning}>
          {dhikr.translations[language] ?? dhikr.translations.en}
        </Text>
      )}
      <Text kind="caption" centred>
        {sources.join(' · ')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  arabic: { writingDirection: 'rtl' },
  meaning: { lineHeight: 25 },
});
