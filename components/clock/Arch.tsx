import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { RADIUS, SPACE } from '@/constants/layout';
import { BOARD } from '@/constants/palette';
import { usePalette } from '@/contexts/ThemeContext';
import { Icon } from '../ui/Icon';

const EDGE = 2;
const INLAY = 9;

function ogee(width: number, height: number, inset: number): string {
  const [left, right, middle] = [inset, width - inset, width / 2];
  const top = 2 + inset * 1.4;
  const shoulder = top + (height - top) * 0.4;
  const neck = width * 0.09;
  return (
    `M${left} ${height + 1}V${height}C${left} ${shoulder} ${middle - neck} ${shoulder} ${middle} ${top}` +
    `C${middle + neck} ${shoulder} ${right} ${shoulder} ${right} ${height}v1`
  );
}

/** The board: a drawn arch on a body that grows with what it holds. */
export function Arch({ width, children }: PropsWithChildren<{ width: number }>): ReactNode {
  const { board } = usePalette();
  const rise = Math.round(width * 0.3);
  return (
    <View style={[styles.arch, { width, paddingTop: rise * 0.27 }]}>
      <Svg aria-hidden width={width} height={rise + 1} style={styles.cap}>
        <Path d={ogee(width, rise, EDGE / 2)} fill={board} stroke={BOARD.gold} strokeWidth={EDGE} />
        <Path d={ogee(width, rise, INLAY + 0.5)} fill="none" stroke={BOARD.inlay} />
      </Svg>
      <View style={[styles.body, { top: rise, backgroundColor: board }]} />
      <View style={[styles.inlay, { top: rise }]} />
      <View style={[styles.crest, { height: rise * 0.26 }]}>
        <Icon name="star-crescent" size={20} color={BOARD.gold} />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  arch: { flexGrow: 1, alignSelf: 'center', gap: SPACE.sm, padding: SPACE.lg + EDGE },
  cap: { position: 'absolute', top: 0, left: 0 },
  body: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    borderWidth: EDGE,
    borderTopWidth: 0,
    borderColor: BOARD.gold,
    borderBottomLeftRadius: RADIUS.lg,
    borderBottomRightRadius: RADIUS.lg,
  },
  inlay: {
    position: 'absolute',
    left: INLAY,
    right: INLAY,
    bottom: INLAY,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: BOARD.inlay,
    borderBottomLeftRadius: RADIUS.sm,
    borderBottomRightRadius: RADIUS.sm,
  },
  crest: { alignItems: 'center' },
});
