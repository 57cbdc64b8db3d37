import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useLocalization } from '@/contexts/LocalizationContext';
import { useAlertStatus } from '@/hooks/useAlertStatus';
import { useAlertStatusText } from '@/hooks/useAlertStatusText';
import { Row } from '../ui/Row';

export function AlertHealthRow(): ReactNode {
  const navigation = useNavigation();
  const { t } = useLocalization();
  const { formatSummary } = useAlertStatusText();
  const status = useAlertStatus();
  return (
    <Row
      icon={status.issues.length > 0 ? 'bell-alert-outline' : 'bell-check-outline'}
      title={t('health.title')}
      subtitle={formatSummary(status)}
      onPress={() => navigation.navigate('AlertHealth')}
    />
  );
}
