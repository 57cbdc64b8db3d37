import type { ReactNode } from 'react';
import { usePlatformUi } from '@/contexts/PlatformContext';
import { usePalette } from '@/contexts/ThemeContext';
import { Row, type RowLabel } from './Row';

interface Props extends RowLabel {
  on: boolean;
  onChange(on: boolean): void;
}

export function SwitchRow({ on, onChange, ...label }: Props): ReactNode {
  const { Switch } = usePlatformUi();
  const { primary, switchTrack, switchThumb } = usePalette();
  return (
    <Row {...label}>
      <Switch
        aria-label={label.title}
        value={on}
        onValueChange={onChange}
        trackColor={{ true: primary, false: switchTrack }}
        ios_backgroundColor={switchTrack}
        thumbColor={switchThumb}
      />
    </Row>
  );
}
