import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { ActivePlan } from '@/components/khatma/ActivePlan';
import { History } from '@/components/khatma/History';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { TAB_ICONS } from '@/constants/icons';
import { useLocalization } from '@/contexts/LocalizationContext';
import { currentPlan, type Khatma, undoToday } from '@/domain/khatma/khatma';
import { useKhatma } from '@/hooks/useKhatma';
import { useToday } from '@/hooks/useToday';

export default function KhatmaScreen(): ReactNode {
  const navigation = useNavigation();
  const { t } = useLocalization();
  const [loaded, change] = useKhatma();
  const today = useToday();

  function present(khatma: Khatma): ReactElement {
    const plan = currentPlan(khatma, today);
    if (plan?.status === 'active')
      return <ActivePlan khatma={khatma} plan={plan} onChange={change} />;
    const start = (
      <Button
        icon="plus"
        label={t('khatma.start')}
        onPress={() => navigation.navigate('KhatmaForm')}
      />
    );
    return plan ? (
      <Notice
        icon="check-decagram-outline"
        title={t('khatma.completed')}
        body={t('adhkar.accepted')}
      >
        {start}
        <Button
          look="plain"
          icon="undo"
          label={t('khatma.undo')}
          onPress={() => change((all) => undoToday(all, today))}
        />
      </Notice>
    ) : (
      <Notice icon={TAB_ICONS.khatma} body={t('khatma.empty')}>
        {start}
      </Notice>
    );
  }

  return (
    <Screen title={t('tabs.khatma')} scrolls={false}>
      {loaded && <History khatma={loaded}>{present(loaded)}</History>}
    </Screen>
  );
}
