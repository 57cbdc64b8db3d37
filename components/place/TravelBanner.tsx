import type { ReactNode } from 'react';
import { useCore } from '@/contexts/CoreContext';
import { useWording } from '@/contexts/WordingContext';
import { withDeclined } from '@/domain/places/travel';
import { useSavePlace } from '@/hooks/useSavePlace';
import { useTravelOffer } from '@/hooks/useTravelOffer';
import { Banner } from '../ui/Banner';

export function TravelBanner(): ReactNode {
  const { store } = useCore();
  const { t, place } = useWording();
  const savePlace = useSavePlace();
  const offer = useTravelOffer();
  if (!offer) return null;
  const decline = (): Promise<void> =>
    store.set({ declinedSpots: withDeclined(store.get('declinedSpots'), offer) });
  return (
    <Banner
      icon="airplane"
      message={t('place.travelled', { place: place(offer) })}
      actions={[
        { label: t('common.notNow'), onPress: decline },
        { label: t('place.update'), onPress: () => savePlace(offer, 'gps') },
      ]}
    />
  );
}
