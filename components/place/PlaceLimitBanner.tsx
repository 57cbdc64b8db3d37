import type { ReactNode } from 'react';
import { useLocalization } from '@/contexts/LocalizationContext';
import { MAX_KEPT_PLACES } from '@/domain/places/savedPlaces';
import { Banner } from '../ui/Banner';

export function PlaceLimitBanner(): ReactNode {
  const { t } = useLocalization();
  return <Banner message={t('savedPlaces.full', { max: MAX_KEPT_PLACES })} />;
}
