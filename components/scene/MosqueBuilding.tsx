import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

const VIEW_BOX = { width: 100, height: 72 };

function drawMinaret(x: number): string {
  return `M${x - 3.5} 72V42h-1.5v-2.5h2V24h-1.5v-2.5h2V17L${x} 6l2.5 11v4.5h2V24h-1.5v15.5h2V42h-1.5v30z`;
}

function drawArch(x: number, halfWidth: number, top: number, bottom: number): string {
  const springY = top + halfWidth * 1.5;
  const controlY = top + halfWidth / 2;
  return `M${x - halfWidth} ${bottom}V${springY}Q${x - halfWidth} ${controlY} ${x} ${top}Q${x + halfWidth} ${controlY} ${x + halfWidth} ${springY}V${bottom}z`;
}

/** The hall with its three domes, from the left minaret to the right. */
const HALL =
  'M10.5 72V52H15C13 45 20 44 22.5 39C25 44 32 45 30 52h3V46h2C27 32 45 28 49.4 18V13h1.2v5C55 28 73 32 65 46h2v6h3C68 45 75 44 77.5 39C80 44 87 45 85 52h4.5V72z';
const CRESCENT = 'M50.5 5a3.8 3.8 0 1 0 3 5.6A3.1 3.1 0 0 1 50.5 5z';

/** The door and windows lie inside the hall, so the even-odd rule cuts them out. */
const PATH = [
  drawMinaret(7),
  drawMinaret(93),
  HALL,
  CRESCENT,
  drawArch(50, 5.5, 53, 72),
  ...[20, 33, 67, 80].map((x) => drawArch(x, 2.5, 57, 66)),
].join('');

/** One complete mosque, to stand on an edge. */
export function MosqueBuilding({ height, color }: { height: number; color: string }): ReactNode {
  return (
    <Svg
      aria-hidden
      width={(height * VIEW_BOX.width) / VIEW_BOX.height}
      height={height}
      viewBox={`0 0 ${VIEW_BOX.width} ${VIEW_BOX.height}`}
    >
      <Path d={PATH} fill={color} fillRule="evenodd" />
    </Svg>
  );
}
