import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { FONTS } from '@/constants/type';
import { useLocalization } from '@/contexts/LocalizationContext';
import { usePlatformUi } from '@/contexts/PlatformContext';

interface Props {
  digits: string;
  /** The font size. The caller applies the system text size, since only it knows what fits. */
  size: number;
  color: string;
}

/** Below this font size the unlit segments are fainter, because they would obscure the lit ones. */
const LARGE_SIZE = 40;

/** Seven-segment digits over their unlit segments, or plain numerals if the user chose those. */
export function Led({ digits, size, color }: Props): ReactNode {
  const { Text, DirectedView } = usePlatformUi();
  const { plainNumerals, formatForDisplay } = useLocalization();
  const metrics = { fontSize: size, lineHeight: Math.round(size * 1.2), color };

  if (plainNumerals) {
    return (
      <Text aria-hidden allowFontScaling={false} style={[styles.plain, metrics]}>
        {formatForDisplay(digits)}
      </Text>
    );
  }

  const glow = { textShadowColor: `${color}80`, textShadowRadius: size / 4 };
  const unlitOpacity = size < LARGE_SIZE ? 0.03 : 0.06;
  return (
    <DirectedView direction="ltr" aria-hidden>
      <Text allowFontScaling={false} style={[styles.segments, metrics, styles.lit, glow]}>
        {digits}
      </Text>
      <Text allowFontScaling={false} style={[styles.segments, metrics, { opacity: unlitOpacity }]}>
        {digits.replace(/\d+/g, '88')}
      </Text>
    </DirectedView>
  );
}

const styles = StyleSheet.create({
  plain: { fontWeight: '700', fontVariant: ['tabular-nums'] },
  segments: { fontFamily: FONTS.led, textAlign: 'right' },
  lit: { position: 'absolute', width: '100%', zIndex: 1 },
});
