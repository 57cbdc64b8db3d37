import { type ReactNode, useState } from 'react';
import { useCore } from '@/contexts/CoreContext';
import { usePalette } from '@/contexts/ThemeContext';
import { useWording } from '@/contexts/WordingContext';
import { Confirm } from '../ui/Confirm';
import { Row } from '../ui/Row';

export function ClearDataRow(): ReactNode {
  const { sync } = useCore();
  const { t } = useWording();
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
