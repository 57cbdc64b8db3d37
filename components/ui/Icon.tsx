import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactNode } from 'react';
import { usePalette } from '@/contexts/ThemeContext';
import { useLocalization } from '@/contexts/LocalizationContext';

import { TasbihIcon } from './TasbihIcon';

const CHEVRONS = {
  ltr: { back: 'chevron-left', onward: 'chevron-right' },
  rtl: { back: 'chevron-right', onward: 'chevron-left' },
} as const;

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap | 'back' | 'onward' | 'tasbih';

interface Props {
  name: IconName;
  size?: number;
  color?: string;
}

export function Icon({ name, size = 22, color }: Props): ReactNode {
  const palette = usePalette();
  const { direction } = useLocalization();
  if (name === 'tasbih') return <TasbihIcon size={size} color={color ?? palette.text} />;
  const glyph = name === 'back' || name === 'onward' ? CHEVRONS[direction][name] : name;
  return (
    <MaterialCommunityIcons aria-hidden name={glyph} size={size} color={color ?? palette.text} />
  );
}
