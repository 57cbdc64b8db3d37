import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { usePalette } from '@/contexts/ThemeContext';
import { useWording } from '@/contexts/WordingContext';

export function Loading(): ReactNode {
  return (
    <ActivityIndicator aria-label={useWording().t('common.loading')} color={usePalette().primary} />
  );
}
