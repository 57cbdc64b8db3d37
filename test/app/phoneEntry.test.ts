// Loads the real index.ts. registerRootComponent is mocked, so no React tree is mounted.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import '@/index';
import { setPlatform } from '@/test/support/platform';
import { buildStorageEntries } from '@/test/support/records';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-audio', () => ({}));
jest.mock('expo-background-task', () => ({
  ...jest.requireActual('expo-background-task'),
  registerTaskAsync: jest.fn(async () => {}),
}));
jest.mock('expo-localization', () => ({ getCalendars: () => [{}], getLocales: () => [] }));
jest.mock('expo-notifications');
jest.mock('expo-task-manager');

const [taskName, runTask] = defineTask.mock.lastCall;
const registrationArgs = registerTaskAsync.mock.lastCall;

beforeEach(async () => {
  jest.useFakeTimers({ now: Date.parse('2027-01-07T10:00Z') });
  await AsyncStorage.multiSet(buildStorageEntries({ settings: { language: 'ar' } }));
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: true });
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([]);
  Notifications.getPresentedNotificationsAsync.mockResolvedValue([]);
  Notifications.getNotificationChannelsAsync.mockResolvedValue([]);
});

test('registers the background task with an eight-hour interval', () => {
  expect(registrationArgs).toEqual([taskName, { minimumInterval: 480 }]);
});

describe.each(['ios', 'android'])('the background task on %s', (os) => {
  beforeEach(() => setPlatform(os));

  test('schedules seven days of alarms from stored records', async () => {
    expect(await runTask()).toBe(BackgroundTaskResult.Success);
    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledTimes(37);
  });

  test('uses the stored language', async () => {
    await runTask();
    expect(Notifications.scheduleNotificationAsync.mock.calls[0][0].content.title).toBe(
      'حان وقت صلاة الظهر',
    );
  });

  test('reports a failed sync', async () => {
    Notifications.scheduleNotificationAsync.mockRejectedValueOnce(new Error('schedule failed'));
    expect(await runTask()).toBe(BackgroundTaskResult.Failed);
  });
});
