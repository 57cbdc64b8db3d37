import { type ReactNode, use, useState } from 'react';
import { CityResults } from '@/components/place/CityResults';
import { Banner } from '@/components/ui/Banner';
import { Field } from '@/components/ui/Field';
import { Loading } from '@/components/ui/Loading';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import type { ScreenProps } from '@/constants/routes';
import { useServices } from '@/contexts/ServicesContext';
import { PlaceContext } from '@/contexts/PlaceContext';
import { useLocalization } from '@/contexts/LocalizationContext';
import type { City } from '@/domain/places/cities';
import { formatPosition } from '@/domain/places/coordinates';
import { localityOf } from '@/domain/places/naming';
import { MAX_FIELD_LENGTH } from '@/domain/text/typed';
import { useLoaded } from '@/hooks/useLoaded';
import { useLocate } from '@/hooks/useLocate';
import { setActivePlace } from '@/services/actions/places';
import { loadGazetteer } from '@/services/location/gazetteer';

export default function PlaceScreen({ navigation, route }: ScreenProps<'Place'>): ReactNode {
  const services = useServices();
  const { device } = services;
  const { t, ...words } = useLocalization();
  const place = use(PlaceContext)?.place;
  const cities = useLoaded(loadGazetteer);
  const [query, setQuery] = useState('');
  const [failure, setFailure] = useState(route.params?.failure);
  const { locate, locating } = useLocate((why) => (why ? setFailure(why) : navigation.goBack()));

  const tooLong = query.length > MAX_FIELD_LENGTH;
  const searching = query.trim() !== '' && !tooLong;
  const remedies =
    failure === 'denied' ? [{ label: t('common.openSettings'), onPress: device.openSettings }] : [];

  function pick(city: City): void {
    void setActivePlace(services, localityOf(city, device.locale().zone), 'manual');
    navigation.goBack();
  }

  return (
    <Screen title={t('place.title')} onBack={navigation.goBack}>
      <Field
        label={t('place.search')}
        value={query}
        error={tooLong ? t('common.tooLong', { max: MAX_FIELD_LENGTH }) : undefined}
        enterKeyHint="search"
        onChangeText={setQuery}
      />
      {searching &&
        (cities ? <CityResults cities={cities} query={query} onPick={pick} /> : <Loading />)}
      {failure && !locating && <Banner message={t(`place.${failure}`)} actions={remedies} />}
      <Section>
        <Row
          icon="crosshairs-gps"
          title={t(locating ? 'place.locating' : 'place.useGps')}
          subtitle={t('place.private')}
          disabled={locating}
          onPress={locate}
        />
        <Row
          icon="latitude"
          title={t('place.coordinates')}
          onPress={() => navigation.navigate('Coordinates')}
        />
      </Section>
      {place && !searching && (
        <Section title={t('place.current')}>
          <Row
            icon="map-marker"
            title={words.place(place)}
            subtitle={words.leftToRight(formatPosition(place))}
          />
          <Row
            icon="map-clock-outline"
            title={t('place.zone')}
            subtitle={place.timezone}
            onPress={() => navigation.navigate('Coordinates', { editing: true })}
          />
        </Section>
      )}
    </Screen>
  );
}
