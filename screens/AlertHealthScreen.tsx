import { type ReactNode, useEffect } from 'react';
import { ObstacleBanner } from '@/components/alerts/ObstacleBanner';
import { PendingAlerts } from '@/components/alerts/PendingAlerts';
import { TestAthanRow } from '@/components/alerts/TestAthanRow';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import type { ScreenProps } from '@/constants/routes';
import { useServices } from '@/contexts/ServicesContext';
import { useLocalization } from '@/contexts/LocalizationContext';
import { useAlertReach } from '@/hooks/useAlertReach';
import { useAlertStatus } from '@/hooks/useAlertStatus';
import { obstaclesIn } from '@/services/alerts/health';

export default function AlertHealthScreen({ navigation }: ScreenProps<'AlertHealth'>): ReactNode {
  const { sync, access } = useServices();
  const { t } = useLocalization();
  const status = useAlertStatus();
  const reach = useAlertReach();
  const obstacles = status ? obstaclesIn(status) : [];
  const clear = status?.permission && obstacles.length === 0;
  useEffect(() => void sync.run(), [sync]);

  return (
    <Screen title={t('health.title')} onBack={navigation.goBack}>
      {obstacles.map((obstacle, index) => (
        <ObstacleBanner key={index} obstacle={obstacle} />
      ))}
      <Section note={t('health.advice')}>
        <Row
          icon={clear ? 'check-circle-outline' : 'bell-alert-outline'}
          title={reach ?? t('common.loading')}
          subtitle={clear ? t('health.clear') : undefined}
        />
        {status?.permission?.exactAlarmsRevocable && (
          <Row
            icon="alarm"
            title={t('health.exact')}
            subtitle={t('health.exactHelp')}
            onPress={access.openExactAlarmSettings}
          />
        )}
        <TestAthanRow />
      </Section>
      {status?.pending && status.pending.length > 0 && <PendingAlerts pending={status.pending} />}
    </Screen>
  );
}
