import type { ComponentProps, ReactNode } from 'react';
import { Platform } from 'react-native';
import { useLocalization } from '@/contexts/LocalizationContext';
import type { Gazetteer } from '@/domain/places/cities';
import { LIMITS } from '@/domain/places/coordinates';
import type { Locality } from '@/domain/places/place';
import { MAX_FIELD_LENGTH } from '@/domain/text/typed';
import { type CoordinateField, useCoordinateForm } from '@/hooks/useCoordinateForm';
import { Button } from '../ui/Button';
import { Field } from '../ui/Field';
import { LeaveGuard } from '../ui/LeaveGuard';
import { Row } from '../ui/Row';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';

interface Props {
  cities: Gazetteer;
  initial?: Locality;
  onSave(locality: Locality): void;
}

// The numeric pads lack a minus sign, or strip the letters from a pasted "0.12° W".
const KEYBOARD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'default';

export function CoordinateForm({ cities, initial, onSave }: Props): ReactNode {
  const { t, signed } = useLocalization();
  const form = useCoordinateForm(cities, initial);

  function errorIn(field: CoordinateField): string | undefined {
    const fault = form.faultIn(field);
    if (fault === 'tooLong') return t('common.tooLong', { max: MAX_FIELD_LENGTH });
    const max = LIMITS[field === 'lat' ? 'lat' : 'lng'];
    return fault && t(`coordinates.${fault}`, { min: signed(-max), max });
  }

  function save(): void {
    const locality = form.submit();
    if (locality) onSave(locality);
  }

  const bound = (field: CoordinateField): Omit<ComponentProps<typeof Field>, 'label'> => ({
    value: form.texts[field],
    error: errorIn(field),
    onChangeText: (text) => form.type(field, text),
  });

  return (
    <>
      <Text kind="secondary">{t('coordinates.help')}</Text>
      <Field
        label={t('coordinates.lat')}
        keyboardType={KEYBOARD}
        onBlur={form.leaveLatitude}
        {...bound('lat')}
      />
      <Field label={t('coordinates.lng')} keyboardType={KEYBOARD} {...bound('lng')} />
      <Field label={t('place.zone')} onSubmitEditing={save} {...bound('zone')} />
      {form.zoneSuggestions.length > 0 && (
        <Section>
          {form.zoneSuggestions.map((zone) => (
            <Row key={zone} title={zone} onPress={() => form.type('zone', zone)} />
          ))}
        </Section>
      )}
      <Button label={t('common.save')} onPress={save} />
      <Text kind="caption">{t('coordinates.zoneHelp')}</Text>
      <LeaveGuard edited={form.edited} />
    </>
  );
}
