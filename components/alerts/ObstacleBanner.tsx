import type { ReactNode } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import { useLocalization } from '@/contexts/LocalizationContext';
import { useAlertStatus } from '@/hooks/useAlertStatus';
import { askForAlerts } from '@/services/alerts/askForAlerts';
import type { Obstacle } from '@/services/alerts/health';
import { Banner, type BannerAction } from '../ui/Banner';

/** One thing that would stop an athan, with the button that fixes it. */
export function ObstacleBanner({ obstacle }: { obstacle: Obstacle }): ReactNode {
  const core = useServices();
  const { t } = useLocalization();
  const canAsk = useAlertStatus()?.permission?.canAsk;

  function remedy(): BannerAction {
    const label = t('common.openSettings');
    if (obstacle.kind === 'sync') return { label: t('common.retry'), onPress: core.sync.run };
    if (obstacle.kind === 'channel') {
      return { label, onPress: () => core.access.openChannelSettings(obstacle.channel.id) };
    }
    // iOS lists no notification settings for an app that has never asked.
    if (canAsk) return { label: t('health.allow'), onPress: () => askForAlerts(core) };
    return { label, onPress: core.device.openSettings };
  }

  const message =
    obstacle.kind === 'channel'
      ? t('health.channel', { name: obstacle.channel.name })
      : t(`health.${obstacle.kind}`);
  return <Banner icon="bell-alert-outline" message={message} actions={[remedy()]} />;
}
