import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/constants/layout';
import { useLocalization } from '@/contexts/LocalizationContext';
import { usePalette } from '@/contexts/ThemeContext';
import type { Forecast, KhatmaUnit } from '@/domain/khatma/plan';
import { Text } from '../ui/Text';

/** The summary is pinned above the keyboard, so larger text would hide the form. */
const MAX_FONT_SCALE = 1.3;

export function ForecastSummary({
  forecast,
  unit,
}: {
  forecast: Forecast;
  unit: KhatmaUnit;
}): ReactNode {
  const { t, date } = useLocalization();
  const { primary } = usePalette();
  return (
    <View accessible style={styles.summary}>
      <Text
        kind="label"
        aria-live="polite"
        centred
        color={primary}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {t(`khatma.daily.${unit}`, { count: forecast.dailyUnits })}
      </Text>
      <Text kind="secondary" centred maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {t('khatma.ends', { date: date(forecast.endDate) })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ summary: { gap: 2, marginBottom: SPACE.xs } });
