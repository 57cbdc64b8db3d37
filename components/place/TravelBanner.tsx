import type { ReactNode } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import { useLocalization } from '@/contexts/LocalizationContext';
import { withDeclined } from '@/domain/places/travel';
import { setActivePlace } from '@/services/actions/places';
import { useTravelOffer } from '@/hooks/useTravelOffer';
import { Banner } from '../ui/Banner';

export function TravelBanner(): ReactNode {
  const services = useServices();
  const { store, clock } = services;
  const { t, place } = useLocalization();
  const offer = useTravelOffer();
  if (!offer) return null;
  const decline = (): Promise<void> =>
    store.set({ declinedSpots: withDeclined(store.get('declinedSpots'), offer, clock.now()) });
  return (
    <Banner
      icon="airplane"
      message={t('place.travelled', { place: place(offer) })}
      actions={[
        { label: t('common.notNow'), onPress: decline },
        { label: t('place.update'), onPress: () => void setActivePlace(services, offer, 'gps') },
      ]}
    />
  );
}
