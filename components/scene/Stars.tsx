import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { BOARD } from '@/constants/palette';

/** Dots scattered by arithmetic, so that the sky is the same every night. */
function scatter(count: number, seed: number): string {
  const star = (n: number): string =>
    `M${(n * n * 37 + n * 211) % 1201} ${(n * n * 53 + n * 17) % 191}h0.1`;
  return Array.from({ length: count }, (_, index) => star(index + seed)).join('');
}

const [FAINT, BRIGHT] = [scatter(90, 1), scatter(24, 200)];

export function Stars(): ReactNode {
  return (
    <Svg
      aria-hidden
      width="100%"
      height={240}
      viewBox="0 0 1200 240"
      preserveAspectRatio="xMidYMin slice"
      style={styles.stars}
    >
      <Path d={FAINT} stroke={BOARD.text} strokeWidth={1.2} strokeLinecap="round" opacity={0.4} />
      <Path d={BRIGHT} stroke={BOARD.text} strokeWidth={2} strokeLinecap="round" opacity={0.75} />
    </Svg>
  );
}

const styles = StyleSheet.create({ stars: { position: 'absolute', top: 0 } });
