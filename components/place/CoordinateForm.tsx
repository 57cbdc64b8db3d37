import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { useLocalization } from '@/contexts/LocalizationContext';
import type { Gazetteer } from '@/domain/places/cities';
import { LIMITS } from '@/domain/places/coordinates';
import type { Locality } from '@/domain/places/place';
import { formatZoneName } from '@/domain/places/zoneNames';
import { MAX_FIELD_LENGTH } from '@/domain/text/typed';
import { type CoordinateField, useCoordinateForm } from '@/hooks/useCoordinateForm';
import { Button } from '../ui/Button';
import { Field, type FieldProps } from '../ui/Field';
import { LeaveGuard } from '../ui/LeaveGuard';
import { Row } from '../ui/Row';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import { PositionWarningBanner } from './PositionWarningBanner';

interface Props {
  cities: Gazetteer;
  initial?: Locality;
  onSave(locality: Locality): void;
}

const AXES = ['lat', 'lng'] as const;

// The numeric pads lack a minus sign, or strip the letters from a pasted "0.12° W".
const KEYBOARD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'default';

export function CoordinateForm({ cities, initial, onSave }: Props): ReactNode {
  const { t, signed } = useLocalization();
  const form = useCoordinateForm(cities, initial, onSave);

  function getError(field: CoordinateField): string | undefined {
    const fault = form.getFault(field);
    if (fault === 'tooLong') return t('common.tooLong', { max: MAX_FIELD_LENGTH });
    const max = LIMITS[field === 'lat' ? 'lat' : 'lng'];
    return fault && t(`coordinates.${fault}`, { min: signed(-max), max });
  }

  function getFieldProps(field: CoordinateField): Omit<FieldProps, 'label'> {
    return {
      value: form.texts[field],
      error: getError(field),
      onChangeText: (text) => form.setText(field, text),
    };
  }

  return (
    <>
      <Text kind="secondary">{t('coordinates.help')}</Text>
      {AXES.map((axis) => (
        <Field
          key={axis}
          label={t(`coordinates.${axis}`)}
          keyboardType={KEYBOARD}
          onBlur={form.splitTypedPair}
          {...getFieldProps(axis)}
        />
      ))}
      <Field
        label={t('place.zone')}
        onSubmitEditing={() => form.submit()}
        {...getFieldProps('zone')}
      />
      {form.zoneSuggestions.length > 0 && (
        <Section>
          {form.zoneSuggestions.map((zone) => (
            <Row
              key={zone}
              title={formatZoneName(zone)}
              subtitle={zone}
              onPress={() => form.setText('zone', zone)}
            />
          ))}
        </Section>
      )}
      {form.warning ? (
        <PositionWarningBanner
          cities={cities}
          warning={form.warning}
          onCorrect={form.setPosition}
          onIgnore={() => form.submit({ ignoreWarning: true })}
        />
      ) : (
        <Button isSingleUse label={t('common.save')} onPress={() => form.submit()} />
      )}
      <Text kind="caption">{t('coordinates.zoneHelp')}</Text>
      <LeaveGuard edited={form.isEdited} />
    </>
  );
}
