import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import { SKYLINE, SKYLINE_PATH } from '@/constants/skyline';

interface Props {
  height: number;
  color: string;
}

export function Mosque({ height, color }: Props): ReactNode {
  return (
    <Svg
      aria-hidden
      width="100%"
      height={height}
      viewBox={`0 0 ${SKYLINE.width} ${SKYLINE.height}`}
      preserveAspectRatio="xMidYMax meet"
    >
      <Path d={SKYLINE_PATH} fill={color} />
    </Svg>
  );
}
