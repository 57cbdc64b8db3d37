import { type ReactNode, useState } from 'react';
import { useLocalization } from '@/contexts/LocalizationContext';
import { useServices } from '@/contexts/ServicesContext';
import { usePalette } from '@/contexts/ThemeContext';
import type { Place } from '@/domain/places/place';
import { MAX_LABEL_LENGTH } from '@/domain/places/savedPlaces';
import { deletePlace, savePlace } from '@/services/actions/places';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { Field } from '../ui/Field';

/** Confirms a deletion in the same Dialog, because iOS cannot present a modal while one closes. */
export function EditPlaceDialog({ place, onClose }: { place: Place; onClose(): void }): ReactNode {
  const { store } = useServices();
  const { t, language, place: formatPlace } = useLocalization();
  const { danger } = usePalette();
  const townName = place.localNames[language] ?? place.name;
  const [text, setText] = useState(place.label ?? townName);
  const [isDeleting, setIsDeleting] = useState(false);
  const label = text.trim();
  const isTooLong = label.length > MAX_LABEL_LENGTH;

  function saveLabel(): void {
    if (isTooLong) return;
    void savePlace(store, place.id, label === '' || label === townName ? null : label);
    onClose();
  }

  function confirmDeletion(): void {
    void deletePlace(store, place.id);
    onClose();
  }

  if (isDeleting) {
    return (
      <Dialog
        title={t('savedPlaces.deleteTitle', { place: formatPlace(place) })}
        body={t('savedPlaces.deleteBody')}
        onClose={onClose}
      >
        <Button isSingleUse label={t('common.delete')} color={danger} onPress={confirmDeletion} />
      </Dialog>
    );
  }

  return (
    <Dialog title={formatPlace(place)} onClose={onClose}>
      <Field
        label={t('savedPlaces.name')}
        value={text}
        error={isTooLong ? t('common.tooLong', { max: MAX_LABEL_LENGTH }) : undefined}
        autoCapitalize="words"
        enterKeyHint="done"
        onChangeText={setText}
        onSubmitEditing={saveLabel}
      />
      <Button isSingleUse label={t('common.save')} disabled={isTooLong} onPress={saveLabel} />
      <Button
        isSingleUse
        look="outlined"
        label={t('common.delete')}
        color={danger}
        onPress={() => setIsDeleting(true)}
      />
    </Dialog>
  );
}
