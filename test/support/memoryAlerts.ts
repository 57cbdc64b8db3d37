import type { ScheduledAlarm } from '@/domain/alerts/alarm';
import type { Instant } from '@/domain/time/instant';
import type { AlertAccess, AlertPermission } from '@/services/alerts/AlertAccess';
import type { AlertDelivery, AlertInbox } from '@/services/alerts/AlertInbox';
import type { Alert, AlertScheduler } from '@/services/alerts/AlertScheduler';
import { createListeners } from '@/services/listeners';

function recordOf({ id, kind, fireAt }: Alert): ScheduledAlarm {
  return { id, kind, fireAt, osNotificationId: id };
}

/** A phone's notification system, in memory. */
export class MemoryAlerts {
  readonly queue = new Map<string, Alert>();
  readonly delivered: Alert[] = [];
  readonly dismissed = new Set<string>();
  readonly openedSettings: string[] = [];
  permission: AlertPermission = {
    granted: true,
    canAsk: false,
    soundsOn: true,
    blockedChannelIds: [],
    exactAlarmsRevocable: false,
  };

  private readonly listeners = createListeners<AlertDelivery>();
  private lastTap: AlertDelivery | undefined;

  readonly scheduler: AlertScheduler = {
    schedule: async (alert) => {
      if (!this.permission.granted) return 'denied';
      this.queue.set(alert.id, alert);
      return recordOf(alert);
    },
    cancel: async (id) => void this.queue.delete(id),
    cancelAll: async () => this.queue.clear(),
    listPending: async () => this.pending().map(recordOf),
  };

  readonly access: AlertAccess = {
    prepare: async () => undefined,
    read: async () => this.permission,
    request: async () => {
      if (this.permission.canAsk)
        this.permission = { ...this.permission, granted: true, canAsk: false };
    },
    openChannelSettings: async (id) => void this.openedSettings.push(id),
    openExactAlarmSettings: async () => void this.openedSettings.push('exact'),
  };

  readonly inbox: AlertInbox = {
    subscribe: (listener) => {
      // As on Android, the last tap is reported again to each new listener.
      if (this.lastTap) listener(this.lastTap);
      return this.listeners.add(listener);
    },
    dismiss: async (id) => void this.dismissed.add(id),
  };

  pending(): Alert[] {
    return [...this.queue.values()].sort((a, b) => a.fireAt - b.fireAt);
  }

  fireDue(now: Instant, foreground: boolean): Alert[] {
    const due = this.pending().filter(({ fireAt }) => fireAt <= now);
    for (const alert of due) {
      this.queue.delete(alert.id);
      this.delivered.push(alert);
      if (foreground) this.listeners.notify({ how: 'arrived', alert });
    }
    return due;
  }

  tap(id: string): void {
    const alert = this.delivered.findLast((one) => one.id === id);
    if (!alert) throw new Error(`No alert "${id}" has been delivered`);
    this.lastTap = { how: 'tapped', alert };
    this.listeners.notify(this.lastTap);
  }
}
