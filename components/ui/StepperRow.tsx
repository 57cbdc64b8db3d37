import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/constants/layout';
import { useLocalization } from '@/contexts/LocalizationContext';
import { clamp, type Range } from '@/domain/range';
import { RepeatButton } from './RepeatButton';
import { Row, type RowLabel } from './Row';
import { Text } from './Text';

interface Props extends RowLabel {
  /** What the buttons are said to change, where the title alone would not tell. */
  name?: string;
  value: number;
  range: Range;
  format?(value: number): string;
  disabled?: boolean;
  onChange(value: number): void;
}

export function StepperRow({
  name,
  value,
  range,
  format = String,
  disabled = false,
  onChange,
  ...label
}: Props): ReactNode {
  const { t } = useLocalization();
  const spoken = { name: name ?? label.title };
  const move = (steps: number): void => onChange(clamp(value + steps * (range.step ?? 1), range));
  return (
    <Row {...label}>
      <View style={styles.stepper}>
        <RepeatButton
          icon="minus"
          label={t('common.decrease', spoken)}
          disabled={disabled || value <= range.min}
          onStep={() => move(-1)}
        />
        <Text kind="label" centred aria-live="polite" style={styles.value}>
          {format(value)}
        </Text>
        <RepeatButton
          icon="plus"
          label={t('common.increase', spoken)}
          disabled={disabled || value >= range.max}
          onStep={() => move(1)}
        />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  value: { minWidth: 46, paddingHorizontal: SPACE.xs, fontVariant: ['tabular-nums'] },
});
