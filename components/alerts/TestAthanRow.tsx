import { type ReactNode, useEffect, useState } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import { useLocalization } from '@/contexts/LocalizationContext';
import type { Prayer } from '@/domain/prayer/prayers';
import { SECOND } from '@/domain/time/instant';
import { usePrayerSchedule } from '@/hooks/usePrayerSchedule';
import { sendTestAthan, TEST_DELAY_SECONDS, type TestOutcome } from '@/services/alerts/testAthan';
import { Row } from '../ui/Row';

/** Tests the given prayer's voice, or else the next prayer's. */
export function TestAthanRow({ prayer }: { prayer?: Prayer }): ReactNode {
  const core = useServices();
  const { t } = useLocalization();
  const { rows, next } = usePrayerSchedule();
  const [outcome, setOutcome] = useState<TestOutcome | null>(null);

  useEffect(() => {
    if (outcome !== 'sent') return;
    const timer = setTimeout(() => setOutcome(null), TEST_DELAY_SECONDS * SECOND);
    return () => clearTimeout(timer);
  }, [outcome]);

  return (
    <Row
      icon="bell-ring-outline"
      title={t('health.test')}
      subtitle={
        outcome ? t(`health.${outcome}`) : t('health.testHelp', { seconds: TEST_DELAY_SECONDS })
      }
      onPress={() => sendTestAthan(core, prayer ? rows[prayer] : next).then(setOutcome)}
    />
  );
}
