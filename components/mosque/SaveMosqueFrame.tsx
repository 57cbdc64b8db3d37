import { StackActions, useNavigation } from '@react-navigation/native';
import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { useLocalization } from '@/contexts/LocalizationContext';
import { usePlace } from '@/contexts/PlaceContext';
import { useServices } from '@/contexts/ServicesContext';
import type { MosqueTimes } from '@/domain/mosque/mosque';
import { saveMosque } from '@/services/actions/mosque';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Field } from '../ui/Field';
import { LeaveGuard } from '../ui/LeaveGuard';
import { Screen } from '../ui/Screen';
import { formatOffsets } from './formatOffsets';

interface Props extends PropsWithChildren {
  title: string;
  /** Null while the preview cannot be saved. */
  times: MosqueTimes | null;
  /** Labels the button that returns to the step before the preview. */
  editLabel: string;
  onEdit(): void;
}

const MAX_NAME_LENGTH = 60;

/** The screen around a preview: it takes the mosque's name, saves, and returns to Home. */
export function SaveMosqueFrame({ title, times, editLabel, onEdit, children }: Props): ReactNode {
  const navigation = useNavigation();
  const { store } = useServices();
  const localization = useLocalization();
  const { t } = localization;
  const { place } = usePlace();
  const [name, setName] = useState(place.mosque?.name ?? '');
  const isNameTooLong = name.length > MAX_NAME_LENGTH;
  const adjustments = formatOffsets(localization, place.adjustments);
  const adjustmentsKey = place.mosque ? 'mosque.adjustmentsCleared' : 'mosque.adjustmentsSuspended';

  function save(): void {
    if (!times) return;
    void saveMosque(store, place, times, name);
    navigation.dispatch(StackActions.popToTop());
    navigation.navigate('Tabs', { screen: 'home' });
  }

  return (
    <Screen
      title={title}
      onBack={navigation.goBack}
      footer={
        <Button
          isSingleUse
          label={t('common.save')}
          disabled={!times || isNameTooLong}
          onPress={save}
        />
      }
    >
      {adjustments !== '' && (
        <Banner icon="plus-minus-variant" message={t(adjustmentsKey, { adjustments })} />
      )}
      <Field
        label={t('mosque.name')}
        autoCapitalize="words"
        value={name}
        error={isNameTooLong ? t('common.tooLong', { max: MAX_NAME_LENGTH }) : undefined}
        onChangeText={setName}
      />
      {children}
      <Button isSingleUse look="outlined" label={editLabel} onPress={onEdit} />
      <LeaveGuard edited />
    </Screen>
  );
}
