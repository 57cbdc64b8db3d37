import type { ReactNode } from 'react';
import { ActivePlan } from '@/components/khatma/ActivePlan';
import { History } from '@/components/khatma/History';
import { StartNotice } from '@/components/khatma/StartNotice';
import { Screen } from '@/components/ui/Screen';
import { useLocalization } from '@/contexts/LocalizationContext';
import { getCurrentPlan } from '@/domain/khatma/khatma';
import { useEarliestMarkableDate } from '@/hooks/useEarliestMarkableDate';
import { useKhatma } from '@/hooks/useKhatma';

export default function KhatmaScreen(): ReactNode {
  const { t } = useLocalization();
  const khatma = useKhatma();
  const earliestMarkableDate = useEarliestMarkableDate();
  const plan = khatma ? getCurrentPlan(khatma, earliestMarkableDate) : undefined;
  return (
    <Screen title={t('tabs.khatma')} scrolls={false}>
      {khatma && (
        <History khatma={khatma}>
          {plan?.status === 'active' ? (
            <ActivePlan khatma={khatma} plan={plan} />
          ) : (
            <StartNotice completedPlan={plan} />
          )}
        </History>
      )}
    </Screen>
  );
}
