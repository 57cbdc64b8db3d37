import type { ReactNode } from 'react';
import { useLocalization } from '@/contexts/LocalizationContext';
import { useServices } from '@/contexts/ServicesContext';
import type { LocationFailure } from '@/domain/places/place';
import { Banner } from '../ui/Banner';

export function LocationFailureBanner({ failure }: { failure: LocationFailure }): ReactNode {
  const { device } = useServices();
  const { t } = useLocalization();
  const openSettings = { label: t('common.openSettings'), onPress: device.openSettings };
  return (
    <Banner message={t(`place.${failure}`)} actions={failure === 'denied' ? [openSettings] : []} />
  );
}
