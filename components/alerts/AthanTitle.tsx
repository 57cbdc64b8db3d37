import type { ReactNode } from 'react';
import { ATHAN } from '@/constants/palette';
import { useLocalization } from '@/contexts/LocalizationContext';
import { useWindowMetrics } from '@/contexts/WindowContext';
import { Text } from '../ui/Text';

export function AthanTitle({ arabicName, name }: { arabicName: string; name: string }): ReactNode {
  const { direction } = useLocalization();
  const fontSize = Math.round(useWindowMetrics().height * 0.07);
  return (
    <>
      <Text
        kind="arabic"
        centred
        allowFontScaling={false}
        aria-hidden={direction === 'ltr'}
        color={ATHAN.text}
        style={{ fontSize, lineHeight: Math.round(fontSize * 1.6) }}
      >
        {arabicName}
      </Text>
      {name !== '' && (
        <Text kind="title" role="heading" centred maxFontSizeMultiplier={1.4} color={ATHAN.text}>
          {name}
        </Text>
      )}
    </>
  );
}
