import type { ReactNode } from 'react';
import { useLocalization } from '@/contexts/LocalizationContext';
import { useServices } from '@/contexts/ServicesContext';
import { useAlertStatusText } from '@/hooks/useAlertStatusText';
import { endMute } from '@/services/actions/alerts';
import type { AlertIssue } from '@/services/alerts/alertStatus';
import { askForAlerts } from '@/services/alerts/askForAlerts';
import { Banner } from '../ui/Banner';

interface Fix {
  label: string;
  apply(): Promise<unknown>;
}

/** One alert issue, with the button that fixes it. */
export function IssueBanner({ issue }: { issue: AlertIssue }): ReactNode {
  const services = useServices();
  const { permissions, device, store, sync, logError } = services;
  const { t } = useLocalization();
  const { formatIssue } = useAlertStatusText();

  function getFix(): Fix | null {
    const label = t('common.openSettings');
    switch (issue.kind) {
      case 'permission':
        // iOS lists no notification settings for an app that has never asked.
        if (issue.canAsk) return { label: t('health.allow'), apply: () => askForAlerts(services) };
        return { label, apply: device.openSettings };
      case 'sounds':
        return { label, apply: device.openSettings };
      case 'channel':
        return { label, apply: () => permissions.openChannelSettings(issue.channel.id) };
      case 'exactAlarms':
        return { label, apply: permissions.openExactAlarmSettings };
      case 'doNotDisturb':
        return { label, apply: permissions.openDoNotDisturbSettings };
      case 'scheduler':
        return { label: t('common.retry'), apply: sync.run };
      case 'muted':
        return { label: t('mute.end'), apply: () => endMute(store) };
      case 'storage':
        // StoreBanner has the fix.
        return null;
    }
  }

  const fix = getFix();
  const action = fix && {
    label: fix.label,
    onPress: () => fix.apply().catch((error: unknown) => logError(`fix.${issue.kind}`, error)),
  };
  return (
    <Banner
      icon={issue.kind === 'muted' ? 'bell-sleep-outline' : 'bell-alert-outline'}
      message={formatIssue(issue)}
      actions={action ? [action] : []}
    />
  );
}
