import type { ReactNode } from 'react';
import { useLocalization } from '@/contexts/LocalizationContext';
import { usePlace } from '@/contexts/PlaceContext';
import { Banner } from '../ui/Banner';

/** Says that a mosque's times take precedence over the calculation settings at this Place. */
export function MosqueOverrideBanner(): ReactNode {
  const { t } = useLocalization();
  const { mosque } = usePlace().place;
  if (!mosque) return null;
  return (
    <Banner icon="information-outline" message={t(`calculation.mosque.${mosque.times.kind}`)} />
  );
}
