import { type ReactNode, useState } from 'react';
import { useLocalization } from '@/contexts/LocalizationContext';
import { useRecord } from '@/contexts/ServicesContext';
import type { Place } from '@/domain/places/place';
import { hasCorrections, isKept } from '@/domain/places/savedPlaces';
import { ChoiceRowWithButton } from '../ui/ChoiceRowWithButton';
import { Section } from '../ui/Section';
import { EditPlaceDialog } from './EditPlaceDialog';

export function SavedPlaces({ onSelect }: { onSelect(place: Place): void }): ReactNode {
  const { t, list, place: formatPlace } = useLocalization();
  const places = useRecord('places').filter(isKept);
  const [editedPlace, setEditedPlace] = useState<Place | null>(null);
  if (places.length === 0) return null;
  return (
    <>
      <Section title={t('savedPlaces.title')} note={t('savedPlaces.help')} role="radiogroup">
        {places.map((place) => (
          <ChoiceRowWithButton
            key={place.id}
            button={{
              icon: 'pencil-outline',
              label: t('savedPlaces.edit', { place: formatPlace(place) }),
              onPress: () => setEditedPlace(place),
            }}
            title={formatPlace(place)}
            subtitle={list([
              place.label !== null && formatPlace({ ...place, label: null }),
              hasCorrections(place) && t('savedPlaces.corrected'),
            ])}
            chosen={place.active}
            onPress={() => onSelect(place)}
          />
        ))}
      </Section>
      {editedPlace && <EditPlaceDialog place={editedPlace} onClose={() => setEditedPlace(null)} />}
    </>
  );
}
