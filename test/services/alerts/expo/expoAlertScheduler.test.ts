import { readFileSync } from 'node:fs';
import * as Notifications from 'expo-notifications';
import { expoAlertScheduler } from '@/services/alerts/expo/expoAlertScheduler';
import { ATHAN_ALERT, ATHAN_PAYLOAD, buildNotificationRequest } from '@/test/support/notifications';
import { setPlatform } from '@/test/support/platform';

jest.mock('expo-notifications');

const { id, kind, fireAt, title, body, channelId } = ATHAN_ALERT;
const ANDROID_OPTIONS = { isAlarmClock: true, isWakeAlarm: false, timeoutMs: 600_000 };
const SHARED_CONTENT = {
  title,
  body,
  data: { ...ATHAN_PAYLOAD, ...ANDROID_OPTIONS },
  categoryIdentifier: 'athan',
};

async function captureRequest(overrides = {}) {
  await expoAlertScheduler.schedule({ ...ATHAN_ALERT, ...overrides });
  return Notifications.scheduleNotificationAsync.mock.lastCall[0];
}

beforeEach(() => Notifications.getPermissionsAsync.mockResolvedValue({ granted: true }));

test('iOS gets a time-sensitive UTC calendar trigger with the WAV clip', async () => {
  setPlatform('ios');
  expect(await captureRequest()).toStrictEqual({
    identifier: id,
    content: { ...SHARED_CONTENT, sound: 'athan_example.wav', interruptionLevel: 'timeSensitive' },
    trigger: {
      type: 'calendar',
      timezone: 'UTC',
      year: 2027,
      month: 1,
      day: 7,
      hour: 12,
      minute: 12,
      second: 5,
    },
  });
});

test('Android gets a date trigger with the channel id and a raw resource name', async () => {
  setPlatform('android');
  expect(await captureRequest()).toStrictEqual({
    identifier: id,
    content: { ...SHARED_CONTENT, sound: 'athan_example', priority: 'high' },
    trigger: { type: 'date', date: fireAt, channelId },
  });
});

test('the Android patch reads exactly the options that are sent', () => {
  const { version } = jest.requireActual('expo-notifications/package.json');
  const patch = readFileSync(`patches/expo-notifications+${version}.patch`, 'utf8');
  const readKeys = [...patch.matchAll(/\.opt\w+\("(\w+)"\)/g)].map(([, key]) => key);
  expect(readKeys.sort()).toEqual(Object.keys(ANDROID_OPTIONS));
});

test.each([
  ['ios', 'athan_example.wav'],
  ['android', 'athan_example_short'],
])('on %s a short athan is sent as %s', async (os, expected) => {
  setPlatform(os);
  const { content } = await captureRequest({ sound: { ...ATHAN_ALERT.sound, isShort: true } });
  expect(content.sound).toBe(expected);
});

test.each([
  ['ios', 64],
  ['android', 400],
])('the capacity on %s is %d', (os, expected) => {
  setPlatform(os);
  expect(expoAlertScheduler.capacity).toBe(expected);
});

test('a wake alarm has the category with the "I’m awake" button', async () => {
  expect((await captureRequest({ isWakeAlarm: true })).content.categoryIdentifier).toBe('wake');
});

test('a silent alert is not delivered as an alarm clock', async () => {
  expect((await captureRequest({ sound: { type: 'none' } })).content.data.isAlarmClock).toBe(false);
});

describe.each(['ios', 'android'])('on %s', (os) => {
  beforeEach(() => setPlatform(os));

  test.each([
    ['none', false],
    ['tone', true],
  ])('sound type "%s" is sent as %s', async (type, expected) => {
    expect((await captureRequest({ sound: { type } })).content.sound).toBe(expected);
  });

  test('schedule returns "denied" and queues nothing without permission', async () => {
    Notifications.getPermissionsAsync.mockResolvedValue({ granted: false });
    expect(await expoAlertScheduler.schedule(ATHAN_ALERT)).toBe('denied');
    expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
  });

  test('listPending reads each alarm from content.data', async () => {
    Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([buildNotificationRequest()]);
    expect(await expoAlertScheduler.listPending()).toEqual([
      { id, kind, fireAt, channelId, osNotificationId: id },
    ]);
  });

  test('cancel passes the alarm id', async () => {
    await expoAlertScheduler.cancel(id);
    expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith(id);
  });

  test('cancelAll removes scheduled and displayed notifications', async () => {
    await expoAlertScheduler.cancelAll();
    expect(Notifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalledTimes(1);
    expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalledTimes(1);
  });
});
