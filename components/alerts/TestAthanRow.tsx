import { type ReactNode, useEffect, useState } from 'react';
import { useLocalization } from '@/contexts/LocalizationContext';
import { usePlace } from '@/contexts/PlaceContext';
import { useServices } from '@/contexts/ServicesContext';
import { getAdjacentPrayers } from '@/domain/prayer/nextPrayer';
import type { Prayer } from '@/domain/prayer/prayers';
import { SECOND } from '@/domain/time/instant';
import {
  SEND_DELAY_SECONDS,
  type SendOutcome,
  sendTestAthan,
} from '@/services/alerts/unplannedAlerts';
import { Announcer } from '../ui/Announcer';
import { Row } from '../ui/Row';

/** Tests the voice of `prayer`, or else of the next prayer. */
export function TestAthanRow({ prayer }: { prayer?: Prayer }): ReactNode {
  const services = useServices();
  const { t } = useLocalization();
  const { timetable } = usePlace();
  const [outcome, setOutcome] = useState<SendOutcome | null>(null);

  useEffect(() => {
    if (outcome === null) return;
    const resetOutcome = (): void => setOutcome(null);
    // A sync reads the permission again, so it outdates a refusal.
    if (outcome !== 'sent') return services.sync.subscribe(resetOutcome);
    const timer = setTimeout(resetOutcome, SEND_DELAY_SECONDS * SECOND);
    return () => clearTimeout(timer);
  }, [outcome, services]);

  async function sendTest(): Promise<void> {
    const { next } = getAdjacentPrayers(timetable, services.clock.now(), prayer && [prayer]);
    setOutcome(await sendTestAthan(services, next));
  }

  return (
    <>
      <Row
        icon="bell-ring-outline"
        title={t('health.test')}
        subtitle={
          outcome ? t(`health.${outcome}`) : t('health.testHelp', { seconds: SEND_DELAY_SECONDS })
        }
        onPress={sendTest}
      />
      {outcome && <Announcer text={t(`health.${outcome}`)} announcesOnMount />}
    </>
  );
}
