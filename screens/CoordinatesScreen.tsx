import { type ReactNode, use } from 'react';
import { CoordinateForm } from '@/components/place/CoordinateForm';
import { Loading } from '@/components/ui/Loading';
import { Screen } from '@/components/ui/Screen';
import type { ScreenProps } from '@/constants/routes';
import { PlaceContext } from '@/contexts/PlaceContext';
import { useLocalization } from '@/contexts/LocalizationContext';
import { useServices } from '@/contexts/ServicesContext';
import type { Locality } from '@/domain/places/place';
import { useLoaded } from '@/hooks/useLoaded';
import { editPlaceLocality, setActivePlace } from '@/services/actions/places';
import { loadGazetteer } from '@/services/location/gazetteer';

export default function CoordinatesScreen({
  navigation,
  route,
}: ScreenProps<'Coordinates'>): ReactNode {
  const { t } = useLocalization();
  const services = useServices();
  const place = use(PlaceContext)?.place;
  const editedPlace = route.params?.editing ? place : undefined;
  const cities = useLoaded(loadGazetteer);

  function save(locality: Locality): void {
    if (editedPlace) void editPlaceLocality(services, editedPlace, locality);
    else void setActivePlace(services, locality, 'manual');
    navigation.popToTop();
  }

  return (
    <Screen title={t('coordinates.title')} onBack={navigation.goBack}>
      {cities ? (
        <CoordinateForm cities={cities} initial={editedPlace} onSave={save} />
      ) : (
        <Loading />
      )}
    </Screen>
  );
}
