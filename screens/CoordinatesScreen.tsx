import { type ReactNode, use } from 'react';
import { CoordinateForm } from '@/components/place/CoordinateForm';
import { Loading } from '@/components/ui/Loading';
import { Screen } from '@/components/ui/Screen';
import type { ScreenProps } from '@/constants/routes';
import { PlaceContext } from '@/contexts/PlaceContext';
import { useWording } from '@/contexts/WordingContext';
import type { Locality } from '@/domain/places/place';
import { useLoaded } from '@/hooks/useLoaded';
import { useSavePlace } from '@/hooks/useSavePlace';
import { loadGazetteer } from '@/services/location/gazetteer';

export default function CoordinatesScreen({
  navigation,
  route,
}: ScreenProps<'Coordinates'>): ReactNode {
  const { t } = useWording();
  const place = use(PlaceContext)?.place;
  const cities = useLoaded(loadGazetteer);
  const savePlace = useSavePlace();

  function save(locality: Locality): void {
    savePlace(locality, 'manual');
    navigation.popToTop();
  }

  return (
    <Screen title={t('coordinates.title')} onBack={navigation.goBack}>
      {cities ? (
        <CoordinateForm
          cities={cities}
          initial={route.params?.editing ? place : undefined}
          onSave={save}
        />
      ) : (
        <Loading />
      )}
    </Screen>
  );
}
