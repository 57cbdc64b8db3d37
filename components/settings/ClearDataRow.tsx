import { type ReactNode, useState } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import { usePalette } from '@/contexts/ThemeContext';
import { useLocalization } from '@/contexts/LocalizationContext';
import { Confirm } from '../ui/Confirm';
import { Row } from '../ui/Row';

export function ClearDataRow(): ReactNode {
  const { sync } = useServices();
  const { t } = useLocalization();
  const { danger } = usePalette();
  const [stage, setStage] = useState<'idle' | 'asking' | 'failed'>('idle');

  function clear(): void {
    sync.clearAll().catch(() => {
      setStage('failed');
      // The records are still there, so their alarms must be too.
      void sync.run();
    });
  }

  return (
    <>
      <Row
        icon="trash-can-outline"
        title={t('settings.clear')}
        subtitle={stage === 'failed' ? t('settings.clearFailed') : undefined}
        color={danger}
        onPress={() => setStage('asking')}
      />
      {stage === 'asking' && (
        <Confirm
          title={t('settings.clearTitle')}
          body={t('settings.clearBody')}
          action={t('settings.clearConfirm')}
          onConfirm={clear}
          onClose={() => setStage('idle')}
        />
      )}
    </>
  );
}
