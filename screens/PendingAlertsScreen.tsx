import type { ReactNode } from 'react';
import { FlatList } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AlertIssueBanner } from '@/components/alerts/AlertIssueBanner';
import { PendingAlertRow } from '@/components/alerts/PendingAlertRow';
import { Card } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { CONTENT, SPACE } from '@/constants/layout';
import type { ScreenProps } from '@/constants/routes';
import { useLocalization } from '@/contexts/LocalizationContext';
import { usePlatformUi } from '@/contexts/PlatformContext';
import { useAlertStatus } from '@/hooks/useAlertStatus';

export default function PendingAlertsScreen({
  navigation,
}: ScreenProps<'PendingAlerts'>): ReactNode {
  const { ScrollView } = usePlatformUi();
  const { t } = useLocalization();
  const { bottom } = useSafeAreaInsets();
  const { pending } = useAlertStatus();
  return (
    <Screen title={t('health.pending')} scrolls={false} onBack={navigation.goBack}>
      <FlatList
        data={pending}
        ListHeaderComponent={AlertIssueBanner}
        renderItem={({ item }) => (
          <Card flush>
            <PendingAlertRow alert={item} />
          </Card>
        )}
        renderScrollComponent={(props) => <ScrollView {...props} />}
        contentContainerStyle={[CONTENT, { gap: SPACE.sm, paddingBottom: bottom + SPACE.lg }]}
      />
    </Screen>
  );
}
