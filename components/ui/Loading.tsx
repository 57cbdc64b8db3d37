import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { usePalette } from '@/contexts/ThemeContext';
import { useLocalization } from '@/contexts/LocalizationContext';

export function Loading(): ReactNode {
  return (
    <ActivityIndicator
      aria-label={useLocalization().t('common.loading')}
      color={usePalette().primary}
    />
  );
}
