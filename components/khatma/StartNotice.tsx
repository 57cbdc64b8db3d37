import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { TAB_ICONS } from '@/constants/icons';
import { useLocalization } from '@/contexts/LocalizationContext';
import type { KhatmaPlan } from '@/domain/khatma/plan';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { UndoButton } from './UndoButton';

/** The empty state, or the congratulation for `completedPlan`. */
export function StartNotice({ completedPlan }: { completedPlan?: KhatmaPlan }): ReactNode {
  const navigation = useNavigation();
  const { t } = useLocalization();
  const startButton = (
    <Button
      icon="plus"
      label={t('khatma.start')}
      onPress={() => navigation.navigate('KhatmaForm')}
    />
  );
  return completedPlan ? (
    <Notice icon="check-decagram-outline" title={t('khatma.completed')} body={t('adhkar.accepted')}>
      {startButton}
      <UndoButton plan={completedPlan} />
    </Notice>
  ) : (
    <Notice icon={TAB_ICONS.khatma} body={t('khatma.empty')}>
      {startButton}
    </Notice>
  );
}
