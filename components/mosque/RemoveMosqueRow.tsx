import type { ReactNode } from 'react';
import { useLocalization } from '@/contexts/LocalizationContext';
import { usePlace } from '@/contexts/PlaceContext';
import { useServices } from '@/contexts/ServicesContext';
import { removeMosque } from '@/services/actions/mosque';
import { DeleteRow } from '../ui/DeleteRow';

export function RemoveMosqueRow(): ReactNode {
  const { store } = useServices();
  const { t } = useLocalization();
  const { place } = usePlace();
  return (
    <DeleteRow
      title={t('mosque.remove.action')}
      confirmation={{
        title: t('mosque.remove.title'),
        body: t('mosque.remove.body'),
        action: t('mosque.remove.confirm'),
      }}
      onDelete={() => removeMosque(store, place)}
    />
  );
}
