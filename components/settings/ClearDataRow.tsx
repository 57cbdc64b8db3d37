import { type ReactNode, useState } from 'react';
import { useLocalization } from '@/contexts/LocalizationContext';
import { useServices } from '@/contexts/ServicesContext';
import { usePalette } from '@/contexts/ThemeContext';
import { clearAllData } from '@/services/actions/clearAllData';
import { Confirm } from '../ui/Confirm';
import { Row } from '../ui/Row';

export function ClearDataRow(): ReactNode {
  const services = useServices();
  const { t } = useLocalization();
  const { danger } = usePalette();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Row
        icon="trash-can-outline"
        title={t('settings.clear')}
        color={danger}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <Confirm
          title={t('settings.clearTitle')}
          body={t('settings.clearBody')}
          action={t('settings.clearConfirm')}
          onConfirm={() => clearAllData(services)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
