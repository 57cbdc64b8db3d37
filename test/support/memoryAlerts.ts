import type { ScheduledAlarm } from '@/domain/alerts/alarm';
import type { Instant } from '@/domain/time/instant';
import type { Alert, AlertScheduler } from '@/services/alerts/AlertScheduler';
import type { NotificationEvent, NotificationEvents } from '@/services/alerts/NotificationEvents';
import type {
  AlertPermission,
  NotificationPermissions,
} from '@/services/alerts/NotificationPermissions';
import { createListeners } from '@/services/listeners';

function toScheduledAlarm({ id, kind, fireAt, channelId }: Alert): ScheduledAlarm {
  return { id, kind, fireAt, osNotificationId: id, channelId };
}

/** A phone's notification system, in memory. The default `capacity` is iOS's. */
export class MemoryAlerts {
  readonly queue = new Map<string, Alert>();
  readonly delivered: Alert[] = [];
  readonly presented = new Map<string, Alert>();
  readonly openedSettings: string[] = [];
  readonly scheduler: AlertScheduler;
  permission: AlertPermission = {
    granted: true,
    canAsk: false,
    soundsOn: true,
    blockedChannelIds: [],
    exactAlarmsOn: true,
    doNotDisturbOn: false,
  };

  private readonly listeners = createListeners<NotificationEvent>();
  private lastTap: NotificationEvent | undefined;

  constructor(capacity = 64) {
    this.scheduler = {
      capacity,
      schedule: async (alert) => {
        if (!this.permission.granted) return 'denied';
        this.queue.set(alert.id, alert);
        return toScheduledAlarm(alert);
      },
      cancel: async (id) => void this.queue.delete(id),
      cancelAll: async () => {
        this.queue.clear();
        this.presented.clear();
      },
      listPending: async () => this.pending().map(toScheduledAlarm),
    };
  }

  readonly permissions: NotificationPermissions = {
    prepare: async () => undefined,
    read: async () => ({ ...this.permission }),
    request: async () => {
      if (this.permission.canAsk)
        this.permission = { ...this.permission, granted: true, canAsk: false };
    },
    openChannelSettings: async (id) => void this.openedSettings.push(id),
    openExactAlarmSettings: async () => void this.openedSettings.push('exactAlarms'),
    openDoNotDisturbSettings: async () => void this.openedSettings.push('doNotDisturb'),
  };

  readonly notifications: NotificationEvents = {
    subscribe: (listener) => {
      // As on Android, the last tap is reported again to each new listener.
      if (this.lastTap) listener(this.lastTap);
      return this.listeners.add(listener);
    },
    listPresented: async () => [...this.presented.values()],
    dismiss: async (id) => void this.presented.delete(id),
  };

  pending(): Alert[] {
    return [...this.queue.values()].sort((a, b) => a.fireAt - b.fireAt);
  }

  /** Returns the alerts that were delivered. Without permission, due alarms expire unseen. */
  fireDue(now: Instant, isForeground: boolean): Alert[] {
    const dueAlerts = this.pending().filter(({ fireAt }) => fireAt <= now);
    dueAlerts.forEach(({ id }) => this.queue.delete(id));
    if (!this.permission.granted) return [];
    for (const alert of dueAlerts) {
      this.delivered.push(alert);
      this.presented.set(alert.id, alert);
      if (isForeground) this.listeners.notify({ type: 'arrived', alert });
    }
    return dueAlerts;
  }

  tap(id: string): void {
    const alert = this.delivered.findLast((candidate) => candidate.id === id);
    if (!alert) throw new Error(`No alert "${id}" has been delivered`);
    this.lastTap = { type: 'tapped', alert };
    this.listeners.notify(this.lastTap);
  }
}
