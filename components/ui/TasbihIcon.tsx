import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

/** The centres of the beads, which hang as a loop that narrows to the tassel. */
const BEADS = [
  [12, 2.2],
  [8.4, 3],
  [15.6, 3],
  [6, 5.8],
  [18, 5.8],
  [6.2, 9.5],
  [17.8, 9.5],
  [8.7, 12.3],
  [15.3, 12.3],
  [12, 14.2],
];
const TASSEL = 'M11.3 15.5h1.4v2.3l2.1 5.7h-5.6l2.1-5.7z';
const PATH =
  BEADS.map(([x, y]) => `M${x} ${y}m-1.9 0a1.9 1.9 0 1 1 3.8 0a1.9 1.9 0 1 1-3.8 0`).join('') +
  TASSEL;

/** Prayer beads, which the icon font lacks. */
export function TasbihIcon({ size, color }: { size: number; color: string }): ReactNode {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24">
      <Path d={PATH} fill={color} />
    </Svg>
  );
}
