import type { ReactNode } from 'react';
import { useLocalization } from '@/contexts/LocalizationContext';
import { clamp } from '@/domain/range';
import { Text } from '../ui/Text';

interface Props {
  text: string;
  /** The font size of the digits beside it. */
  digitSize: number;
  color: string;
}

export function DayPeriod({ text, digitSize, color }: Props): ReactNode {
  const { language } = useLocalization();
  const fontSize = clamp(digitSize / 2, { min: 12, max: 18 });
  // One width for all periods keeps a column of times aligned. Urdu's periods are whole words.
  const minWidth = fontSize * (language === 'ur' ? 2.7 : 1.9);
  return (
    <Text
      kind="label"
      centred
      allowFontScaling={false}
      color={color}
      style={{ fontSize, minWidth }}
    >
      {text}
    </Text>
  );
}
