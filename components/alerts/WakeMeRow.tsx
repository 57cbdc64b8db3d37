import type { ReactNode } from 'react';
import { useLocalization } from '@/contexts/LocalizationContext';
import { SwitchRow } from '../ui/SwitchRow';

interface Props {
  on: boolean;
  onChange(on: boolean): void;
}

export function WakeMeRow(props: Props): ReactNode {
  const { t } = useLocalization();
  return (
    <SwitchRow {...props} icon="alarm-multiple" title={t('wake.title')} subtitle={t('wake.help')} />
  );
}
