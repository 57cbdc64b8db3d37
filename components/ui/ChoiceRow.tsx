import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { usePalette } from '@/contexts/ThemeContext';
import { Icon } from './Icon';
import { Row, type RowLabel } from './Row';

interface Props extends RowLabel {
  chosen: boolean;
  onPress(): void;
  style?: StyleProp<ViewStyle>;
}

export function ChoiceRow({ chosen, ...props }: Props): ReactNode {
  const { primary, secondary } = usePalette();
  return (
    <Row {...props} role="radio" aria-checked={chosen}>
      <Icon
        name={chosen ? 'check-circle' : 'circle-outline'}
        size={24}
        color={chosen ? primary : secondary}
      />
    </Row>
  );
}
