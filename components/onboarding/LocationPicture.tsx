import type { ReactNode } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { BOARD } from '@/constants/palette';
import { usePalette } from '@/contexts/ThemeContext';
import { useContentWidth } from '@/hooks/useContentWidth';

const STREETS =
  'M0 46L360 18M0 150L360 118M46 0L70 180M196 0L214 180M318 0L334 180M0 96L58 92M206 100L330 150';
const PIN = 'M120 124C104 102 98 92 98 80a22 22 0 0 1 44 0C142 92 136 102 120 124z';

/** A pin on a map, with the line from it to the Kaaba. */
export function LocationPicture(): ReactNode {
  const { board } = usePalette();
  const width = useContentWidth();
  return (
    <Svg aria-hidden width={width} height={width / 2} viewBox="0 0 360 180">
      <Rect x={1} y={1} width={358} height={178} rx={20} fill={board} stroke={BOARD.inlay} />
      <Path d={STREETS} stroke={BOARD.rule} strokeWidth={3} />
      <Circle cx={120} cy={124} r={42} fill={BOARD.nextGround} />
      <Circle cx={120} cy={124} r={22} fill={BOARD.nextGround} stroke={BOARD.nextBorder} />
      <Path
        d="M120 124Q196 122 248 76"
        fill="none"
        stroke={BOARD.gold}
        strokeWidth={3}
        strokeLinecap="round"
        strokeDasharray="1 8"
      />
      <Path d={PIN} fill={BOARD.next} />
      <Circle cx={120} cy={80} r={8} fill={board} />
      <Circle cx={270} cy={56} r={28} fill={BOARD.gold} />
      <Path d="M255 41h30v7h-30zM255 52h30v19h-6v-11h-7v11h-17z" fill={board} />
    </Svg>
  );
}
