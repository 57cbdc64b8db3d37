import type { ReactNode } from 'react';
import { Platform, StyleSheet, Text, type TextStyle } from 'react-native';
import { FONTS } from '@/constants/type';
import { Directed } from '../ui/Directed';

interface Props {
  digits: string;
  size: number;
  color: string;
}

function glow(color: string, radius: number): TextStyle {
  return Platform.OS === 'web'
    ? ({ textShadow: `0 0 ${radius}px ${color}` } as TextStyle)
    : { textShadowColor: color, textShadowRadius: radius };
}

/** Seven-segment digits over their faint unlit segments. They never mirror. */
export function Led({ digits, size, color }: Props): ReactNode {
  const face = [styles.face, { fontSize: size, lineHeight: Math.round(size * 1.2), color }];
  return (
    <Directed direction="ltr" aria-hidden>
      <Text allowFontScaling={false} style={[face, styles.lit, glow(`${color}80`, size / 4)]}>
        {digits}
      </Text>
      <Text allowFontScaling={false} style={[face, styles.unlit]}>
        {digits.replace(/\d+/g, '88')}
      </Text>
    </Directed>
  );
}

const styles = StyleSheet.create({
  face: { fontFamily: FONTS.led, textAlign: 'right' },
  lit: { position: 'absolute', width: '100%', zIndex: 1 },
  unlit: { opacity: 0.09 },
});
