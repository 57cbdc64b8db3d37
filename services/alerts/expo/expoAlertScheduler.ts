import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { getResourceName } from '../../audio/voices';
import type { Alert, AlertScheduler, AlertSound } from '../AlertScheduler';
import { getCategory } from '../categories';
import { parsePayload } from './payload';

/** iOS drops the excess without an error. Android's limit of 500 includes libraries' alarms. */
const CAPACITY = { ios: 64, android: 400 } as const;

function getSoundSetting(sound: AlertSound): string | boolean {
  if (!('file' in sound)) return sound.type === 'tone';
  // iOS always gets the opening clip. Android finds a raw resource by its bare name.
  return Platform.OS === 'ios' ? `${sound.file}.wav` : getResourceName(sound);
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

function getContent(alert: Alert): Notifications.NotificationContentInput {
  const {
    id,
    kind,
    fireAt,
    title,
    body,
    sound,
    channelId,
    opens,
    isWakeAlarm,
    timeoutMs = 0,
  } = alert;
  const isUrgent = sound.type !== 'none' && kind !== 'dhikr';
  const categoryIdentifier = getCategory(alert);
  // Read by the Android code in patches/expo-notifications. A `timeoutMs` of 0 means no timeout.
  const androidOptions = { isAlarmClock: sound.type !== 'none', isWakeAlarm, timeoutMs };
  return {
    title,
    body,
    data: { id, kind, fireAt, sound, channelId, opens, ...androidOptions },
    sound: getSoundSetting(sound),
    ...(categoryIdentifier && { categoryIdentifier }),
    ...(Platform.OS === 'ios'
      ? { interruptionLevel: isUrgent ? 'timeSensitive' : 'active' }
      : { priority: Notifications.AndroidNotificationPriority.HIGH }),
  };
}

export const expoAlertScheduler: AlertScheduler = {
  get capacity() {
    return Platform.OS === 'ios' ? CAPACITY.ios : CAPACITY.android;
  },

  async schedule(alert) {
    // The library queues a request with or without permission.
    if (!(await Notifications.getPermissionsAsync()).granted) return 'denied';
    const osNotificationId = await Notifications.scheduleNotificationAsync({
      identifier: alert.id,
      content: getContent(alert),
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
      const alert = parsePayload(request);
      if (!alert) return [];
      const { id, kind, fireAt, channelId } = alert;
      return { id, kind, fireAt, channelId, osNotificationId: request.identifier };
    });
  },
};
