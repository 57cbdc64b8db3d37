import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/constants/layout';
import { useLocalization } from '@/contexts/LocalizationContext';
import { useRecord } from '@/contexts/ServicesContext';
import type { Place } from '@/domain/places/place';
import { hasCorrections, isKept } from '@/domain/places/savedPlaces';
import { ChoiceRow } from '../ui/ChoiceRow';
import { IconButton } from '../ui/IconButton';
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
          <View key={place.id} style={styles.row}>
            <IconButton
              tinted
              icon="pencil-outline"
              label={t('savedPlaces.edit', { place: formatPlace(place) })}
              onPress={() => setEditedPlace(place)}
            />
            <ChoiceRow
              title={formatPlace(place)}
              subtitle={list([
                place.label !== null && formatPlace({ ...place, label: null }),
                hasCorrections(place) && t('savedPlaces.corrected'),
              ])}
              chosen={place.active}
              onPress={() => onSelect(place)}
              style={styles.choice}
            />
          </View>
        ))}
      </Section>
      {editedPlace && <EditPlaceDialog place={editedPlace} onClose={() => setEditedPlace(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingStart: SPACE.md },
  choice: { flex: 1, minHeight: 68 },
});
