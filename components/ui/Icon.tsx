import type { ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';
import CODE_POINTS from '@/assets/fonts/codePoints.json';
import { FONTS } from '@/constants/type';
import { useLocalization } from '@/contexts/LocalizationContext';
import { usePalette } from '@/contexts/ThemeContext';
import { TasbihIcon } from './TasbihIcon';

const CHEVRONS = {
  ltr: { back: 'chevron-left', onward: 'chevron-right' },
  rtl: { back: 'chevron-right', onward: 'chevron-left' },
} as const;

/** To add a glyph, see scripts/iconFont/glyphNames.ts. */
export type IconName = keyof typeof CODE_POINTS | 'back' | 'onward' | 'tasbih';

interface Props {
  name: IconName;
  size?: number;
  color?: string;
}

export function Icon({ name, size = 22, color }: Props): ReactNode {
  const palette = usePalette();
  const { direction } = useLocalization();
  const iconColor = color ?? palette.text;
  if (name === 'tasbih') return <TasbihIcon size={size} color={iconColor} />;
  const glyphName = name === 'back' || name === 'onward' ? CHEVRONS[direction][name] : name;
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[styles.glyph, { fontSize: size, color: iconColor }]}
    >
      {String.fromCodePoint(CODE_POINTS[glyphName])}
    </Text>
  );
}

const styles = StyleSheet.create({ glyph: { fontFamily: FONTS.icons } });
