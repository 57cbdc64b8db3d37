import { useLocalization } from '@/contexts/LocalizationContext';
import { usePlace } from '@/contexts/PlaceContext';
import type { Instant } from '@/domain/time/instant';
import { dateAt } from '@/domain/time/zone';
import type { AlertIssue, AlertStatus } from '@/services/alerts/alertStatus';
import { useToday } from './useToday';

interface AlertStatusText {
  formatIssue(issue: AlertIssue): string;
  formatDay(instant: Instant): string;
  /** How far alerts reach. Undefined if that is unknown, or if they will not be delivered. */
  formatCoverage(status: AlertStatus): string | undefined;
  /** The worst issue, or else the coverage. */
  formatSummary(status: AlertStatus): string | undefined;
}

const BLOCKING_ISSUES: readonly AlertIssue['kind'][] = ['permission', 'scheduler', 'storage'];

export function useAlertStatusText(): AlertStatusText {
  const { t, time, shortDate } = useLocalization();
  const { zone } = usePlace().timetable;
  const today = useToday();

  const formatDay = (instant: Instant): string => shortDate(dateAt(instant, zone));

  function formatIssue(issue: AlertIssue): string {
    if (issue.kind === 'channel') return t('health.channel', { name: issue.channel.name });
    if (issue.kind !== 'muted') return t(`health.${issue.kind}`);
    const isTomorrow = dateAt(issue.until, zone) > today;
    return t(isTomorrow ? 'mute.untilTomorrow' : 'mute.until', { time: time(issue.until, zone) });
  }

  function formatCoverage({
    issues,
    pending,
    lastAlertAt,
    lastReminderAt,
  }: AlertStatus): string | undefined {
    if (!pending || issues.some(({ kind }) => BLOCKING_ISSUES.includes(kind))) return undefined;
    if (lastAlertAt === null) return t(pending.length > 0 ? 'health.noneThisWeek' : 'health.none');
    const date = formatDay(lastAlertAt);
    if (lastReminderAt === null) return t('health.through', { date });
    return t('health.throughPartly', { date, reminderDate: formatDay(lastReminderAt) });
  }

  function formatSummary(status: AlertStatus): string | undefined {
    return status.issues[0] ? formatIssue(status.issues[0]) : formatCoverage(status);
  }

  return { formatIssue, formatDay, formatCoverage, formatSummary };
}
