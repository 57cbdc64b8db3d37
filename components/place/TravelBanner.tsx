import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useLocalization } from '@/contexts/LocalizationContext';
import { usePlace } from '@/contexts/PlaceContext';
import { useRecord, useServices } from '@/contexts/ServicesContext';
import { findKeptPlace } from '@/domain/places/savedPlaces';
import { useTravelOffer } from '@/hooks/useTravelOffer';
import { setActivePlace } from '@/services/actions/places';
import { declineTravelOffer } from '@/services/actions/travel';
import { Banner } from '../ui/Banner';

/** With `isPersistent` the offer cannot be declined, and shows even after a decline elsewhere. */
export function TravelBanner({ isPersistent = false }: { isPersistent?: boolean }): ReactNode {
  const services = useServices();
  const navigation = useNavigation();
  const { t, place: formatPlace } = useLocalization();
  const { place } = usePlace();
  const places = useRecord('places');
  const offer = useTravelOffer(isPersistent);
  if (!offer) return null;

  const locality = offer.kind === 'position' ? offer.locality : null;
  const message = locality
    ? t('place.travelled', { place: formatPlace(findKeptPlace(places, locality) ?? locality) })
    : t('travel.zoneChanged', { place: formatPlace(place) });
  const decline = {
    label: t('common.notNow'),
    onPress: () => declineTravelOffer(services, place, locality),
  };
  const accept = {
    label: t('place.update'),
    testID: 'travel-accept',
    onPress: () =>
      locality ? setActivePlace(services, locality, 'gps') : navigation.navigate('Place'),
  };
  return (
    <Banner
      icon="airplane"
      message={message}
      actions={isPersistent ? [accept] : [decline, accept]}
    />
  );
}
