import { type ReactNode, useEffect, useState } from 'react';
import { ErrorLog } from '@/components/alerts/ErrorLog';
import { IssueBanner } from '@/components/alerts/IssueBanner';
import { PendingAlertRow } from '@/components/alerts/PendingAlertRow';
import { TestAthanRow } from '@/components/alerts/TestAthanRow';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import type { ScreenProps } from '@/constants/routes';
import { useLocalization } from '@/contexts/LocalizationContext';
import { useServices } from '@/contexts/ServicesContext';
import { useAlertStatus } from '@/hooks/useAlertStatus';
import { useAlertStatusText } from '@/hooks/useAlertStatusText';
import { useNow } from '@/hooks/useNow';

const NEXT_ALERT_COUNT = 3;

export default function AlertHealthScreen({ navigation }: ScreenProps<'AlertHealth'>): ReactNode {
  const { sync } = useServices();
  const { t } = useLocalization();
  const { formatCoverage, formatDay } = useAlertStatusText();
  const status = useAlertStatus();
  const now = useNow();
  const [isChecked, setIsChecked] = useState(false);
  useEffect(() => void sync.run().then(() => setIsChecked(true)), [sync]);

  const { issues, coverage } = status;
  const upcoming = status.pending?.filter(({ fireAt }) => fireAt > now) ?? [];
  return (
    <Screen title={t('health.title')} onBack={navigation.goBack}>
      {issues.map((issue, index) => (
        <IssueBanner key={index} issue={issue} />
      ))}
      <Section note={t('health.advice')}>
        {issues.length === 0 && (
          <Row
            icon={isChecked ? 'check-circle-outline' : 'timer-sand'}
            title={t(isChecked ? 'health.clear' : 'health.checking')}
            subtitle={formatCoverage(status)}
          />
        )}
        <TestAthanRow />
      </Section>
      {upcoming.length > 0 && (
        <Section title={t('health.next')}>
          {upcoming.slice(0, NEXT_ALERT_COUNT).map((alert) => (
            <PendingAlertRow key={alert.id} alert={alert} />
          ))}
          <Row
            title={`${t('health.pending')} (${upcoming.length})`}
            onPress={() => navigation.navigate('PendingAlerts')}
          />
        </Section>
      )}
      {coverage.length > 1 && (
        <Section title={t('health.coverage')}>
          {coverage.map(({ type, lastAt }) => (
            <Row key={type} title={t(`health.types.${type}`)}>
              <Text kind="secondary">{formatDay(lastAt)}</Text>
            </Row>
          ))}
        </Section>
      )}
      <ErrorLog />
    </Screen>
  );
}
