import type { ReactNode } from 'react';
import { useLocalization } from '@/contexts/LocalizationContext';
import { useServices } from '@/contexts/ServicesContext';
import type { KhatmaPlan } from '@/domain/khatma/plan';
import { undoLastKhatmaDay } from '@/services/actions/khatma';
import { Button } from '../ui/Button';

export function UndoButton({ plan }: { plan: KhatmaPlan }): ReactNode {
  const { store } = useServices();
  const { t } = useLocalization();
  return (
    <Button
      isSingleUse
      look="plain"
      icon="undo"
      label={t('common.undo')}
      onPress={() => undoLastKhatmaDay(store, plan)}
    />
  );
}
