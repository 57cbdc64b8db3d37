import { type ReactNode, useState } from 'react';
import { useLocalization } from '@/contexts/LocalizationContext';
import { usePlace } from '@/contexts/PlaceContext';
import { useServices } from '@/contexts/ServicesContext';
import { usePalette } from '@/contexts/ThemeContext';
import { removeMosque } from '@/services/actions/mosque';
import { Confirm } from '../ui/Confirm';
import { Row } from '../ui/Row';

export function RemoveMosqueRow(): ReactNode {
  const { store } = useServices();
  const { t } = useLocalization();
  const { danger } = usePalette();
  const { place } = usePlace();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Row
        icon="trash-can-outline"
        title={t('mosque.remove.action')}
        color={danger}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <Confirm
          title={t('mosque.remove.title')}
          body={t('mosque.remove.body')}
          action={t('mosque.remove.confirm')}
          onConfirm={() => void removeMosque(store, place)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
