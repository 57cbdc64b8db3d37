import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { Alert, AlertScheduler, AlertSound } from '../AlertScheduler';
import { ATHAN_CATEGORY, payloadOf } from './payload';

function soundSetting(sound: AlertSound): string | boolean {
  if (!('file' in sound)) return sound.type === 'tone';
  // iOS gets the short clip. Android finds a raw resource by its bare name.
  return Platform.OS === 'ios' ? `${sound.file}.wav` : sound.file;
}

function triggerFor({ fireAt, channelId }: Alert): Notifications.NotificationTriggerInput {
  if (Platform.OS === 'android') {
    return { type: Notifications.SchedulableTriggerInputTypes.DATE, date: fireAt, channelId };
  }
  // iOS turns a DATE trigger into a countdown, which would not follow a change of the clock.
  const at = new Date(fireAt);
  return {
    type: Notifications.SchedulableTriggerInputTypes.CALENDAR,
    timezone: 'UTC',
    year: at.getUTCFullYear(),
    month: at.getUTCMonth() + 1,
    day: at.getUTCDate(),
    hour: at.getUTCHours(),
    minute: at.getUTCMinutes(),
    second: at.getUTCSeconds(),
  };
}

function contentFor(alert: Alert): Notifications.NotificationContentInput {
  const { id, kind, fireAt, title, body, sound, opens } = alert;
  const urgent = sound.type !== 'none' && kind !== 'dhikr';
  return {
    title,
    body,
    data: { id, kind, fireAt, sound, opens },
    sound: soundSetting(sound),
    ...(sound.type === 'athan' && { categoryIdentifier: ATHAN_CATEGORY }),
    ...(Platform.OS === 'ios'
      ? { interruptionLevel: urgent ? 'timeSensitive' : 'active' }
      : { priority: Notifications.AndroidNotificationPriority.HIGH }),
  };
}

export const expoAlertScheduler: AlertScheduler = {
  async schedule(alert) {
    // The library queues a request with or without permission.
    if (!(await Notifications.getPermissionsAsync()).granted) return 'denied';
    const osNotificationId = await Notifications.scheduleNotificationAsync({
      identifier: alert.id,
      content: contentFor(alert),
      trigger: triggerFor(alert),
    });
    return { id: alert.id, kind: alert.kind, fireAt: alert.fireAt, osNotificationId };
  },

  cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),

  async cancelAll() {
    await Notifications.cancelAllScheduledNotificationsAsync();
    // Alerts that are already showing name the city.
    await Notifications.dismissAllNotificationsAsync();
  },

  async listPending() {
    return (await Notifications.getAllScheduledNotificationsAsync()).flatMap((request) => {
      const alert = payloadOf(request);
      if (!alert) return [];
      const { id, kind, fireAt } = alert;
      return { id, kind, fireAt, osNotificationId: request.identifier };
    });
  },
};
