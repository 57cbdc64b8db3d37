import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

/** The centres of the beads: a tilted loop that narrows towards the tassel. */
const BEADS = [
  '13.6 2.4',
  '18 2.4',
  '21.3 5.3',
  '21.5 9.7',
  '18.8 13.2',
  '14.6 14.4',
  '10.3 13.7',
  '9.1 9.5',
  '10.2 5.2',
];
const CORD_AND_TASSEL =
  'M9 13.6l.4 1.2C7 15.4 6 16.2 5.7 18L8 23.5H2L4.4 18C4.7 15.6 6.2 14.3 9 13.6z';
const PATH =
  BEADS.map((centre) => `M${centre}m-1.9 0a1.9 1.9 0 1 1 3.8 0a1.9 1.9 0 1 1-3.8 0`).join('') +
  CORD_AND_TASSEL;

/** Prayer beads, which the icon font lacks. */
export function TasbihIcon({ size, color }: { size: number; color: string }): ReactNode {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24">
      <Path d={PATH} fill={color} />
    </Svg>
  );
}
