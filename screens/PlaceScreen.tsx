import { type ReactNode, use, useState } from 'react';
import { CityResults } from '@/components/place/CityResults';
import { CurrentPlace } from '@/components/place/CurrentPlace';
import { LocationFailureBanner } from '@/components/place/LocationFailureBanner';
import { SavedPlaces } from '@/components/place/SavedPlaces';
import { Loading } from '@/components/ui/Loading';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { Section } from '@/components/ui/Section';
import type { ScreenProps } from '@/constants/routes';
import { useLocalization } from '@/contexts/LocalizationContext';
import { PlaceContext } from '@/contexts/PlaceContext';
import { useServices } from '@/contexts/ServicesContext';
import type { City } from '@/domain/places/cities';
import { localityOf } from '@/domain/places/naming';
import type { Place } from '@/domain/places/place';
import { MAX_FIELD_LENGTH } from '@/domain/text/typed';
import { useLoaded } from '@/hooks/useLoaded';
import { useLocate } from '@/hooks/useLocate';
import { setActivePlace, switchToPlace } from '@/services/actions/places';
import { loadGazetteer } from '@/services/location/gazetteer';

export default function PlaceScreen({ navigation, route }: ScreenProps<'Place'>): ReactNode {
  const services = useServices();
  const { t } = useLocalization();
  const place = use(PlaceContext)?.place;
  const cities = useLoaded(loadGazetteer);
  const [query, setQuery] = useState('');
  const { locate, isLocating, failure } = useLocate(route.params?.failure);

  const isTooLong = query.length > MAX_FIELD_LENGTH;
  const isSearching = query.trim() !== '' && !isTooLong;

  function selectCity(city: City): void {
    void setActivePlace(services, localityOf(city, services.device.locale().zone), 'manual');
    navigation.goBack();
  }

  function selectSavedPlace(savedPlace: Place): void {
    void switchToPlace(services, savedPlace);
    navigation.goBack();
  }

  async function selectDevicePosition(): Promise<void> {
    if ((await locate()) === 'located') navigation.goBack();
  }

  return (
    <Screen title={t('place.title')} onBack={navigation.goBack}>
      <SearchField
        label={t('place.search')}
        hint={t('place.searchHint')}
        value={query}
        error={isTooLong ? t('common.tooLong', { max: MAX_FIELD_LENGTH }) : undefined}
        onChangeText={setQuery}
      />
      {isSearching &&
        (cities ? <CityResults cities={cities} query={query} onPick={selectCity} /> : <Loading />)}
      {failure && <LocationFailureBanner failure={failure} />}
      <Section>
        <Row
          icon="crosshairs-gps"
          title={t(isLocating ? 'place.locating' : 'place.useGps')}
          subtitle={t('place.private')}
          disabled={isLocating}
          onPress={selectDevicePosition}
        />
        <Row
          icon="latitude"
          title={t('place.coordinates')}
          onPress={() => navigation.navigate('Coordinates')}
        />
      </Section>
      {place && !isSearching && (
        <>
          <CurrentPlace place={place} />
          <SavedPlaces onSelect={selectSavedPlace} />
        </>
      )}
    </Screen>
  );
}
