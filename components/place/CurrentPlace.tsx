import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useLocalization } from '@/contexts/LocalizationContext';
import { useRecord, useServices } from '@/contexts/ServicesContext';
import { formatPosition } from '@/domain/places/coordinates';
import type { Place } from '@/domain/places/place';
import { canKeepPlace, isKept } from '@/domain/places/savedPlaces';
import { savePlace } from '@/services/actions/places';
import { Row } from '../ui/Row';
import { Section } from '../ui/Section';
import { PlaceLimitBanner } from './PlaceLimitBanner';

export function CurrentPlace({ place }: { place: Place }): ReactNode {
  const { store } = useServices();
  const navigation = useNavigation();
  const { t, place: formatPlace, leftToRight } = useLocalization();
  const canKeep = canKeepPlace(useRecord('places'), place);
  return (
    <>
      <Section title={t('place.current')}>
        <Row
          icon="map-marker"
          title={formatPlace(place)}
          subtitle={leftToRight(formatPosition(place))}
        />
        <Row
          icon="map-clock-outline"
          title={t('place.zone')}
          subtitle={place.timezone}
          onPress={() => navigation.navigate('Coordinates', { editing: true })}
        />
        {!isKept(place) && (
          <Row
            icon="bookmark-plus-outline"
            title={t('savedPlaces.save')}
            disabled={!canKeep}
            onPress={() => savePlace(store, place.id, null)}
          />
        )}
      </Section>
      {!canKeep && <PlaceLimitBanner />}
    </>
  );
}
