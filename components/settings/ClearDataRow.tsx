import type { ReactNode } from 'react';
import { useLocalization } from '@/contexts/LocalizationContext';
import { useServices } from '@/contexts/ServicesContext';
import { clearAllData } from '@/services/actions/clearAllData';
import { DeleteRow } from '../ui/DeleteRow';

export function ClearDataRow(): ReactNode {
  const services = useServices();
  const { t } = useLocalization();
  return (
    <DeleteRow
      title={t('settings.clear')}
      confirmation={{
        title: t('settings.clearTitle'),
        body: t('settings.clearBody'),
        action: t('settings.clearConfirm'),
      }}
      onDelete={() => clearAllData(services)}
    />
  );
}
