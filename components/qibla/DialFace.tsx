import { memo, type ReactNode } from 'react';
import Svg, { Circle, G, Path, Rect, Text } from 'react-native-svg';
import { BOARD, DARK } from '@/constants/palette';
import { usePalette } from '@/contexts/ThemeContext';
import { RADIANS } from '@/domain/places/geometry';

function ticks(every: number, length: number): string {
  return Array.from({ length: 360 / every }, (_, index) => {
    const [x, y] = [Math.sin(index * every * RADIANS), Math.cos(index * every * RADIANS)];
    return `M${(x * 140).toFixed(1)} ${(y * 140).toFixed(1)}l${(-x * length).toFixed(1)} ${(-y * length).toFixed(1)}`;
  }).join('');
}

const [FINE, BOLD] = [ticks(5, 6), ticks(30, 12)];
const NUMBERED = [30, 60, 90, 120, 150, 180, 210, 240, 270, 300, 330];

/** Drawn with north at the top. The needle ends in the Kaaba. */
export const DialFace = memo(function DialFace({
  bearing,
  aligned,
  north,
}: {
  bearing: number;
  aligned: boolean;
  north: string;
}): ReactNode {
  const { board } = usePalette();
  const accent = aligned ? BOARD.next : BOARD.gold;
  return (
    <Svg width="100%" height="100%" viewBox="-150 -150 300 300">
      <Circle r={147} fill={board} stroke={accent} strokeWidth={aligned ? 5 : 2.5} />
      <Path d={FINE} stroke={BOARD.inlay} />
      <Path d={BOLD} stroke={BOARD.gold} strokeWidth={2} />
      <G fontFamily="sans-serif" textAnchor="middle">
        <Text y={-110} fill={BOARD.clock} fontSize={16} fontWeight="700">
          {north}
        </Text>
        {NUMBERED.map((degrees) => (
          <Text
            key={degrees}
            y={-113}
            transform={`rotate(${degrees})`}
            fill={BOARD.secondary}
            fontSize={11}
          >
            {degrees}
          </Text>
        ))}
      </G>
      <Circle r={58} fill="none" stroke={BOARD.rule} />
      <G transform={`rotate(${bearing})`}>
        <Path d="M0 -66L10 0L0 26L-10 0z" fill={accent} />
        <Circle cy={-87} r={19} fill={accent} />
        <Rect x={-10} y={-97} width={20} height={20} rx={2} fill={DARK.board} />
        <Path d="M-10 -91h20M4 -85v8" stroke={BOARD.hijri} strokeWidth={2.5} />
      </G>
      <Circle r={4} fill={board} />
    </Svg>
  );
});
