import type { ReactNode } from 'react';
import { clamp } from '@/domain/range';
import { Text } from '../ui/Text';

interface Props {
  text: string;
  /** The font size of the digits beside it. */
  digitSize: number;
  color: string;
}

export function DayPeriod({ text, digitSize, color }: Props): ReactNode {
  const fontSize = clamp(digitSize / 2, { min: 12, max: 18 });
  return (
    <Text
      kind="label"
      centred
      allowFontScaling={false}
      color={color}
      style={{ fontSize, minWidth: fontSize * 1.9 }}
    >
      {text}
    </Text>
  );
}
